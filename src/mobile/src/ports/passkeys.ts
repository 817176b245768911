/** WebAuthn's JSON, which the app carries between server and system unread. */
export type WebAuthnJson = Record<string, unknown>

export interface Passkeys {
  isSupported(): boolean
  create(options: WebAuthnJson): Promise<WebAuthnJson | 'cancelled'>
  get(options: WebAuthnJson): Promise<WebAuthnJson | 'cancelled'>
}
