export * from './edit'
export * from './stamps'
