import { Mutex } from 'async-mutex'
import { createApi, failureCode } from '@/api'
import type { Services } from '@/ports'

const UNREVOKED_KEY = 'unrevoked'

/** Whether a refusal shows that the token opens nothing any more. */
function isTokenDead(error: unknown): boolean {
  const code = failureCode(error)
  return code === 'signed_out' || code === 'account_deleted'
}

/** Holds the tokens of sign-outs that the server has yet to hear of. Nothing here rejects. */
export function createRevocations({ secrets, server, online, log }: Services) {
  const turns = new Mutex()
  let watching = false

  const revoke = (token: string) =>
    createApi(server, {
      token: () => token,
      signal: new AbortController().signal,
      onRefused() {},
    })
      .request('DELETE', '/auth/session')
      .then(() => true, isTokenDead)

  const change = (edit: (tokens: string[]) => Promise<string[]>) =>
    turns
      .runExclusive(async () => {
        const stored = await secrets.get(UNREVOKED_KEY)
        const left = await edit(JSON.parse(stored ?? '[]') as string[])
        if (left.length > 0) {
          await secrets.set(UNREVOKED_KEY, JSON.stringify(left))
          if (!watching) online.subscribe(() => void sendAll())
          watching = true
        } else if (stored) await secrets.remove(UNREVOKED_KEY)
      })
      .catch((error: unknown) => log.failure('revoke token', error))

  const sendAll = (): Promise<void> =>
    change(async (tokens) => {
      const revoked = await Promise.all(tokens.map(revoke))
      return tokens.filter((_, index) => !revoked[index])
    })

  return {
    sendAll,
    add: (token: string) => change(async (tokens) => [...tokens, token]),
  }
}
