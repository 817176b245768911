export * from './marks'
export * from './preview'
export { MAX_QUERY, searchableWords, searchTerms } from './words'
