import { readFileSync } from 'node:fs'
import { z } from 'zod'
import type { Dependencies } from '../ports'

const MEGABYTE = 1024 * 1024
const SECRETS = ['DATABASE_URL', 'SMTP_URL', 'SECRET_KEY']

const count = z.coerce.number().int().positive()
const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((list) => list.split(',').map((part) => part.trim()))
    .pipe(z.array(item))
    .default([])

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
})

export const serverConfigSchema = databaseConfigSchema
  .extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(3),
    SECRET_KEY: z.string().min(32),
    MEDIA_FOLDER: z.string(),
    MEDIA_QUOTA_MB: count.default(5120),
    TEXT_QUOTA_MB: count.default(1024),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
    TRUSTED_PROXIES: listOf(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
    ),
    SIGN_IN_REQUESTS_AN_HOUR: count.default(100),
    REQUESTS_A_MINUTE: count.default(1200),
    PASSKEY_DOMAIN: z.hostname().toLowerCase().optional(),
    APPLE_APP_IDS: listOf(z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/)),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_FINGERPRINTS: listOf(
      z
        .string()
        .toUpperCase()
        .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/)
    ),
  })
  .refine(
    (config) => !config.ANDROID_PACKAGE === !config.ANDROID_FINGERPRINTS.length,
    'Set ANDROID_PACKAGE and ANDROID_FINGERPRINTS together'
  )

/** Throws one error that names every setting at fault, and no value. */
export function readConfig<T>(
  schema: z.ZodType<T>,
  environment: NodeJS.ProcessEnv
): T {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value)
  )
  for (const name of SECRETS) {
    const file = given[`${name}_FILE`]
    if (file) given[name] = readFileSync(file, 'utf8').trim()
  }
  const result = schema.safeParse(given)
  if (!result.success)
    throw new Error(
      `The configuration is not valid:\n${z.prettifyError(result.error)}`
    )
  return result.data
}

/** The dependencies that are plain values. */
export function settingsFrom(config: z.infer<typeof serverConfigSchema>) {
  const { PASSKEY_DOMAIN: domain, ANDROID_PACKAGE: packageName } = config
  const fingerprints = config.ANDROID_FINGERPRINTS
  return {
    secret: config.SECRET_KEY,
    trustedProxies: config.TRUSTED_PROXIES,
    allowances: {
      signInRequestsAnHour: config.SIGN_IN_REQUESTS_AN_HOUR,
      requestsAMinute: config.REQUESTS_A_MINUTE,
      mediaBytes: config.MEDIA_QUOTA_MB * MEGABYTE,
      textBytes: config.TEXT_QUOTA_MB * MEGABYTE,
    },
    relyingParty: domain
      ? {
          domain,
          webOrigin: `https://${domain}`,
          appleAppIds: config.APPLE_APP_IDS,
          android: packageName ? { packageName, fingerprints } : null,
        }
      : null,
  } satisfies Partial<Dependencies>
}
