import type { Log } from '@/ports'

/** Error messages can quote a row, so only the error's name is written. */
export function createLog(output: Pick<Console, 'warn'>): Log {
  return {
    failure(operation, error) {
      const name = error instanceof Error ? error.name : typeof error
      output.warn(`${operation} failed (${name})`)
    },
  }
}
