export * from './mediaRoutes'
export * from './removeFile'
