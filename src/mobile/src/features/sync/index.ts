export * from './SyncProvider'
