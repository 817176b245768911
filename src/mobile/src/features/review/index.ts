export { lastSavedKind, useAfterSave, useSaveCount } from './lastSaved'
export * from './Review'
