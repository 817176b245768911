import { audioFileName, MEDIA_TYPES } from '@voice-do-diary/core/model'
import { z } from 'zod'
import { Refusal } from '../../http/Refusal'
import type { LockedAccount } from '../../ports'

const idSchema = z.uuid()

export function refuseUnknownKey(): never {
  throw new Refusal('not_found', 'No such recording')
}

export function readRemoteKey(text: string) {
  const recordingId =
    idSchema.safeParse(text.split('.')[0]).data ?? refuseUnknownKey()
  const mediaType =
    MEDIA_TYPES.find((type) => audioFileName(recordingId, type) === text) ??
    refuseUnknownKey()
  return { text, recordingId, mediaType }
}

export type RemoteKey = ReturnType<typeof readRemoteKey>

/** The account's own recording for a key, deleted or not. */
export async function recordingFor(account: LockedAccount, key: RemoteKey) {
  for (const stored of await account.read([key.recordingId])) {
    const { change } = stored
    if (!change.row || change.table !== 'recordings') continue
    if (change.row.mediaType !== key.mediaType) continue
    return {
      deleted: change.row.deleted,
      /** Stamps nothing, so it can never outvote a delete. */
      setRemoteKey: (remoteKey: string | null) =>
        account.write([
          {
            ...stored,
            change: { ...change, row: { ...change.row, remoteKey } },
          },
        ]),
    }
  }
  return refuseUnknownKey()
}
