import type { LeadFilter } from '@leadcrm/contract/leads'
import type { Page } from '@leadcrm/contract/paging'
import type { SearchHit } from '@leadcrm/contract/search'
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import MessageSquare from 'lucide-react-native/icons/message-square'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useCanSave } from '@/api/connection'
import { searchText } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { leadHref } from '@/components/common/lead-links'
import { LinkedText } from '@/components/common/LinkedText'
import { MoreRows } from '@/components/common/MoreRows'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { byCursor } from '@/lib/paging'
import { formatAge } from '@/lib/time'
import { useNow } from '@/lib/use-now'
import { space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { BRIEFLY } from './chat-queries'

const PAGE_HITS = 20

interface TextSearch {
  query: UseInfiniteQueryResult<InfiniteData<Page<SearchHit>>>
  hits: SearchHit[]
  /** Nothing is being searched for, or the search is over and found nothing. */
  empty: boolean
}

/** The messages and notes that hold the words in the Leads search box. */
export function useTextSearch({ q = '', website_id }: LeadFilter): TextSearch {
  const online = useCanSave()
  const query = useInfiniteQuery({
    ...byCursor,
    ...BRIEFLY,
    queryKey: [...keys.search, 'text', { q, website_id }],
    queryFn: ({ pageParam }) => searchText({ query: { q, website_id, cursor: pageParam, limit: PAGE_HITS } }),
    enabled: q !== '',
    placeholderData: online && q ? keepPreviousData : undefined,
  })
  const hits = query.data?.pages.flatMap((page) => page.items) ?? []
  return { query, hits, empty: q === '' || (query.isSuccess && hits.length === 0) }
}

/** Goes under the leads that match. */
export function TextHits({ search: { query, hits, empty } }: { search: TextSearch }): ReactNode {
  const styles = useStyles()
  const now = useNow()
  const online = useCanSave()
  if (empty) return null
  return (
    <View role="region" aria-label="In chats and notes">
      <Txt role="heading" aria-level={2} variant="secondary" weight="medium" tone="secondary" style={styles.title}>
        In chats and notes
      </Txt>
      {hits.map((hit) => (
        <HitRow key={`${hit.lead_id} ${hit.kind} ${hit.id}`} hit={hit} now={now} />
      ))}
      {query.data ? (
        <MoreRows query={query} />
      ) : online && query.isError ? (
        <Button variant="plain" label="Could not search chats and notes. Retry" onPress={() => query.refetch()} />
      ) : (
        <Txt variant="secondary" tone="secondary" style={styles.notice}>
          {online ? 'Searching…' : 'Chats and notes can be searched when you are back online.'}
        </Txt>
      )}
    </View>
  )
}

function HitRow({ hit, now }: { hit: SearchHit; now: number }): ReactNode {
  const styles = useStyles()
  const { lead_id, lead_name, kind, id, at, snippet, matches } = hit
  const inChat = kind === 'message'
  return (
    <Tappable
      testID="text-hit"
      href={leadHref(lead_id, inChat ? { tab: 'transcript', message: id } : { tab: 'activity', note: id })}
      feedback="row"
      style={styles.hit}
    >
      <View style={styles.lines}>
        <View style={styles.top}>
          <Icon glyph={inChat ? MessageSquare : StickyNote} size={13} label={inChat ? 'In the chat' : 'In a note'} />
          <Txt weight="medium" numberOfLines={1} style={styles.name}>
            {lead_name}
          </Txt>
          <Txt variant="caption" tone="secondary" tabular>
            {formatAge(at, now)}
          </Txt>
        </View>
        {/* One unit for another, so that the matches keep their places. */}
        <LinkedText variant="secondary" tone="secondary" text={snippet.replace(/\s/g, ' ')} marks={matches} />
      </View>
    </Tappable>
  )
}

const useStyles = themedStyles((colors) => ({
  title: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  notice: { paddingHorizontal: space.md, paddingVertical: space.sm },
  hit: { paddingHorizontal: space.md },
  lines: { gap: 2, paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.hairline },
  top: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
}))
