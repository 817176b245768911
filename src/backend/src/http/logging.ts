import type {
  FastifyReply,
  FastifyRequest,
  FastifyServerOptions,
} from 'fastify'

export interface LogOptions {
  level: string
  stream?: { write(line: string): void }
}

/** Messages can quote a row or an address, so an error gives only its kind. */
export function faultOf(error: unknown) {
  const { name, code } = Object(error) as NodeJS.ErrnoException
  return { fault: name, code }
}

/** Strips whatever Fastify itself logs of URLs, addresses and messages. */
export function contentFreeLogger(
  options: LogOptions
): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: ({ method }) => ({ method }),
      err: ({ name, code }) => ({ type: name, code, message: '', stack: '' }),
    },
  }
}

export async function logRequest(request: FastifyRequest, reply: FastifyReply) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      error: reply.errorCode,
      userId: request.user?.id,
      ms: Math.round(reply.elapsedTime),
    },
    'request'
  )
}

function outcomeOf(status: number) {
  if (status >= 500) return 'failure'
  return status >= 400 ? 'denied' : 'success'
}

/** An `onResponse` hook that records who tried something, and how it ended. */
export function audited(event: string) {
  return async (request: FastifyRequest, reply: FastifyReply) =>
    request.log.info(
      {
        event,
        outcome: outcomeOf(reply.statusCode),
        status: reply.statusCode,
        error: reply.errorCode,
        userId: request.user?.id,
      },
      'audit'
    )
}
