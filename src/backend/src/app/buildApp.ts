import helmet from '@fastify/helmet'
import rateLimit from '@fastify/rate-limit'
import swagger from '@fastify/swagger'
import { errorReplySchema } from '@voice-do-diary/core/api'
import { MINUTE } from '@voice-do-diary/core/time'
import fastify, { type FastifyPluginAsync, LogController } from 'fastify'
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod'
import { accountRoutes } from '../features/account'
import { emailRoutes, requireUser, sessionRoutes } from '../features/auth'
import { mediaRoutes } from '../features/media'
import {
  associationRoutes,
  ceremonyRoutes,
  passkeyListRoutes,
} from '../features/passkeys'
import { sortRoutes } from '../features/sort'
import { syncRoutes } from '../features/sync'
import { ignoreTypeOfEmptyDelete } from '../http/bodies'
import { replyWithError } from '../http/errorHandler'
import { contentFreeLogger, type LogOptions, logRequest } from '../http/logging'
import { Refusal } from '../http/Refusal'
import type { Dependencies } from '../ports'
import { healthRoutes } from './healthRoutes'
import { scheduleUpkeep } from './upkeep'

const signedInRoutes: FastifyPluginAsync<Dependencies> = async (
  app,
  dependencies
) => {
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ token: [] }] }
  })
  app.addHook('onRequest', requireUser(dependencies))
  await app.register(rateLimit, {
    max: dependencies.allowances.requestsAMinute,
    timeWindow: MINUTE,
    keyGenerator: ({ user }) => user.id,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('rate_limited', 'Too many requests', ttl),
  })
  app.register(sessionRoutes, dependencies)
  app.register(passkeyListRoutes, dependencies)
  app.register(accountRoutes, dependencies)
  app.register(syncRoutes, dependencies)
  app.register(mediaRoutes, dependencies)
  app.register(sortRoutes, dependencies)
}

export function buildApp(dependencies: Dependencies, log?: LogOptions) {
  const app = fastify({
    logger: log ? contentFreeLogger(log) : false,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: dependencies.trustedProxies,
    frameworkErrors: replyWithError,
    bodyLimit: 16 * 1024,
    // Time for the largest upload on a poor connection.
    requestTimeout: 10 * MINUTE,
    connectionTimeout: 2 * MINUTE,
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(replyWithError)
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'No such route')
  })
  app.decorateRequest('user')
  app.decorateReply('errorCode')
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store')
  })
  app.removeContentTypeParser('text/plain')
  app.addHook('onRequest', ignoreTypeOfEmptyDelete)
  app.addHook('onResponse', logRequest)
  app.addHook('onRoute', (route) => {
    const answers = route.schema?.response as object | undefined
    if (!answers) return
    const response = { ...answers, default: errorReplySchema }
    route.schema = { ...route.schema, response }
  })
  app.register(helmet)
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Voice Do Diary', version: '1.0.0' },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  })

  app.register(healthRoutes, dependencies)
  app.register(associationRoutes, dependencies)
  app.register(emailRoutes, dependencies)
  app.register(ceremonyRoutes, dependencies)
  app.register(signedInRoutes, dependencies)
  scheduleUpkeep(app, dependencies)
  return app
}
