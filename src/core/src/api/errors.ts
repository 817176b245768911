import { z } from 'zod'

export const ERROR_STATUS = {
  invalid_request: 400,
  code_invalid: 400,
  passkey_invalid: 400,
  receipt_invalid: 400,
  signed_out: 401,
  account_deleted: 401,
  premium_required: 403,
  not_found: 404,
  too_large: 413,
  quota_exceeded: 413,
  rate_limited: 429,
  server_error: 500,
  mail_failed: 502,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

export const errorReplySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
})
