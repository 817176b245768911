export * from './emailRoutes'
export * from './sessionRoutes'
export * from './sessions'
