import type { Passkey, PasskeyError } from 'react-native-passkey'
import type { Passkeys, WebAuthnJson } from '@/ports'

function ceremony<Request>(run: (request: Request) => Promise<{ id: string }>) {
  return async (options: WebAuthnJson) => {
    try {
      const credential = await run(options as Request)
      // The library's results may lack these, which WebAuthn's JSON requires.
      return {
        rawId: credential.id,
        type: 'public-key',
        clientExtensionResults: {},
        ...credential,
      }
    } catch (cause) {
      const { error } = cause as PasskeyError
      if (error === 'UserCancelled') return 'cancelled' as const
      throw new Error(`The passkey request failed (${error})`, { cause })
    }
  }
}

export const createPasskeys = (
  library: typeof Passkey,
  domain: string
): Passkeys => ({
  isSupported: () => domain !== '' && library.isSupported(),
  create: ceremony(library.create),
  get: ceremony(library.get),
})
