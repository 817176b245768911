import { useQuery, useQueryClient } from '@tanstack/react-query'
import { authMethodsSchema, passkeyListSchema } from '@voice-do-diary/core/api'
import { useTranslation } from 'react-i18next'
import { createApi, failureCode, useSubmission } from '@/api'
import { showToast } from '@/components'
import { useSession } from '@/features/auth'
import { useServices } from '@/ports'
import { addPasskey } from './ceremonies'

const LIST_KEY = ['passkeys']

/** False where the phone cannot use passkeys, or the server says that it does not. */
export function usePasskeysPossible(): boolean {
  const { server, passkeys } = useServices()
  const methods = useQuery({
    queryKey: ['signInMethods', server],
    queryFn: () =>
      createApi(server).request('GET', '/auth/methods', {
        reply: authMethodsSchema,
      }),
  })
  return passkeys.isSupported() && methods.data?.passkeys !== false
}

export function usePasskeyList() {
  const { api } = useSession()
  return useQuery({
    queryKey: LIST_KEY,
    queryFn: () =>
      api.request('GET', '/auth/passkeys', { reply: passkeyListSchema }),
  })
}

export function usePasskeyFailure() {
  const { t } = useTranslation()
  return (error: Error) => {
    const code = failureCode(error)
    if (code === 'unreachable') return t('common.unreachable')
    if (code === 'signed_out') return t('passkeys.failures.expired')
    return t(code ? 'passkeys.failures.server' : 'passkeys.failures.device')
  }
}

/** `change` resolves to whether it changed anything, and `done` then says so. */
function usePasskeyChange<T = void>(
  done: string,
  change: (input: T) => Promise<boolean>
) {
  const client = useQueryClient()
  const explain = usePasskeyFailure()
  return useSubmission({
    mutationFn: change,
    onSuccess: (changed) => changed && showToast(done),
    onError: (error) => showToast(explain(error)),
    onSettled: () => client.invalidateQueries({ queryKey: LIST_KEY }),
  })
}

export function useAddPasskey() {
  const { t } = useTranslation()
  const session = useSession()
  return usePasskeyChange(t('passkeys.added'), () => addPasskey(session))
}

export function useRemovePasskey() {
  const { t } = useTranslation()
  const { api } = useSession()
  return usePasskeyChange(t('passkeys.removed'), async (id: string) => {
    await api.request('DELETE', `/auth/passkeys/${encodeURIComponent(id)}`)
    return true
  })
}
