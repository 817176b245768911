import { MINUTE } from '@voice-do-diary/core/time'
import type RNFS from 'react-native-fs'
import type { Transfer, TransferReply, TransferRequest } from '@/ports'
import type { PhoneFiles } from '../storage/files'

/** Enough for the largest recording on a slow connection. */
const UPLOAD_TIMEOUT_MS = 10 * MINUTE
const PARTS_FOLDER = 'cache/downloads'

/** Runs an exchange, which gives back the way to cancel it. */
function untilAborted(
  signal: AbortSignal,
  begin: (
    answer: (reply: TransferReply) => void,
    fail: () => void
  ) => () => void
) {
  let abort = () => {}
  return new Promise<TransferReply>((resolve, reject) => {
    const fail = () => reject(new Error('The transfer got no reply'))
    if (signal.aborted) return fail()
    const cancel = begin(resolve, fail)
    abort = () => {
      cancel()
      fail()
    }
    signal.addEventListener('abort', abort)
  }).finally(() => signal.removeEventListener('abort', abort))
}

export function createTransfer(
  HttpRequest: typeof XMLHttpRequest,
  fs: typeof RNFS,
  files: PhoneFiles
): Transfer {
  let downloads = 0

  const send = ({ url, path, headers, signal }: TransferRequest) =>
    untilAborted(signal, (answer, fail) => {
      const request = new HttpRequest()
      request.open('PUT', url)
      request.timeout = UPLOAD_TIMEOUT_MS
      // Android sends no file without a type, and a recording's extension is its subtype.
      request.setRequestHeader('Content-Type', `audio/${path.split('.').pop()}`)
      for (const [name, value] of Object.entries(headers))
        request.setRequestHeader(name, value)
      request.onload = () =>
        answer({
          status: request.status,
          retryAfter: request.getResponseHeader('Retry-After'),
        })
      request.onerror = fail
      request.ontimeout = fail
      // React Native's own kind of body, which is read outside JavaScript.
      request.send({ uri: files.uriOf(path) } as never)
      return () => request.abort()
    })

  const receive = ({ url, path, headers, signal }: TransferRequest) =>
    untilAborted(signal, (answer, fail) => {
      const { jobId, promise } = fs.downloadFile({
        fromUrl: url,
        toFile: files.locate(path),
        headers,
        // iOS never settles a broken download that it could resume.
        resumable: fail,
      })
      // The library gives no headers with a refusal.
      promise.then(
        ({ statusCode }) => answer({ status: statusCode, retryAfter: null }),
        fail
      )
      return () => fs.stopDownload(jobId)
    })

  return {
    async upload(request) {
      // iOS never answers when the file is missing.
      if ((await files.size(request.path)) === null)
        throw new Error('The file is missing')
      return send(request)
    },
    async download(request) {
      const part = `${PARTS_FOLDER}/${++downloads}`
      await files.makeFolder(PARTS_FOLDER)
      try {
        const reply = await receive({ ...request, path: part })
        if (reply.status !== 200) return reply
        await files.remove(request.path)
        await fs.moveFile(files.locate(part), files.locate(request.path))
        return reply
      } finally {
        await files.remove(part)
      }
    },
  }
}
