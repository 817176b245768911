import { hasPremium, MEDIA_TYPES } from '@voice-do-diary/core/model'
import { errorCodes, type FastifyRequest } from 'fastify'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { audited } from '../../http/logging'
import { noContent } from '../../http/noContent'
import { Refusal } from '../../http/Refusal'
import type { Dependencies } from '../../ports'
import { readRemoteKey, recordingFor, refuseUnknownKey } from './remoteKey'
import { removeQueuedFile } from './removeFile'
import { storeUpload } from './storeUpload'

const PATH = '/media/:remoteKey'
const BARE_FILE = /^(audio\/|application\/octet-stream)/i
const params = z.object({
  remoteKey: z.string().describe("The recording's id and file extension."),
})

export const mediaRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  dependencies
) => {
  const { stores, media, now } = dependencies
  // Audio is left unread here, for the route to stream. The key gives its
  // format, but a body of another type, such as a form, is not the bare file.
  app.removeAllContentTypeParsers()
  app.addContentTypeParser('*', async ({ headers }: FastifyRequest) => {
    const type = headers['content-type']
    if (type && !BARE_FILE.test(type))
      throw new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()
  })

  app.put(
    PATH,
    {
      onResponse: audited('media_upload'),
      schema: {
        summary: "Back up a pushed recording's audio (premium)",
        description: `The body is the file, as ${MEDIA_TYPES.join(', ')}.`,
        params,
        response: noContent,
      },
    },
    async (request, reply) => {
      if (!hasPremium(request.user, now()))
        throw new Refusal('premium_required', 'Audio backup needs premium')
      const key = readRemoteKey(request.params.remoteKey)
      await storeUpload(dependencies, request, key)
      return reply.status(204).send()
    }
  )

  app.get(
    PATH,
    {
      onResponse: audited('media_download'),
      schema: { summary: "Download a recording's audio", params },
    },
    async ({ user, params }, reply) => {
      const key = readRemoteKey(params.remoteKey)
      const file = await stores.accounts.fileOf(user.id, key.recordingId)
      if (!file?.name.endsWith(key.text)) refuseUnknownKey()
      const audio = (await media.read(file.name)) ?? refuseUnknownKey()
      return reply
        .type(key.mediaType)
        .header('Content-Length', file.sizeBytes)
        .send(audio)
    }
  )

  app.delete(
    PATH,
    {
      onResponse: audited('media_delete'),
      schema: {
        summary: "Remove a recording's audio from the backup",
        params,
        response: noContent,
      },
    },
    async ({ user, params, log }, reply) => {
      const key = readRemoteKey(params.remoteKey)
      const file = await stores.accounts.fileOf(user.id, key.recordingId)
      await stores.accounts.lock(user.id, async (account) => {
        const recording = await recordingFor(account, key)
        await account.releaseFiles([key.recordingId], now())
        await recording.setRemoteKey(null)
      })
      if (file) await removeQueuedFile(dependencies, file.name, log)
      return reply.status(204).send()
    }
  )
}
