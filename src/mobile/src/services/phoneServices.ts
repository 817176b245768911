import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import * as KeepAwake from '@sayem314/react-native-keep-awake'
import { AppState, Dimensions, Platform } from 'react-native'
import BackgroundActions from 'react-native-background-actions'
import BootSplash from 'react-native-bootsplash'
import RNFS from 'react-native-fs'
import HapticFeedback from 'react-native-haptic-feedback'
import * as Keychain from 'react-native-keychain'
import * as Localize from 'react-native-localize'
import * as NitroSound from 'react-native-nitro-sound'
import * as NotifyKit from 'react-native-notify-kit'
import { Passkey } from 'react-native-passkey'
import SystemPermissions from 'react-native-permissions'
import ShareSheet from 'react-native-share'
import SQLite from 'react-native-sqlite-storage'
import strings from '@/i18n/locales/en/phone.json'
import type { Services } from '@/ports'
import TimeZoneCache from '../../specs/NativeTimeZoneCache'
import { createAacRecorder } from './audio/aacRecorder'
import { createListening } from './audio/listening'
import { createPlayer } from './audio/player'
import { createHaptics, createKeepAwake } from './device/feedback'
import { createForeground } from './device/foreground'
import { createNotifier } from './device/notifier'
import { createPasskeys } from './device/passkeys'
import { createPermissions } from './device/permissions'
import { createLocale, createTextScale } from './device/preferences'
import { createShare } from './device/share'
import { createLog } from './log'
import { createBackground } from './network/background'
import { createOnline } from './network/online'
import { createTransfer } from './network/transfer'
import { createFiles } from './storage/files'
import { createFlags, createSecrets } from './storage/keyValues'
import { createSqlDriver } from './storage/sql'

interface BuildSettings {
  serverUrl: string
  /** Empty until a domain vouches for the app. */
  passkeyDomain: string
}

/** Hands each native library to its adapter. */
export function createPhoneServices(settings: BuildSettings): Services {
  const os = Platform.OS
  const log = createLog(console)
  const files = createFiles(RNFS)
  const flags = createFlags(createAsyncStorage('flags'))
  const { foreground, whilePrompting } = createForeground(AppState)
  const locale = createLocale(Localize, TimeZoneCache, foreground)
  const { permissions, notificationAccess } = createPermissions(
    SystemPermissions,
    { os, flags, whilePrompting }
  )

  return {
    ...createListening(
      createAacRecorder(NitroSound, os, files),
      files,
      locale.tag
    ),
    player: createPlayer(NitroSound.Sound, files),
    sql: createSqlDriver(SQLite),
    files,
    secrets: createSecrets(Keychain),
    flags,
    permissions,
    haptics: createHaptics(HapticFeedback),
    keepAwake: createKeepAwake(KeepAwake),
    notifier: createNotifier(NotifyKit, {
      os,
      access: notificationAccess,
      channelName: strings.notificationChannel,
      log,
    }),
    billing: null,
    passkeys: createPasskeys(Passkey, settings.passkeyDomain),
    share: createShare(ShareSheet, files),
    server: { url: settings.serverUrl, fetch: (url, init) => fetch(url, init) },
    transfer: createTransfer(XMLHttpRequest, RNFS, files),
    background: createBackground(BackgroundActions, log),
    online: createOnline(NetInfo, foreground),
    foreground,
    textScale: createTextScale(Dimensions),
    locale,
    log,
    hideSplash: () => void BootSplash.hide(),
  }
}
