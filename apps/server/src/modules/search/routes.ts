import { pageOf } from '@leadcrm/contract/paging'
import { searchHit, searchQuery } from '@leadcrm/contract/search'
import { route, type Route } from '../../http/route'
import { searchText } from './search'

export const searchRoutes: Route[] = [
  route({
    name: 'searchText',
    summary: 'Messages and notes that hold every word, the last one as a prefix',
    method: 'GET',
    path: '/search',
    access: 'member',
    query: searchQuery,
    reply: pageOf(searchHit),
    handle: ({ caller, query }) => searchText(caller, query),
  }),
]
