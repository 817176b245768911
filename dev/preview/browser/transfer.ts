import type { Files, Server, Transfer } from '@/ports'
import { fileAt } from './privateFolder'

const replyOf = ({ status, headers }: Response) => ({
  status,
  retryAfter: headers.get('Retry-After'),
})

export const createTransfer = (server: Server, files: Files): Transfer => ({
  async upload({ url, path, ...request }) {
    return replyOf(
      await server.fetch(url, {
        ...request,
        method: 'PUT',
        body: await fileAt(path),
      })
    )
  },
  async download({ url, path, ...request }) {
    const response = await server.fetch(url, request)
    if (response.ok) {
      const bytes = await response.bytes()
      await files.remove(path)
      await files.append(path, bytes)
    }
    return replyOf(response)
  },
})
