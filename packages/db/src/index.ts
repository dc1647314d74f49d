export { type Connection, isOutage } from './engine'
export {
  findCandidates,
  indexNewLeads,
  indexReach,
  isCandidate,
  mergeTrigrams,
  searchPattern,
  type SearchTerms,
  searchTextHolds,
} from './lead-search'
export { insertRows, prepare, prepareSystem } from './prepared'
export { AccountScope, SystemScope } from './scopes'
export { IN_MEMORY } from './sqlite-engine'
export { openStore, type Store } from './store'
export type { AccountTables, ScopedTables } from './tables'
export {
  findByWords,
  type IndexedText,
  indexWords,
  newestText,
  SHELF_SIZE,
  type TextKind,
  textOfKey,
} from './word-index'
export { createTurns } from './turns'
