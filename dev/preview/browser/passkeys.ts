import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser'
import type { Passkeys, WebAuthnJson } from '@/ports'

function ceremony<Options>(
  start: (request: { optionsJSON: Options }) => Promise<object>
) {
  return async (options: WebAuthnJson) => {
    try {
      return { ...(await start({ optionsJSON: options as Options })) }
    } catch (error) {
      if ((error as Error).name === 'NotAllowedError')
        return 'cancelled' as const
      throw error
    }
  }
}

export const browserPasskeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: ceremony(startRegistration),
  get: ceremony(startAuthentication),
}
