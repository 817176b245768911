export * from './quadrants'
