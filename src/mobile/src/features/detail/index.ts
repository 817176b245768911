export * from './EntryDetail'
export * from './upkeep'
