import type { SignIn } from '@voice-do-diary/core/api'
import type { User } from '@voice-do-diary/core/model'
import { createStore } from 'zustand'
import { type Api, createApi } from '@/api'
import type { Database } from '@/db'
import { type Observable, requiredContext, type Services } from '@/ports'
import { openAccountStorage } from './accountStorage'
import type { SignInStore } from './signInStore'

/** One account, open on this phone. */
export interface Session {
  services: Services
  user: Observable<User>
  database: Database
  audioFolder: string
  api: Api
  /** Aborts when the account closes, so no work outlives it. */
  signal: AbortSignal
  close(): Promise<void>
}

export async function openSession(
  services: Services,
  signIns: SignInStore,
  signIn: SignIn
): Promise<Session> {
  const userId = signIn.user.id
  const { database, audioFolder } = await openAccountStorage(services, userId)
  const lifetime = new AbortController()
  const user = createStore(() => signIn.user)
  let { token } = signIn
  const unsubscribe = signIns.state.subscribe(({ signIn: latest }) => {
    if (latest?.user.id !== userId) return
    token = latest.token
    user.setState(latest.user, true)
  })

  return {
    services,
    user,
    database,
    audioFolder,
    signal: lifetime.signal,
    api: createApi(services.server, {
      token: () => token,
      signal: lifetime.signal,
      onRefused({ code }, refused) {
        if (
          code === 'signed_out' &&
          refused === signIns.state.getState().signIn?.token
        )
          signIns.state.setState({ expired: true })
        // No other answer may erase anything: a server can lose its sessions.
        if (code === 'account_deleted') {
          signIns
            .erase(userId, 'deleted')
            .catch((error: unknown) =>
              services.log.failure('erase account', error)
            )
        }
      },
    }),
    close() {
      unsubscribe()
      lifetime.abort()
      return database.close()
    },
  }
}

export const [SessionContext, useSession] = requiredContext<Session>('Session')
