/** The settings that are built into the app, read from the environment. */
module.exports = function readBuildSettings(env, { release }) {
  const serverUrl = (env.SERVER_URL ?? '').trim().replace(/\/+$/, '')
  const passkeyDomain = (env.PASSKEY_DOMAIN ?? '').trim()

  const isHttps = /^https:\/\/[^?#]+$/i.test(serverUrl)
  if (release && !(isHttps && URL.canParse(serverUrl))) {
    throw new Error(
      'A release needs SERVER_URL to be an HTTPS address, such as https://api.example.com.'
    )
  }
  if (!/^[a-z\d.-]*$/i.test(passkeyDomain)) {
    throw new Error(
      'PASSKEY_DOMAIN must be a bare domain, such as example.com.'
    )
  }
  return { SERVER_URL: serverUrl, PASSKEY_DOMAIN: passkeyDomain }
}
