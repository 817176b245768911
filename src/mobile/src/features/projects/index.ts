export * from './ProjectMark'
export * from './ProjectSheet'
export * from './useProjects'
