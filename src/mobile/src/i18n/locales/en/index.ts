import account from './account.json'
import auth from './auth.json'
import backup from './backup.json'
import capture from './capture.json'
import common from './common.json'
import entries from './entries.json'
import exporting from './exporting.json'
import focus from './focus.json'
import journal from './journal.json'
import matrix from './matrix.json'
import notes from './notes.json'
import passkeys from './passkeys.json'
import premium from './premium.json'
import projects from './projects.json'
import recordings from './recordings.json'
import reminders from './reminders.json'
import review from './review.json'
import search from './search.json'
import settings from './settings.json'
import sync from './sync.json'
import tasks from './tasks.json'
import time from './time.json'

export const english = {
  account,
  auth,
  backup,
  capture,
  common,
  entries,
  exporting,
  focus,
  journal,
  matrix,
  notes,
  passkeys,
  premium,
  projects,
  recordings,
  reminders,
  review,
  search,
  settings,
  sync,
  tasks,
  time,
}
