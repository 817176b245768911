export * from './DefaultKindRow'
export * from './FocusSettings'
