export * from './AudioPlayer'
export * from './AudioLength'
export { stopPlayback } from './usePlayback'
