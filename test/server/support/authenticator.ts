import { isoCBOR } from '@simplewebauthn/server/helpers'
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto'
import { ORIGIN } from './testServer'

const PRESENT = 0x01
const VERIFIED = 0x04
const HAS_CREDENTIAL = 0x40

const sha256 = (data) => createHash('sha256').update(data).digest()
const text = (bytes) => Buffer.from(bytes).toString('base64url')

/** A passkey in software, which signs as a phone's would. */
export function createAuthenticator(id = randomBytes(16)) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  })

  function begin(type, { challenge }, flags, context) {
    const { origin = ORIGIN, domain = 'localhost', verified = true } = context
    return {
      clientData: Buffer.from(JSON.stringify({ type, challenge, origin })),
      header: Buffer.concat([
        sha256(domain),
        Buffer.of(flags | PRESENT | (verified ? VERIFIED : 0), 0, 0, 0, 0),
      ]),
    }
  }
  const credential = (response) => ({
    id: text(id),
    rawId: text(id),
    type: 'public-key',
    clientExtensionResults: {},
    response,
  })

  return {
    id,
    create(options, context = {}) {
      const { clientData, header } = begin(
        'webauthn.create',
        options,
        HAS_CREDENTIAL,
        context
      )
      const { x, y } = publicKey.export({ format: 'jwk' })
      const coseKey = new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ])
      const authData = Buffer.concat([
        header,
        Buffer.alloc(16),
        Buffer.of(0, id.length),
        id,
        isoCBOR.encode(coseKey),
      ])
      const attestation = new Map(
        Object.entries({ fmt: 'none', attStmt: new Map(), authData })
      )
      return credential({
        clientDataJSON: text(clientData),
        attestationObject: text(isoCBOR.encode(attestation)),
      })
    },
    get(options, context = {}) {
      const { clientData, header } = begin('webauthn.get', options, 0, context)
      const signed = Buffer.concat([header, sha256(clientData)])
      return credential({
        clientDataJSON: text(clientData),
        authenticatorData: text(header),
        signature: text(sign('sha256', signed, privateKey)),
      })
    },
  }
}

async function ceremony(call, purpose, respond) {
  const { body } = await call('POST', '/auth/passkey/options', { purpose })
  return { challengeId: body.challengeId, response: respond(body.options) }
}

/** These give the body to send to `/auth/passkey/verify`. */
export const registration = (call, passkey, context) =>
  ceremony(call, 'register', (options) => passkey.create(options, context))
export const assertion = (call, passkey, context) =>
  ceremony(call, 'signIn', (options) => passkey.get(options, context))
