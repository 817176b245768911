import { INBOX, type Project } from '@voice-do-diary/core/model'
import { type Database, useLiveQuery } from '@/db'

const ONLY_INBOX = [INBOX]

export function readProjects(database: Database): Promise<Project[]> {
  return database.select(
    'projects',
    'WHERE deleted = 0 ORDER BY isInbox DESC, sortOrder, createdAt'
  )
}

/** Inbox first. */
export function useProjects(): Project[] {
  return (
    useLiveQuery({
      key: ['projects'],
      tables: ['projects'],
      read: readProjects,
    }) ?? ONLY_INBOX
  )
}

/** An entry whose project is gone belongs to Inbox. */
export function projectOf(projects: Project[], projectId: string): Project {
  return projects.find(({ id }) => id === projectId) ?? INBOX
}
