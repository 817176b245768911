import {
  type AuthenticationResponseJSON,
  generateAuthenticationOptions,
  generateRegistrationOptions,
  type RegistrationResponseJSON,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server'
import type { User } from '@voice-do-diary/core/model'
import { Refusal } from '../../http/Refusal'
import type { Dependencies, RelyingParty } from '../../ports'

const MAX_PASSKEYS = 20
/** EdDSA, ES256 and RS256. */
const supportedAlgorithmIDs = [-8, -7, -257]

export function refusePasskey(): never {
  throw new Refusal('passkey_invalid', 'The passkey was not accepted')
}

/** Android names the app's signing certificate where others name the domain. */
function originsOf({ webOrigin, android }: RelyingParty): string[] {
  const hashes = (android?.fingerprints ?? []).map((fingerprint) =>
    Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')
  )
  return [webOrigin, ...hashes.map((hash) => `android:apk-key-hash:${hash}`)]
}

export function ceremonies({ stores, now, relyingParty }: Dependencies) {
  if (!relyingParty) throw new Refusal('not_found', 'Passkeys are not set up')
  const rpID = relyingParty.domain
  const expected = {
    expectedRPID: rpID,
    expectedOrigin: originsOf(relyingParty),
    requireUserVerification: true,
  }

  return {
    async registrationOptions(user: User) {
      const held = await stores.passkeys.list(user.id)
      if (held.length >= MAX_PASSKEYS)
        throw new Refusal('quota_exceeded', `At most ${MAX_PASSKEYS} passkeys`)
      return generateRegistrationOptions({
        rpID,
        rpName: 'Voice Do Diary',
        userID: new TextEncoder().encode(user.id),
        userName: user.email,
        userDisplayName: user.email,
        excludeCredentials: held.map(({ credentialId: id }) => ({ id })),
        authenticatorSelection: {
          residentKey: 'required',
          userVerification: 'required',
        },
        supportedAlgorithmIDs,
      })
    },

    signInOptions: () =>
      generateAuthenticationOptions({ rpID, userVerification: 'required' }),

    async register(userId: string, challenge: string, response: unknown) {
      const { registrationInfo } = await verifyRegistrationResponse({
        ...expected,
        expectedChallenge: challenge,
        response: response as RegistrationResponseJSON,
        supportedAlgorithmIDs,
      }).catch(refusePasskey)
      const { id, publicKey, counter } =
        registrationInfo?.credential ?? refusePasskey()
      const added = await stores.passkeys.add({
        userId,
        credentialId: id,
        publicKey,
        counter,
        createdAt: now(),
      })
      if (!added) refusePasskey()
    },

    async identify(challenge: string, response: { id: string }): Promise<User> {
      const passkey =
        (await stores.passkeys.find(response.id)) ?? refusePasskey()
      const { verified, authenticationInfo } =
        await verifyAuthenticationResponse({
          ...expected,
          expectedChallenge: challenge,
          response: response as AuthenticationResponseJSON,
          credential: { ...passkey, id: passkey.credentialId },
        }).catch(refusePasskey)
      if (!verified) refusePasskey()
      const { newCounter } = authenticationInfo
      await stores.passkeys.markUsed(passkey.id, newCounter, now())
      return (await stores.users.find(passkey.userId)) ?? refusePasskey()
    },
  }
}
