import { z } from 'zod'

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  createdAt: z.int(),
  isPremium: z.boolean(),
  premiumExpiresAt: z.int().nullable(),
})

export type User = z.infer<typeof userSchema>

export function hasPremium(user: User, now: number): boolean {
  return user.isPremium && (user.premiumExpiresAt ?? Infinity) > now
}
