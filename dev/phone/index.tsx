import 'react-native-get-random-values'
import { useEffect, useState } from 'react'
import { AppRegistry, DevSettings } from 'react-native'
import { App } from '@/app/App'
import { createPhoneServices } from '@/services/phoneServices'
import app from '../../src/mobile/app.json'
import { logInAs, PERSONAS, personaSchema } from '../logins/testLogins'
import { FakeBilling } from '../standIns/FakeBilling'

const LOGIN_FLAG = 'testLogin'

const phone = createPhoneServices({
  serverUrl: process.env.SERVER_URL || 'http://localhost:3000',
  passkeyDomain: process.env.PASSKEY_DOMAIN ?? '',
})
const services = { ...phone, billing: new FakeBilling(phone.flags) }

// A test login must come before the app starts, so the menu notes it and reloads.
for (const [persona, { name, about }] of Object.entries(PERSONAS)) {
  DevSettings.addMenuItem(`Log in as ${name} (${about})`, async () => {
    await services.flags.set(LOGIN_FLAG, persona)
    DevSettings.reload()
  })
}

async function logInAsNoted() {
  const persona = personaSchema.safeParse(await services.flags.get(LOGIN_FLAG))
  if (!persona.success) return
  await services.flags.remove(LOGIN_FLAG)
  await logInAs(services, persona.data)
}

function Root() {
  const [ready, setReady] = useState(false)
  useEffect(() => void logInAsNoted().finally(() => setReady(true)), [])
  return ready && <App services={services} />
}

AppRegistry.registerComponent(app.name, () => Root)
