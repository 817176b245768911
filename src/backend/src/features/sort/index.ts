export * from './smartSort'
export * from './sortRoutes'
