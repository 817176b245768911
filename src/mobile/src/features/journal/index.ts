export * from './JournalList'
export * from './JournalSegment'
export * from './useFoldingSearch'
export * from './useJournalKind'
