import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Dependencies } from '../../ports'

/** The files by which iOS and Android learn that the app may use this domain. */
export const associationRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  { relyingParty }
) => {
  app.get(
    '/.well-known/apple-app-site-association',
    { schema: { summary: 'The iOS apps that may use passkeys' } },
    async () => ({ webcredentials: { apps: relyingParty?.appleAppIds ?? [] } })
  )

  app.get(
    '/.well-known/assetlinks.json',
    { schema: { summary: 'The Android app that may use passkeys' } },
    async () => {
      if (!relyingParty?.android) return []
      return [
        {
          relation: [
            'delegate_permission/common.get_login_creds',
            'delegate_permission/common.handle_all_urls',
          ],
          target: {
            namespace: 'android_app',
            package_name: relyingParty.android.packageName,
            sha256_cert_fingerprints: relyingParty.android.fingerprints,
          },
        },
      ]
    }
  )
}
