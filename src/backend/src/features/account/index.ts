export * from './accountRoutes'
