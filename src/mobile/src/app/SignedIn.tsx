import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { DatabaseContext, keepQueriesLive } from '@/db'
import { type Session, SessionContext } from '@/features/auth'
import { BackupProvider } from '@/features/backup'
import { CaptureProvider } from '@/features/capture'
import { SubscriptionProvider, useSubscription } from '@/features/premium'
import { SyncProvider } from '@/features/sync'
import { Navigation } from './Navigation'
import { createQueryClient } from './queryClient'
import { SignedInStack } from './stacks'
import { Upkeep } from './Upkeep'

/** Everything here, caches included, lasts as long as one account is open. */
export function SignedIn({ session }: { session: Session }) {
  const [queryClient] = useState(createQueryClient)
  useEffect(
    () => keepQueriesLive(session.database, queryClient),
    [session, queryClient]
  )
  return (
    <SessionContext value={session}>
      <DatabaseContext value={session.database}>
        <QueryClientProvider client={queryClient}>
          <SyncProvider>
            <SubscriptionProvider>
              <BackupProvider>
                <Screens />
              </BackupProvider>
            </SubscriptionProvider>
          </SyncProvider>
        </QueryClientProvider>
      </DatabaseContext>
    </SessionContext>
  )
}

function Screens() {
  const { mayRecord } = useSubscription()
  return (
    <Navigation>
      <CaptureProvider mayRecord={mayRecord}>
        <SignedInStack />
      </CaptureProvider>
      <Upkeep />
    </Navigation>
  )
}
