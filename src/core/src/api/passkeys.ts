import { z } from 'zod'

/** WebAuthn's own JSON, which the libraries at either end check. */
const webAuthnJson = z.record(z.string(), z.unknown())

export const authMethodsSchema = z.object({ passkeys: z.boolean() })

export const passkeyPurposeSchema = z.object({
  purpose: z.enum(['register', 'signIn']),
})

export const passkeyOptionsSchema = z.object({
  challengeId: z.uuid(),
  options: webAuthnJson,
})

export const passkeyVerifySchema = z.object({
  challengeId: z.uuid(),
  response: z.looseObject({ id: z.base64url().max(1400) }),
})

export const passkeySchema = z.object({
  id: z.uuid(),
  createdAt: z.int(),
  lastUsedAt: z.int().nullable(),
})
export const passkeyListSchema = z.array(passkeySchema)
export type Passkey = z.infer<typeof passkeySchema>
