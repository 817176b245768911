export * from './client'
export * from './RequestFailure'
