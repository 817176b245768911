import { expect, test } from 'vitest'
import { at, bothWays, say } from './say'

const deadlineOf = (text, scene = {}) =>
  say(text, { as: 'task', ...scene }).deadline

test.each([
  ['today', '01-13'],
  ['the day after tomorrow', '01-15'],
  ['on Wednesday', '01-20'],
  ['by Wednesday noon', '01-13T12:00'],
  ['every Wednesday at 4', '01-13T16:00'],
  ['on Wednesday at 9', '01-20T09:00'],
  ['on Wednesday the 20th at noon', '01-20T12:00'],
  ['next Wednesday at noon', '01-20T12:00'],
  ['on January 28th, Thursday', '01-28'],
  ['on the second Monday of April', '04-12'],
  ['on the first Tuesday of the month', '02-02'],
  ['by the last Thursday in February', '02-25'],
  ['three Sundays from now', '01-31'],
  ['tomorrow week', '01-21'],
  ['beginning of next month', '02-01'],
  ['the day before the 26th', '01-25'],
  ['a week before Thanksgiving', '11-18'],
  ['at 4ish', '01-13T16:00'],
  ['around sixish', '01-13T18:00'],
  ['and go to bed at ten', '01-13T22:00'],
  ['next Friday', '01-22'],
  ['on Tuesday of next week', '01-19'],
  ['a week from Friday', '01-22'],
  ['in a couple of days', '01-15'],
  ['in a fortnight', '01-27'],
  ['in three working days', '01-18'],
  ['by the end of the month', '01-31'],
  ['by the end of February', '02-28'],
  ['this weekend', '01-16'],
  ['on the twenty third', '01-23'],
  ['by the 2nd', '02-02'],
  ['on March the third', '03-03'],
  ['on the fifth day of May', '05-05'],
  ['about a nine am slot on Friday', '01-15T09:00'],
  ['before Christmas', '12-25'],
  ['tomorrow morning', '01-14'],
  ['at 3', '01-13T15:00'],
  ['at 8', '01-13T20:00'],
  ['at 9 am', '01-14T09:00'],
  ['tomorrow at 8', '01-14T08:00'],
  ['about dinner tomorrow at 8', '01-14T20:00'],
  ['tomorrow at 7 p.m.', '01-14T19:00'],
  ['at half past eleven', '01-13T11:30'],
  ['at quarter to one', '01-13T12:45'],
  ['at half six', '01-13T18:30'],
  ['at seven oh five pm', '01-13T19:05'],
  ['tomorrow from 2 to 4 pm', '01-14T14:00'],
  ['Friday at midnight', '01-15T23:59'],
  ['tonight at one', '01-14T01:00'],
  ['in an hour and a half', '01-13T11:30'],
  ['on Thursday, no wait, Friday', '01-15'],
  ['on Friday at 7 pm, sorry, 8', '01-15T20:00'],
  ['on Thursday about the lease, actually make it Monday', '01-18'],
  ['tomorrow about the lease at 4', '01-14T16:00'],
  ['about a room for March 3rd by Friday', '01-15'],
])('"Call Ada %s" is due %s', (when, due) => {
  const expected = `2027-${due}${due.includes('T') ? ':00.000Z' : ''}`
  for (const text of bothWays(`Call Ada ${when}`))
    expect(deadlineOf(text)).toBe(expected)
})

test.each(
  [
    'Put on sun cream',
    'Call April',
    'Plan the Easter Sunday lunch',
    'Call Bo at 555 0123',
    'Give May two tickets',
    'Revise for 2 hours',
    'Look at 4 more flats',
    'Book a table for six',
    'Drop the keys at 22 Elm Road',
    'Fix the light on the third floor',
    'Buy the Sunday Times',
    'Check the Black Friday deals',
    "Send the notes from Monday's meeting",
    'Read John 3:16',
    'Cut the budget by 5',
    'Renew the lease on February 30th',
  ].flatMap(bothWays)
)('"%s" has no deadline', (text) => {
  expect(deadlineOf(text)).toBeNull()
})

test.each([
  ['tomorrow', '2027-01-19T23:15', 'America/Los_Angeles', '2027-01-20'],
  [
    'today at 3',
    '2027-01-20T00:30',
    'Asia/Kathmandu',
    '2027-01-20T09:15:00.000Z',
  ],
  [
    'tomorrow at 9',
    '2027-03-13T12:00',
    'America/New_York',
    '2027-03-14T13:00:00.000Z',
  ],
  [
    'tomorrow at 2:30 am',
    '2027-03-13T12:00',
    'America/New_York',
    '2027-03-14T07:30:00.000Z',
  ],
  [
    'tomorrow at 1:30 am',
    '2027-11-06T12:00',
    'America/New_York',
    '2027-11-07T05:30:00.000Z',
  ],
  [
    'in three hours',
    '2027-03-28T00:30',
    'Europe/London',
    '2027-03-28T03:30:00.000Z',
  ],
  ['in a month', '2027-01-31T12:00', 'UTC', '2027-02-28'],
  ['on the 31st', '2027-02-10T12:00', 'UTC', '2027-03-31'],
  ['by 3/4', '2027-01-13T12:00', 'America/Chicago', '2027-03-04'],
  ['by 3/4', '2027-01-13T12:00', 'Europe/Dublin', '2027-04-03'],
])('"%s" said at %s in %s is %s', (when, wall, timeZone, due) => {
  expect(deadlineOf(`Call Ada ${when}`, at(wall, timeZone))).toBe(due)
})

test("a zone that the engine does not know is taken for the device's own", () => {
  const scene = {
    now: new Date(2027, 6, 1, 9).getTime(),
    timeZone: 'Mars/Olympus',
  }
  expect(deadlineOf('Call Ada at 3', scene)).toBe(
    new Date(2027, 6, 1, 15).toISOString()
  )
})

test('the words that gave the deadline are marked', () => {
  const text = 'Um, tomorrow 🎂 call Ada at half past two, please'
  const marked = say(text, { as: 'task' }).deadlineSpans.map(({ start, end }) =>
    text.slice(start, end)
  )
  expect(marked).toEqual(['tomorrow', 'at half past two'])
})

test('a repeat sets its first date and stays in the details', () => {
  expect(say('Water the ferns every Friday')).toMatchObject({
    title: 'Water the ferns',
    deadline: '2027-01-15',
    repeats: true,
    body: 'Every Friday',
  })
})

test.each([
  ['Call Ada at 3', 0],
  ['Remind me to call Ada tomorrow', 0],
  ['Call Ada tomorrow', null],
  ['Remind me to call Ada', null],
])('"%s" presets the reminder to %s', (text, offset) => {
  expect(say(text).reminderOffsetMin).toBe(offset)
})
