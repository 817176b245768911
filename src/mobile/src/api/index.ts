export * from './client'
export * from './RequestFailure'
export * from './useSubmission'
