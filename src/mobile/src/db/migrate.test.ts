import { expect, test } from 'vitest'
import { memorySql } from '../../../../test/fakes/memoryStorage'
import { migrate } from './migrate'

const first = [
  ['CREATE TABLE notes (text TEXT)'],
  [`INSERT INTO notes VALUES ('kept')`],
]
const second = [['ALTER TABLE notes ADD pinned INTEGER DEFAULT 0']]

async function setUp() {
  const connection = await memorySql().open('account')
  await migrate(connection, [first])
  return { connection, notes: () => connection.query('SELECT * FROM notes') }
}

test('runs each migration once, and keeps the rows', async () => {
  const { connection, notes } = await setUp()
  await migrate(connection, [first, second])
  await migrate(connection, [first, second])
  expect(await notes()).toEqual([{ text: 'kept', pinned: 0 }])
})

test('a migration that fails changes nothing and can be run again', async () => {
  const { connection, notes } = await setUp()
  await expect(
    migrate(connection, [first, [...second, ['NOT SQL']]])
  ).rejects.toThrow()
  expect(await notes()).toEqual([{ text: 'kept' }])
  await migrate(connection, [first, second])
  expect(await notes()).toEqual([{ text: 'kept', pinned: 0 }])
})

test('refuses a database from a newer app, and leaves it whole', async () => {
  const { connection, notes } = await setUp()
  await expect(migrate(connection, [])).rejects.toThrow('newer version')
  expect(await notes()).toHaveLength(1)
})
