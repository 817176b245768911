export * from './list/SearchableList'
export type { ListItem } from './list/listItems'
export * from './SearchField'
export * from './useSearchUpkeep'
