import { emailSchema } from '@voice-do-diary/core/api'
import { DAY } from '@voice-do-diary/core/time'
import { z } from 'zod'
import type { Stores } from '../ports'

const USAGE = `Usage: npm run operator -- COMMAND
  grant-premium EMAIL [LAST_DAY]   through LAST_DAY (YYYY-MM-DD, UTC), or for good
  revoke-premium EMAIL
  change-epoch                     after restoring a backup`

const commandSchema = z.union([
  z.tuple([z.literal('grant-premium'), emailSchema, z.iso.date().optional()]),
  z.tuple([z.literal('revoke-premium'), emailSchema]),
  z.tuple([z.literal('change-epoch')]),
])

type Command = z.infer<typeof commandSchema>

export function readCommand(words: string[]): Command {
  const command = commandSchema.safeParse(words).data
  if (!command) throw new Error(USAGE)
  return command
}

/** Resolves to the audit event of what was done. */
export async function runCommand(stores: Stores, command: Command) {
  if (command[0] === 'change-epoch') {
    await stores.changeEpoch()
    return { event: 'epoch_change' }
  }
  const [name, email, lastDay] = command
  const user = await stores.users.findByEmail(email)
  if (!user) throw new Error('Nobody has signed in with that address')
  const premium = {
    isPremium: name === 'grant-premium',
    premiumExpiresAt: lastDay ? Date.parse(lastDay) + DAY : null,
  }
  await stores.users.setPremium(user.id, premium)
  return { event: 'premium_set', userId: user.id, ...premium }
}
