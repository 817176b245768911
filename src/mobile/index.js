import 'react-native-get-random-values'
import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { name } from './app.json'
import { App } from './src/app/App'
import { createPhoneServices } from './src/services/phoneServices'

// Babel writes in both settings, which build.config.cjs has checked.
const services = createPhoneServices({
  serverUrl: process.env.SERVER_URL,
  passkeyDomain: process.env.PASSKEY_DOMAIN,
})

const Root = () => createElement(App, { services })

AppRegistry.registerComponent(name, () => Root)
