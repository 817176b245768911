import fc from 'fast-check'
import { expect, test } from 'vitest'
import { edited, made } from '../../../../test/server/support/rows'
import { mergeEntries, mergeRows } from './merge'

const entry = made('entries', { body: 'Base' })
const body = (from, text, time, device) =>
  edited(from, { body: text }, time, device)

test('edits merge to the same row in any order, however often', () => {
  const edit = fc.tuple(
    fc.record(
      {
        title: fc.constantFrom('x', 'y'),
        urgent: fc.boolean(),
        deleted: fc.boolean(),
      },
      { requiredKeys: [] }
    ),
    fc.nat(5)
  )
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1 }), (edits) => {
      const versions = edits.map(([patch, time], index) =>
        edited(entry, patch, time, `d${index}`)
      )
      expect(
        [...versions, ...versions].reverse().reduce(mergeRows, entry)
      ).toEqual(versions.reduce(mergeRows, entry))
    }),
    { seed: 7 }
  )
})

test('an edit beats the one it replaced, even from a slow clock', () => {
  const ahead = edited(entry, { title: 'Ahead' }, 1e9, 'z')
  const behind = edited(ahead, { title: 'Behind' }, 0, 'a')
  expect(mergeRows(ahead, behind).row.title).toBe('Behind')
})

test('bodies written unseen make the same copy in either order', () => {
  const [mine, theirs] = [
    body(entry, 'Mine', 5, 'a'),
    body(entry, 'Theirs', 9, 'b'),
  ]
  const result = mergeEntries(mine, theirs)
  expect(result).toEqual(mergeEntries(theirs, mine))
  expect(result.merged.row.body).toBe('Theirs')
  expect(result.copy.row).toMatchObject({
    body: 'Mine',
    conflictOf: entry.row.id,
  })
  expect(mergeEntries(result.merged, mine).copy).toBeUndefined()
})

test('text passed from phone to phone makes no copy', () => {
  const versions = [entry]
  for (const [time, device] of [...'bcab'].entries())
    versions.push(body(versions.at(-1), `Text ${time}`, time, device))
  for (const older of versions) {
    expect(mergeEntries(older, versions.at(-1)).copy).toBeUndefined()
    expect(mergeEntries(versions.at(-1), older).copy).toBeUndefined()
  }
})

test.each([
  ['is the same', 'Same', { body: 'Same' }],
  ['is empty', '', { body: 'Other' }],
  ['begins the winning one', 'Start', { body: 'Start and more' }],
  ['belongs to a deleted entry', 'Mine', { body: 'Other', deleted: true }],
])('no copy when the losing text %s', (_, text, winner) => {
  const { copy } = mergeEntries(
    body(entry, text, 5, 'a'),
    edited(entry, winner, 9, 'b')
  )
  expect(copy).toBeUndefined()
})
