import { z } from 'zod'

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  SECRET_KEY: z.string().min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
})

export type Config = z.infer<typeof configSchema>

/** Throws one error that names every setting at fault, and no value. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment)
  if (!result.success)
    throw new Error(
      `The configuration is not valid:\n${z.prettifyError(result.error)}`
    )
  return result.data
}
