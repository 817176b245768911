export * from './Review'
