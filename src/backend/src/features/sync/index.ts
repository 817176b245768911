export { UNDO_GRACE } from './storedRows'
export * from './syncRoutes'
export * from './tidyAccount'
