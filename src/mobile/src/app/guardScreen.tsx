import type { ReactElement } from 'react'
import { ErrorBoundary } from '@/components'

/** One broken screen must not take the mic down with it. */
export function guardScreen({ children }: { children: ReactElement }) {
  return <ErrorBoundary>{children}</ErrorBoundary>
}
