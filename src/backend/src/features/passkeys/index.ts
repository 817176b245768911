export * from './associationRoutes'
export * from './ceremonyRoutes'
export * from './passkeyListRoutes'
