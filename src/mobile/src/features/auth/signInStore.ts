import { type SignIn, signInSchema } from '@voice-do-diary/core/api'
import type { User } from '@voice-do-diary/core/model'
import { Mutex } from 'async-mutex'
import { createStore } from 'zustand'
import { requiredContext, type Services } from '@/ports'
import {
  accountFlag,
  DEVICE_ID_FLAG,
  renewDeviceId,
  storageIdOf,
} from './accountStorage'
import { ERASING_FLAG } from './departure'
import { createRevocations } from './revocations'

const SIGN_IN_KEY = 'signIn'

/** `removed` from this phone alone, or `deleted` everywhere. */
type Erasure = 'removed' | 'deleted'

interface SignInState {
  signIn: SignIn | null
  /** The server no longer takes the token. Everything local carries on. */
  expired: boolean
  /** Why the last account's data left this phone, for the sign-in screen. */
  erased: Erasure | null
}

const SIGNED_OUT: SignInState = { signIn: null, expired: false, erased: null }

/** Who is signed in, remembered in the keychain so that launch needs no network. */
export function createSignInStore(services: Services) {
  const { secrets, flags } = services
  const state = createStore(() => SIGNED_OUT)
  // A late reply about the user must not undo a sign-out that is under way.
  const turns = new Mutex()
  const revocations = createRevocations(services)

  async function remember(signIn: SignIn, expired = false) {
    await secrets.set(SIGN_IN_KEY, JSON.stringify(signIn))
    state.setState({ signIn, expired, erased: null })
  }

  async function accept(signIn: SignIn) {
    const { id, email } = signIn.user
    const before = state.getState().signIn?.user
    // A system backup carries flags to another phone, which then has to sign in.
    if (!before) await renewDeviceId(services)
    // The server lost the account and made it anew. The diary here is still its.
    else if (before.email === email && before.id !== id)
      await flags.set(
        accountFlag('storage', id),
        await storageIdOf(services, before.id)
      )
    await remember(signIn)
  }

  async function forget(erased: Erasure | null = null) {
    await secrets.remove(SIGN_IN_KEY)
    state.setState({ ...SIGNED_OUT, erased })
  }

  async function restore() {
    // iOS keeps keychain items after the app is deleted, but not its flags.
    if (!(await flags.get(DEVICE_ID_FLAG))) return forget()
    const stored: unknown = JSON.parse(
      (await secrets.get(SIGN_IN_KEY)) ?? 'null'
    )
    const signIn = signInSchema.safeParse(stored).data ?? null
    if (signIn?.user.id === (await flags.get(ERASING_FLAG))) return forget()
    state.setState({ signIn })
  }

  const ifSignedIn = (
    userId: string,
    step: (signIn: SignIn) => Promise<void>
  ) =>
    turns.runExclusive(async () => {
      const { signIn } = state.getState()
      if (signIn?.user.id === userId) await step(signIn)
    })

  return {
    state,
    accept: (signIn: SignIn) => turns.runExclusive(() => accept(signIn)),
    /** Signs out, keeping the account's data hidden until it returns. */
    forget: () => turns.runExclusive(() => forget()),
    async restore() {
      await turns.runExclusive(restore)
      void revocations.sendAll()
    },
    /** Has the token revoked when the connection returns, or at a later launch. */
    async revokeLater() {
      const { signIn } = state.getState()
      if (signIn) await revocations.add(signIn.token)
    },
    updateUser: (user: User) =>
      ifSignedIn(user.id, (signIn) =>
        remember({ ...signIn, user }, state.getState().expired)
      ),
    /** Signs out, and marks the account's data for `clearDeparted` to erase. */
    erase: (userId: string, why: Erasure) =>
      ifSignedIn(userId, async () => {
        await flags.set(ERASING_FLAG, userId)
        await forget(why)
      }),
  }
}

export type SignInStore = ReturnType<typeof createSignInStore>

export const [SignInContext, useSignInStore] =
  requiredContext<SignInStore>('SignIn')
