import { signInSchema } from '@voice-do-diary/core/api'
import { z } from 'zod'
import { createApi } from '@/api'
import { createSignInStore } from '@/features/auth'
import type { Services } from '@/ports'
import { addSampleWeek } from './addSampleWeek'

export const personaSchema = z.enum(['new', 'free', 'premium'])
export type Persona = z.infer<typeof personaSchema>

export const PERSONAS: Record<Persona, { name: string; about: string }> = {
  new: { name: 'New', about: 'Empty account' },
  free: { name: 'Free', about: 'A week of data' },
  premium: { name: 'Premium', about: 'Same, subscribed' },
}

/**
 * Signs in before the app starts. `new` is a fresh account every time, unless
 * `name` picks the account, as two devices of one user need.
 */
export async function logInAs(
  services: Services,
  persona: Persona,
  name?: string
): Promise<void> {
  const account =
    name ??
    (persona === 'new'
      ? `new-${Math.random().toString(36).slice(2, 8)}`
      : persona)
  const signIn = await createApi(services.server).request(
    'POST',
    '/dev/login',
    {
      body: { email: `${account}@example.com`, premium: persona === 'premium' },
      reply: signInSchema,
    }
  )
  if (persona !== 'new') await addSampleWeek(services, signIn.user.id)
  await createSignInStore(services).accept(signIn)
}
