import { Mutex } from 'async-mutex'
import type {
  AccountStore,
  LockedAccount,
  StoredFile,
  StoredRow,
} from '../../../src/backend/src/ports'

type NumberedRow = Omit<StoredRow, 'change'> & {
  id: string
  seq: number
  json: string
}

interface Holdings {
  counter: number
  /** In the order of their numbers. */
  rows: Map<string, NumberedRow>
  files: Map<string, StoredFile>
}

interface Surroundings {
  epoch(): string
  hasUser(userId: string): boolean
  eraseUser(userId: string): void
  removals: Map<string, number>
}

const isDue = ({ dueAt }: NumberedRow, now: number) =>
  dueAt !== null && dueAt <= now

export function memoryAccounts(outside: Surroundings): AccountStore {
  const accounts = new Map<string, Holdings>()
  const writer = new Mutex()

  /** Works on a copy, so that work which throws changes nothing. */
  function begin(userId: string) {
    const before = accounts.get(userId)
    const draft: Holdings = {
      counter: before?.counter ?? 0,
      rows: new Map(before?.rows),
      files: new Map(before?.files),
    }
    const onCommit: (() => unknown)[] = [() => accounts.set(userId, draft)]
    const where = async (matches: (row: NumberedRow) => boolean) =>
      [...draft.rows.values()]
        .filter(matches)
        .map(({ id, seq, json, ...row }) => ({
          ...row,
          change: JSON.parse(json),
        }))

    const account: LockedAccount = {
      position: { epoch: outside.epoch(), latest: draft.counter },
      textBytes: [...draft.rows.values()].reduce(
        (sum, { json }) => sum + Buffer.byteLength(json),
        0
      ),
      read: (ids) => where(({ id }) => ids.includes(id)),
      childrenOf: (ids) => where(({ entryId }) => ids.includes(entryId ?? '')),
      due: async (now, limit) =>
        (await where((row) => isDue(row, now))).slice(0, limit),
      async write(rows) {
        for (const { change, ...row } of rows) {
          const { table, id } = change
          const json = JSON.stringify(change)
          draft.rows.delete(table + id)
          draft.rows.set(table + id, { ...row, id, json, seq: ++draft.counter })
        }
      },
      bytesBeside: async (recordingId) =>
        [...draft.files]
          .filter(([id]) => id !== recordingId)
          .reduce((sum, [, file]) => sum + file.sizeBytes, 0),
      async attachFile(recordingId, file) {
        draft.files.set(recordingId, file)
        onCommit.push(() => outside.removals.delete(file.name))
      },
      async releaseFiles(recordingIds, now) {
        for (const id of recordingIds) {
          const file = draft.files.get(id)
          draft.files.delete(id)
          if (file) onCommit.push(() => outside.removals.set(file.name, now))
        }
      },
      async erase(now) {
        onCommit.push(() => {
          accounts.delete(userId)
          outside.eraseUser(userId)
          outside.removals.set(userId, now)
        })
      },
    }
    return { account, commit: () => onCommit.forEach((step) => step()) }
  }

  return {
    lock: (userId, work) =>
      writer.runExclusive(async () => {
        if (!outside.hasUser(userId)) return undefined
        const { account, commit } = begin(userId)
        const result = await work(account)
        commit()
        return result
      }),
    async page(userId, since, cap) {
      if (!outside.hasUser(userId)) return undefined
      const account = accounts.get(userId)
      const rows: NumberedRow[] = []
      let bytes = 0
      for (const row of account?.rows.values() ?? []) {
        if (rows.length >= cap.rows || bytes >= cap.bytes) break
        if (row.seq <= since) continue
        rows.push(row)
        bytes += Buffer.byteLength(row.json)
      }
      return { epoch: outside.epoch(), latest: account?.counter ?? 0, rows }
    },
    fileOf: async (userId, recordingId) =>
      accounts.get(userId)?.files.get(recordingId),
    withWorkDue: async (now) =>
      [...accounts]
        .filter(([, { rows }]) =>
          [...rows.values()].some((it) => isDue(it, now))
        )
        .map(([userId]) => userId),
  }
}
