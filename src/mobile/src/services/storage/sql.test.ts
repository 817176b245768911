import { expect, it } from 'vitest'
import { migrate } from '@/db/migrate'
import { sqliteStorageDouble } from '../../../../../test/doubles/sqliteStorage'
import { createSqlDriver } from './sql'

const open = () => createSqlDriver(sqliteStorageDouble()).open('a.db')

it("runs the app's migrations", async () => {
  const connection = await open()
  await migrate(connection)
  expect(
    await connection.query('SELECT type FROM sqlite_master WHERE name = ?', [
      'entries',
    ])
  ).toEqual([{ type: 'table' }])
})

it('turns a failed batch into an Error, keeps none of it and carries on', async () => {
  const connection = await open()
  await connection.batch([['CREATE TABLE t (n)']])
  const insert = ['INSERT INTO t VALUES (?)', [1]]
  await expect(
    connection.batch([insert, ['DELETE FROM nowhere']])
  ).rejects.toBeInstanceOf(Error)
  expect(await connection.query('SELECT * FROM t')).toEqual([])
})

it('closes after a read in flight, and refuses later ones', async () => {
  const connection = await open()
  const read = connection.query('SELECT 1 AS n')
  await connection.close()
  expect(await read).toEqual([{ n: 1 }])
  await expect(connection.query('SELECT 1')).rejects.toThrow('closed')
})

it('reopens a database only once its last user has closed it', async () => {
  const driver = createSqlDriver(sqliteStorageDouble())
  const first = await driver.open('a.db')
  const second = driver.open('a.db')
  await first.close()
  expect(await (await second).query('SELECT 1 AS n')).toEqual([{ n: 1 }])
})

it('removes a database twice without complaint, but reports a real fault', async () => {
  const library = sqliteStorageDouble()
  const driver = createSqlDriver(library)
  await (await driver.open('a.db')).close()
  await driver.remove('a.db')
  await driver.remove('a.db')
  expect(library.stored.size).toBe(0)

  library.deleteDatabase = () => Promise.reject("couldn't delete database")
  await expect(driver.remove('a.db')).rejects.toBeInstanceOf(Error)
})
