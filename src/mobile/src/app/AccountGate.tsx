import { Mutex } from 'async-mutex'
import { useEffect, useState } from 'react'
import { ErrorState, hideToast } from '@/components'
import {
  clearDeparted,
  openSession,
  type Session,
  useSignInStore,
} from '@/features/auth'
import { removeExport } from '@/features/exporting'
import { useServices } from '@/ports'
import { Navigation } from './Navigation'
import { SignedIn } from './SignedIn'
import { SignedOutStack } from './stacks'

type Account = Session | 'opening' | 'signedOut' | 'failed'

/** Keeps the signed-in account open, closing each before the next one opens. */
function useOpenAccount() {
  const services = useServices()
  const signIns = useSignInStore()
  const [account, setAccount] = useState<Account>('opening')
  const [attempt, setAttempt] = useState(0)
  const [turns] = useState(() => new Mutex())

  useEffect(() => {
    let session: Session | undefined
    const inTurn = (step: () => Promise<void>) =>
      void turns.runExclusive(step).catch((error: unknown) => {
        services.log.failure('open account', error)
        services.hideSplash()
        setAccount('failed')
      })
    async function close() {
      const closing = session
      session = undefined
      setAccount('opening')
      await closing?.close()
    }
    async function follow() {
      const { signIn } = signIns.state.getState()
      if (session && session.user.getState().id === signIn?.user.id) return
      if (session) {
        hideToast()
        await close()
      }
      await Promise.all([
        clearDeparted(services, signIn?.user.id ?? null),
        removeExport(services.files).catch((error: unknown) =>
          services.log.failure('remove export', error)
        ),
      ])
      if (signIn) session = await openSession(services, signIns, signIn)
      setAccount(session ?? 'signedOut')
    }

    inTurn(() => signIns.restore().then(follow))
    const unsubscribe = signIns.state.subscribe(() => inTurn(follow))
    return () => {
      unsubscribe()
      inTurn(close)
    }
  }, [services, signIns, turns, attempt])

  return { account, retry: () => setAttempt(attempt + 1) }
}

export function AccountGate() {
  const { account, retry } = useOpenAccount()
  if (account === 'opening') return null
  if (account === 'failed') return <ErrorState onRetry={retry} />
  if (account === 'signedOut') {
    return (
      <Navigation>
        <SignedOutStack />
      </Navigation>
    )
  }
  return <SignedIn key={account.user.getState().id} session={account} />
}
