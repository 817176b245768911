export * from './ProjectMark'
export * from './Projects'
export * from './ProjectSheet'
export * from './useProjects'
