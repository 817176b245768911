export * from './draft'
export * from './draftStore'
export * from './saveDraft'
export * from './sortDraft'
