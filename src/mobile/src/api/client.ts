import { errorReplySchema } from '@voice-do-diary/core/api'
import { SECOND } from '@voice-do-diary/core/time'
import type { z } from 'zod'
import type { Server } from '@/ports'
import { RequestFailure } from './RequestFailure'

const DEFAULT_TIMEOUT = 20 * SECOND

interface RequestOptions<T> {
  body?: unknown
  reply?: z.ZodType<T>
  timeoutMs?: number
}

export interface Api {
  /** Rejects with a `RequestFailure`. */
  request<T = unknown>(
    method: 'GET' | 'POST' | 'DELETE',
    path: string,
    options?: RequestOptions<T>
  ): Promise<T>
  /** The address and headers of a route, for file transfers. */
  locate(path: string): { url: string; headers: Record<string, string> }
}

export interface Credentials {
  token(): string
  /** Ends every request in flight when the account closes. */
  signal: AbortSignal
  onRefused(failure: RequestFailure, token: string): void
}

export function createApi(server: Server, credentials?: Credentials): Api {
  const locate: Api['locate'] = (path) => ({
    url: server.url + path,
    headers: {
      ...(credentials && { Authorization: `Bearer ${credentials.token()}` }),
    },
  })

  async function exchange<T>(
    method: string,
    path: string,
    { body, reply }: RequestOptions<T>,
    signal: AbortSignal
  ) {
    const token = credentials?.token() ?? ''
    const { url, headers } = locate(path)
    if (body !== undefined) headers['Content-Type'] = 'application/json'
    const response = await server.fetch(url, {
      method,
      headers,
      body: JSON.stringify(body),
      signal,
    })
    const json: unknown = response.status === 204 ? null : await response.json()
    if (response.ok) return reply ? reply.parse(json) : (json as T)

    const failure = new RequestFailure(
      errorReplySchema.parse(json).error,
      response.headers.get('Retry-After')
    )
    credentials?.onRefused(failure, token)
    throw failure
  }

  return {
    locate,
    async request(method, path, options = {}) {
      const controller = new AbortController()
      const abort = () => controller.abort()
      const timer = setTimeout(abort, options.timeoutMs ?? DEFAULT_TIMEOUT)
      if (credentials?.signal.aborted) abort()
      credentials?.signal.addEventListener('abort', abort)
      try {
        return await exchange(method, path, options, controller.signal)
      } catch (error) {
        throw error instanceof RequestFailure
          ? error
          : new RequestFailure('unreachable')
      } finally {
        clearTimeout(timer)
        credentials?.signal.removeEventListener('abort', abort)
      }
    },
  }
}
