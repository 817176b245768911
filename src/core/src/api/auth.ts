import { z } from 'zod'
import { userSchema } from '../model'

export const CODE_LENGTH = 6

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email())

/** People paste codes with spaces or dashes in them. */
export const codeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .length(CODE_LENGTH)
  .regex(/^\d+$/)

export const emailStartSchema = z.object({ email: emailSchema })
export const emailVerifySchema = z.object({
  email: emailSchema,
  code: codeSchema,
})

export const signInSchema = z.object({ token: z.string(), user: userSchema })
export type SignIn = z.infer<typeof signInSchema>
