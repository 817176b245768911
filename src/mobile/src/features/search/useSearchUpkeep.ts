import { useEffect } from 'react'
import { useSession } from '@/features/auth'
import { keepIndexFresh } from './searchIndex'

export function useSearchUpkeep() {
  const session = useSession()
  useEffect(() => keepIndexFresh(session), [session])
}
