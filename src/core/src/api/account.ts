import { z } from 'zod'

export const receiptSchema = z.object({
  receipt: z.string().min(1).max(200_000),
})
