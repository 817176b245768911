export * from './deadline/wallClock'
export * from './sortTranscript'
export type * from './types'
