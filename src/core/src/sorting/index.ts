export * from './sortTranscript'
export type * from './types'
