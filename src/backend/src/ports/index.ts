export type * from './dependencies'
export type * from './mailer'
export type * from './stores'
