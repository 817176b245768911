import { dayOf } from '../time'
import type { Entry, Project, Settings } from './rows'

// Fixed ids let every device create these two rows without making a second.
export const INBOX_ID = '00000000-0000-4000-8000-000000000001'
export const SETTINGS_ID = '00000000-0000-4000-8000-000000000002'

export const INBOX: Project = {
  id: INBOX_ID,
  name: 'Inbox',
  color: '#565E76',
  isInbox: true,
  sortOrder: 0,
  createdAt: 0,
  deleted: false,
}

export const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  workMin: 25,
  shortBreakMin: 5,
  longBreakMin: 15,
  sessionsBeforeLong: 4,
  defaultKind: 'auto',
  deleted: false,
}

export function newEntry(
  fields: Pick<Entry, 'id' | 'kind' | 'title' | 'createdAt'> & Partial<Entry>
): Entry {
  return {
    projectId: INBOX_ID,
    body: '',
    status: 'open',
    deadline: null,
    reminderOffsetMin: null,
    urgent: false,
    important: false,
    placed: false,
    mood: null,
    lucid: false,
    tags: [],
    entryDate: dayOf(fields.createdAt),
    utcOffsetMin: 0 - new Date(fields.createdAt).getTimezoneOffset(),
    conflictOf: null,
    completedAt: null,
    deleted: false,
    ...fields,
  }
}
