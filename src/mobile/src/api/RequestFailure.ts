import type { ErrorCode } from '@voice-do-diary/core/api'
import { SECOND } from '@voice-do-diary/core/time'

/** `unreachable` covers being offline, a time-out and a reply that is not ours. */
export type FailureCode = ErrorCode | 'unreachable'

export class RequestFailure extends Error {
  override name = 'RequestFailure'
  readonly code: FailureCode
  /** How long the server asked us to wait; 0 if it did not. */
  readonly retryAfterMs: number

  constructor(code: FailureCode, retryAfter: string | null = null) {
    super(code)
    this.code = code
    this.retryAfterMs = (Number(retryAfter) || 0) * SECOND
  }
}

export function failureCode(error: unknown): FailureCode | null {
  return error instanceof RequestFailure ? error.code : null
}
