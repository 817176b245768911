import type { Dependencies } from '../../src/backend/src/ports'

/** Every test and bench comes from one address, so these are out of reach. */
const UNTHROTTLED = 1_000_000_000

/** What development hands in where production reads its configuration. */
export const devSettings = (previewUrl: string) =>
  ({
    now: () => Date.now(),
    secret: 'for development only',
    trustedProxies: [],
    allowances: {
      signInRequestsAnHour: UNTHROTTLED,
      requestsAMinute: UNTHROTTLED,
      mediaBytes: 5 * 1024 ** 3,
      textBytes: 1024 ** 3,
    },
    relyingParty: {
      domain: 'localhost',
      webOrigin: previewUrl,
      appleAppIds: [],
      android: null,
    },
    receipts: {
      async verify(receipt) {
        const expiresAt = /^fake-receipt:(\d{1,14})$/.exec(receipt)?.[1]
        return expiresAt ? { expiresAt: Number(expiresAt) } : null
      },
    },
  }) satisfies Partial<Dependencies>
