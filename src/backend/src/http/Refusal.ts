import type { ErrorCode } from '@voice-do-diary/core/api'

/** An answer that the client is meant to see, as opposed to a fault of ours. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number
  ) {
    super(message)
  }
}
