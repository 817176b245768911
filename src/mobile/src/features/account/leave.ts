import { SECOND } from '@voice-do-diary/core/time'
import { failureCode } from '@/api'
import type { Database } from '@/db'
import type { Session, SignInStore } from '@/features/auth'

/** Works offline too. */
export async function signOut(
  { api, user }: Session,
  signIns: SignInStore,
  data: 'keep' | 'remove'
): Promise<void> {
  await api
    .request('DELETE', '/auth/session', { timeoutMs: 3 * SECOND })
    .catch(() => signIns.revokeLater())
  await (data === 'keep'
    ? signIns.forget()
    : signIns.erase(user.getState().id, 'removed'))
}

/** Touches nothing on the phone until the server says that the account is gone. */
export async function deleteAccount(
  { api, user }: Session,
  signIns: SignInStore
): Promise<void> {
  try {
    await api.request('DELETE', '/account')
  } catch (error) {
    if (failureCode(error) !== 'account_deleted') throw error
  }
  await signIns.erase(user.getState().id, 'deleted')
}

/** How many recordings have their only audio on this phone. */
export async function countUnbackedRecordings(
  database: Database
): Promise<number> {
  const [row] = await database.query(
    `SELECT count(*) AS count FROM audioFiles
     JOIN recordings ON recordings.id = recordingId
     JOIN entries ON entries.id = recordings.entryId
     WHERE uploadState <> 'uploaded' AND remoteKey IS NULL
       AND recordings.deleted = 0 AND entries.deleted = 0`
  )
  return Number(row?.count)
}
