export * from './day'
export * from './deadline'
export * from './timeOfDay'
export * from './units'
