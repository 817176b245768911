export * from './order'
export * from './placing'
export * from './quadrants'
