import loadSqlite, { type Database } from '@sqlite.org/sqlite-wasm'
import type { Files, KeyValueStore, SqlDriver } from '@/ports'
import { createSqlHost, sqlDriverOn } from '../../dev/standIns/sqlHost'
import { likeOldAndroid } from './oldAndroidSql'

const sqlite = await loadSqlite()

/** Databases outlive being closed, so that a test can restart the app. */
export function memorySql(): SqlDriver {
  const databases = new Map<string, Database>()
  const host = createSqlHost({
    async open(name) {
      const database = databases.get(name) ?? new sqlite.oo1.DB()
      databases.set(name, database)
      return database
    },
    close() {},
    async remove(name) {
      databases.get(name)?.close()
      databases.delete(name)
    },
  })
  return sqlDriverOn(likeOldAndroid(host))
}

export function memoryStore(): KeyValueStore {
  const values = new Map<string, string>()
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  }
}

export class MemoryFiles implements Files {
  free = 2 ** 32
  readonly contents = new Map<string, Uint8Array[]>()
  private readonly folders = new Set<string>()

  async makeFolder(path: string) {
    this.folders.add(path)
  }
  async list(path: string) {
    return [...this.contents.keys()]
      .filter((file) => file.startsWith(`${path}/`))
      .map((file) => file.slice(path.length + 1))
  }
  async size(path: string) {
    return (
      this.contents.get(path)?.reduce((sum, part) => sum + part.length, 0) ??
      null
    )
  }
  async read(path: string) {
    const parts = this.contents.get(path)
    if (!parts) throw new Error('No such file')
    return new Uint8Array(Buffer.concat(parts))
  }
  async append(path: string, bytes: Uint8Array) {
    if (!this.folders.has(path.replace(/\/[^/]*$/, '')))
      throw new Error('No such folder')
    if (bytes.length > this.free) throw new Error('The disk is full')
    this.contents.set(path, [...(this.contents.get(path) ?? []), bytes.slice()])
  }
  async remove(path: string) {
    for (const held of [this.contents, this.folders]) {
      for (const name of held.keys())
        if (`${name}/`.startsWith(`${path}/`)) held.delete(name)
    }
  }
  async freeBytes() {
    return this.free
  }
}
