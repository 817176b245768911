export * from './clean'
export * from './fold'
