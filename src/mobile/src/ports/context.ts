import { createContext, use, useSyncExternalStore } from 'react'
import type { Observable } from './device'
import type { Services } from './services'

/** A context with no default, and the hook that insists on its provider. */
export function requiredContext<T>(name: string) {
  const Context = createContext<T | null>(null)
  function useValue(): T {
    const value = use(Context)
    if (value === null) throw new Error(`${name} has no provider`)
    return value
  }
  return [Context, useValue] as const
}

export const [ServicesContext, useServices] =
  requiredContext<Services>('Services')

export function useObserved<T>(source: Observable<T>): T {
  return useSyncExternalStore(source.subscribe, source.getState)
}
