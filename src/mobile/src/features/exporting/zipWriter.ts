import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate'
import type { Files } from '@/ports'

// Large enough for few trips to the disk, small enough to keep Cancel quick.
const BLOCK_BYTES = 512 * 1024

export type WriteText = (text: string) => Promise<void>

/** Writes a zip one file at a time, holding about a block of it in memory. */
export function createZipWriter(
  files: Pick<Files, 'append'>,
  path: string,
  signal: AbortSignal
) {
  const block = new Uint8Array(BLOCK_BYTES)
  let filled = 0
  const produced: Uint8Array[] = []
  const zip = new Zip((error, bytes) => {
    if (error) throw error
    produced.push(bytes)
  })

  async function drain() {
    if (signal.aborted) throw new Error('Cancelled')
    for (let bytes of produced.splice(0)) {
      while (bytes.length > 0) {
        const part = bytes.subarray(0, BLOCK_BYTES - filled)
        block.set(part, filled)
        filled = (filled + part.length) % BLOCK_BYTES
        bytes = bytes.subarray(part.length)
        if (filled === 0) await files.append(path, block)
      }
    }
  }

  async function add(
    file: ZipDeflate | ZipPassThrough,
    fill: (write: (bytes: Uint8Array) => Promise<void>) => Promise<void>
  ) {
    zip.add(file)
    await fill(async (bytes) => {
      for (let from = 0; from < bytes.length; from += BLOCK_BYTES) {
        file.push(bytes.subarray(from, from + BLOCK_BYTES))
        await drain()
      }
    })
    file.push(new Uint8Array(), true)
    await drain()
  }

  return {
    addText: (name: string, fill: (write: WriteText) => Promise<void>) =>
      add(new ZipDeflate(name, { level: 1 }), (write) =>
        fill((text) => write(strToU8(text)))
      ),
    /** Stored as it is: audio gains next to nothing from compression. */
    addAudio: (name: string, bytes: Uint8Array) =>
      add(new ZipPassThrough(name), (write) => write(bytes)),
    async finish() {
      zip.end()
      await drain()
      await files.append(path, block.slice(0, filled))
    },
  }
}

export type ZipWriter = ReturnType<typeof createZipWriter>
