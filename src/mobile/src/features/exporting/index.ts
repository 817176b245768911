export { removeExport } from './exportAccount'
export * from './ExportSheet'
