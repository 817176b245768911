export type SqlValue = string | number | null
export type SqlRow = Record<string, SqlValue>
export type SqlStatement = [sql: string, params?: SqlValue[]]

export interface SqlConnection {
  /** Reads only. Android binds a read's numbers as text and null as ''. */
  query(sql: string, params?: SqlValue[]): Promise<SqlRow[]>
  /** Runs all of the statements or none. */
  batch(statements: SqlStatement[]): Promise<void>
  close(): Promise<void>
}

export interface SqlDriver {
  open(name: string): Promise<SqlConnection>
  /** Erases a closed database. */
  remove(name: string): Promise<void>
}

/**
 * Paths are relative, because iOS moves the app's folder on updates. Those
 * under `cache/` are temporary, and the only ones that can be shared.
 */
export interface Files {
  makeFolder(path: string): Promise<void>
  /** The names in a folder; none if it is missing. */
  list(path: string): Promise<string[]>
  /** Null if the file is missing. */
  size(path: string): Promise<number | null>
  read(path: string): Promise<Uint8Array<ArrayBuffer>>
  /** Creates the file if need be, in a folder that must exist. */
  append(path: string, bytes: Uint8Array): Promise<void>
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>
  freeBytes(): Promise<number>
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}
