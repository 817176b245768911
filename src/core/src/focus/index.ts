export * from './actions'
export * from './alerts'
export * from './phases'
export * from './timer'
