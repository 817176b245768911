import { LIMITS } from '@voice-do-diary/core/model'
import { HOUR } from '@voice-do-diary/core/time'
import type { FastifyRequest } from 'fastify'
import { randomBytes } from 'node:crypto'
import { Refusal } from '../../http/Refusal'
import type { Dependencies, LockedAccount } from '../../ports'
import { refuseDeletedAccount } from '../auth'
import { recordingFor, refuseUnknownKey, type RemoteKey } from './remoteKey'
import { removeQueuedFile } from './removeFile'

/** Far longer than any request may last. */
const ABANDONED_AFTER = HOUR

function checkSize(bytes: number) {
  if (bytes > LIMITS.uploadBytes)
    throw new Refusal('too_large', 'The recording is too large')
}

export async function storeUpload(
  dependencies: Dependencies,
  { user, headers, raw, log }: FastifyRequest,
  key: RemoteKey
): Promise<void> {
  const { stores, media, allowances, now } = dependencies

  async function admit(account: LockedAccount, bytes: number) {
    const recording = await recordingFor(account, key)
    if (recording.deleted) refuseUnknownKey()
    const used = await account.bytesBeside(key.recordingId)
    if (used + bytes > allowances.mediaBytes)
      throw new Refusal('quota_exceeded', 'The backup space is full')
    return recording
  }

  let sizeBytes = 0
  async function* measured() {
    // The socket stays open on a refusal, so that the client can hear it.
    for await (const chunk of raw.iterator({ destroyOnReturn: false })) {
      sizeBytes += (chunk as Buffer).length
      checkSize(sizeBytes)
      yield chunk as Buffer
    }
    if (sizeBytes === 0)
      throw new Refusal('invalid_request', 'The recording is empty')
  }

  const declared = Number(headers['content-length'] ?? 0)
  checkSize(declared)
  if (!(await stores.accounts.lock(user.id, (it) => admit(it, declared))))
    refuseDeletedAccount()

  // Each upload has its own name, so no queued removal can take a newer file.
  // It is queued until attached, so a crash leaves nothing behind either.
  const name = `${user.id}/${randomBytes(6).toString('hex')}-${key.text}`
  await stores.removals.add(name, now() + ABANDONED_AFTER)
  let written = false
  try {
    await media.write(name, measured())
    written = true
    const attached = await stores.accounts.lock(user.id, async (account) => {
      const recording = await admit(account, sizeBytes)
      await account.releaseFiles([key.recordingId], now())
      await account.attachFile(key.recordingId, { name, sizeBytes })
      await recording.setRemoteKey(key.text)
      return true
    })
    if (!attached) refuseDeletedAccount()
  } catch (error) {
    // Left half read, the body would stall the connection's next request.
    raw.resume()
    // A commit whose answer was lost may have worked; the queue knows.
    if (!written || error instanceof Refusal)
      await removeQueuedFile(dependencies, name, log)
    throw raw.readableAborted
      ? new Refusal('invalid_request', 'The upload was cut short')
      : error
  }
}
