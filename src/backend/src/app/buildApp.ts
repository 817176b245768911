import fastify, { type FastifyServerOptions } from 'fastify'
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod'
import { emailRoutes, requireUser, sessionRoutes } from '../features/auth'
import { replyWithError } from '../http/errorHandler'
import { Refusal } from '../http/Refusal'
import type { Dependencies } from '../ports'

export function buildApp(
  dependencies: Dependencies,
  logger: FastifyServerOptions['logger'] = false
) {
  const app = fastify({ logger, bodyLimit: 16 * 1024 })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(replyWithError)
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'No such route')
  })
  app.decorateRequest('user')

  app.register(emailRoutes, dependencies)
  app.register(async (signedIn) => {
    signedIn.addHook('onRequest', requireUser(dependencies))
    signedIn.register(sessionRoutes, dependencies)
  })
  return app
}
