import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import {
  captures,
  installed,
  output,
  PLATFORMS,
  read,
  repository,
  runScript,
} from './project'

const CLI = 'react-native/cli.js'
const IOS_ONLY = '@react-native-voice/voice'
const MODULE =
  'android/app/src/main/java/com/voicedodiary/capture/VoiceCaptureModule.kt'

export const warningsIn = (printed: { stdout: string; stderr: string }) =>
  `${printed.stdout}\n${printed.stderr}`
    .split('\n')
    .filter((line) => /\bwarn(ing)?\b/i.test(line))

export const patchProblems = () =>
  warningsIn(
    runScript('patch-package/index.js', ['--error-on-fail'], repository)
  )

interface Linked {
  platforms: { ios: object | null; android: { sourceDir: string } | null }
}

export function linkingProblems(): string[] {
  const linked: Record<string, Linked> = JSON.parse(
    runScript(CLI, ['config']).stdout
  ).dependencies
  const native = Object.keys(
    JSON.parse(read('package.json')).dependencies
  ).filter(
    (name) =>
      name !== 'react-native' &&
      readdirSync(installed(name)).some((file) => file.endsWith('.podspec'))
  )

  return native.flatMap((name) => {
    const platforms = linked[name]?.platforms
    const problems = PLATFORMS.flatMap((platform) => {
      const wanted = platform === 'ios' || name !== IOS_ONLY
      if (wanted === Boolean(platforms?.[platform])) return []
      return `${name} must ${wanted ? 'be' : 'not be'} linked on ${platform}`
    })
    const gradle = `${platforms?.android?.sourceDir}/build.gradle`
    if (existsSync(gradle) && read(gradle).includes('jcenter()'))
      problems.push(`${name} uses jcenter(), which Gradle 9 lacks`)
    return problems
  })
}

/** Generates the native interfaces, and holds our Kotlin module against its own. */
export function codegenProblems(): string[] {
  const folder = join(output, 'codegen')
  const printed = runScript(CLI, [
    'codegen',
    '--platform=all',
    `--outputPath=${folder}`,
  ])
  const generated = readdirSync(folder, {
    recursive: true,
    encoding: 'utf8',
  }).find((file) => file.endsWith('NativeVoiceCaptureSpec.java'))
  if (!generated) return ['No interface was generated for VoiceCaptureModule']

  const unmatched = captures(
    read(join(folder, generated)),
    /abstract void (.*);/g
  )
    .map((java) =>
      java.replace(/(\w+) (\w+)/g, '$2: $1').replaceAll('double', 'Double')
    )
    .filter((kotlin) => !read(MODULE).includes(`override fun ${kotlin}`))
  return [
    ...warningsIn(printed),
    ...unmatched.map((method) => `VoiceCaptureModule lacks ${method}`),
  ]
}
