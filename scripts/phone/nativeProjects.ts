import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { NOTIFICATION_ICON } from '../../src/mobile/src/services/device/notifier'
import { darkColors, lightColors } from '../../src/mobile/src/theme/colors'
import { fonts } from '../../src/mobile/src/theme/typography'
import { captures, mobile, read } from './project'

const onDisk = {
  read,
  exists: (path: string) => existsSync(join(mobile, path)),
}

const FONT_FILES = Object.values(fonts).map((name) => `${name}.ttf`)
const CAPTURE_LINK = 'voicedodiary://capture'
const ANDROID_PERMISSIONS = [
  'INTERNET',
  'RECORD_AUDIO',
  'VIBRATE',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'WAKE_LOCK',
]

function inspect(files: typeof onDisk) {
  return {
    appName: `"${JSON.parse(files.read('app.json')).name}"`,
    lacking: (file: string, texts: string[]) =>
      texts
        .filter((text) => !files.read(file).includes(text))
        .map((text) => `${file} lacks ${text}`),
    missing: (folder: string, paths: string[]) =>
      paths
        .map((path) => join(folder, path))
        .filter((path) => !files.exists(path))
        .map((path) => `${path} is missing`),
  }
}

export function androidProblems(files = onDisk): string[] {
  const { appName, lacking, missing } = inspect(files)
  const main = 'android/app/src/main'
  const pathsIn = (gradle: string) =>
    captures(files.read(gradle), /(?:file|includeBuild)\(["'](.+?)["']\)/g)

  return [
    ...missing('android', pathsIn('android/settings.gradle')),
    ...missing('android/app', pathsIn('android/app/build.gradle')),
    ...missing(
      `${main}/jni`,
      captures(files.read(`${main}/jni/CMakeLists.txt`), /(\S+\.cpp)/g)
    ),
    ...missing('assets/fonts', FONT_FILES),
    ...missing(`${main}/res`, [
      `drawable/${NOTIFICATION_ICON}.xml`,
      'drawable/splash_logo.xml',
      'mipmap-anydpi-v26/ic_launcher.xml',
    ]),
    ...lacking('android/app/build.gradle', ['assets.srcDir "../../assets"']),
    ...lacking(`${main}/AndroidManifest.xml`, [
      ...ANDROID_PERMISSIONS.map((name) => `"android.permission.${name}" />`),
      'android.speech.RecognitionService',
      'android:foregroundServiceType="dataSync"',
      'android:scheme="voicedodiary"',
      'android:allowBackup="false"',
    ]),
    ...lacking(`${main}/res/xml/shortcuts.xml`, [CAPTURE_LINK]),
    ...lacking(`${main}/res/values/colors.xml`, [
      `"canvas">${lightColors.canvas}`,
    ]),
    ...lacking(`${main}/res/values-night/colors.xml`, [
      `"canvas">${darkColors.canvas}`,
    ]),
    ...lacking(`${main}/java/com/voicedodiary/MainActivity.kt`, [appName]),
  ]
}

const componentsOf = (color: string) =>
  ['red', 'green', 'blue'].map(
    (name, index) =>
      `"${name}": "0x${color.slice(1 + 2 * index, 3 + 2 * index)}"`
  )

export function iosProblems(files = onDisk): string[] {
  const { appName, lacking, missing } = inspect(files)
  const project = 'ios/VoiceDoDiary.xcodeproj/project.pbxproj'
  const app = 'ios/VoiceDoDiary'
  const ownFiles = captures(
    files.read(project),
    /path = "?((?:VoiceDoDiary|\.\.)\/[^";]+)/g
  )

  return [
    ...missing('ios', ownFiles),
    ...missing(`${app}/Images.xcassets`, [
      'AppIcon.appiconset/icon.png',
      'Logo.imageset/logo.svg',
    ]),
    ...lacking(project, [
      'SceneDelegate.swift in Sources */,',
      'TimeZoneCache.cpp in Sources */,',
      ...[...FONT_FILES, 'PrivacyInfo.xcprivacy'].map(
        (file) => `${file} in Resources */,`
      ),
    ]),
    ...lacking(`${app}/Info.plist`, [
      ...FONT_FILES,
      'Lucide.ttf',
      'NSMicrophoneUsageDescription',
      'NSSpeechRecognitionUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'UISceneDelegateClassName',
      '<string>voicedodiary</string>',
      CAPTURE_LINK,
    ]),
    ...lacking('ios/Podfile', [
      "'Microphone'",
      "'Notifications'",
      "'SpeechRecognition'",
    ]),
    ...lacking(
      `${app}/Images.xcassets/Canvas.colorset/Contents.json`,
      [lightColors.canvas, darkColors.canvas].flatMap(componentsOf)
    ),
    ...lacking(`${app}/AppDelegate.swift`, [appName]),
  ]
}
