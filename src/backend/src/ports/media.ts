import type { Readable } from 'node:stream'

/** Where audio is kept. Names are the server's own, never a client's. */
export interface MediaStore {
  /** The file appears whole or not at all. */
  write(name: string, content: AsyncIterable<Uint8Array>): Promise<void>
  /** Null if the file is missing. */
  read(name: string): Promise<Readable | null>
  /** Removes a file, or everything under `name/`, if it exists. */
  remove(name: string): Promise<void>
  /** Rejects if nothing could be written now. */
  check(): Promise<void>
}
