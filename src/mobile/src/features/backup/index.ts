export * from './BackupNotice'
export { BackupProvider } from './BackupProvider'
export * from './BackupStatus'
export { useAudioSource } from './useAudioSource'
