import { expect, test } from 'vitest'
import { made } from '../../../../test/server/support/rows'
import { DEFAULT_SETTINGS, INBOX } from '../model'
import { readChange } from './change'

const entry = made('entries', { id: 'abcdef00-0000-4000-8000-000000000000' })
const withStamps = (stamps) => ({
  ...entry,
  stamps: { ...entry.stamps, ...stamps },
})
const unstamped = (table, row) => ({ table, row, stamps: {} })

test.each([
  entry,
  unstamped('projects', INBOX),
  unstamped('settings', DEFAULT_SETTINGS),
])('takes a valid row of $table', (change) =>
  expect(readChange(change)).toMatchObject(change)
)

test.each(
  Object.entries({
    'no row': { ...entry, row: null },
    'an unknown table': { ...entry, table: 'users' },
    'an id in capitals': {
      ...entry,
      row: { ...entry.row, id: entry.row.id.toUpperCase() },
    },
    'a malformed stamp': withStamps({ title: 'tomorrow' }),
    'a stamp on the id': withStamps({ id: entry.stamps.title }),
    'a stamp on no field': withStamps({ constructor: entry.stamps.title }),
    'a deleted Inbox': unstamped('projects', { ...INBOX, deleted: true }),
    'second settings': unstamped('settings', {
      ...DEFAULT_SETTINGS,
      id: entry.row.id,
    }),
  })
)('refuses %s', (_, change) => expect(readChange(change)).toBeNull())
