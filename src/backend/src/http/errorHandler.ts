import { ERROR_STATUS, type ErrorCode } from '@voice-do-diary/core/api'
import { SECOND } from '@voice-do-diary/core/time'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { faultOf } from './logging'
import { Refusal } from './Refusal'

declare module 'fastify' {
  interface FastifyReply {
    errorCode?: ErrorCode
  }
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error
  if (error.validation) return new Refusal('invalid_request', error.message)
  if (error.statusCode === 413)
    return new Refusal('too_large', 'The request is too large')
  if (error.statusCode === 415)
    return new Refusal(
      'invalid_request',
      'Set Content-Type to application/json, or for an upload to its audio type'
    )
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('invalid_request', 'The request could not be read')
  return new Refusal('server_error', 'Something went wrong on our side')
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
) {
  const { code, message, retryAfterMs } = asRefusal(error)
  reply.errorCode = code
  if (code === 'server_error' && !(error instanceof Refusal))
    request.log.error(faultOf(error), 'request failed')
  if (retryAfterMs)
    reply.header('Retry-After', Math.ceil(retryAfterMs / SECOND))
  return reply.status(ERROR_STATUS[code]).send({ error: code, message })
}
