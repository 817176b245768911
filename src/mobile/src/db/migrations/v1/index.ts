import type { SqlStatement } from '@/ports'
import { audio } from './audio'
import { drafts } from './drafts'
import { entries } from './entries'
import { focus } from './focus'
import { journal } from './journal'
import { reminders } from './reminders'
import { sync } from './sync'
import { syncedTables } from './syncedTables'
import { tasks } from './tasks'

export const version1: SqlStatement[] = [
  syncedTables,
  sync,
  drafts,
  audio,
  entries,
  tasks,
  reminders,
  journal,
  focus,
].flatMap((area) => area.map((sql): SqlStatement => [sql]))
