import { join, relative } from 'node:path'
import {
  installed,
  output,
  type Platform,
  read,
  repository,
  run,
  runScript,
} from './project'
import { warningsIn } from './tooling'

/** The scripts that Gradle's and Xcode's own build steps call. */
const BUNDLERS = {
  android: 'react-native/cli.js',
  ios: 'react-native/scripts/bundle.js',
}

const hermesc = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}` as string]

export const hermesRunsHere = hermesc !== undefined

const bundleOf = (platform: Platform) => join(output, `${platform}.js`)

/** Those of a bundle's source files that a release must not hold. */
export const unshippable = (sources: string[]) =>
  sources
    .map((source) => relative(repository, source).replaceAll('\\', '/'))
    .filter((path) =>
      /^(dev|test|bench|scripts|src\/backend)\/|^src\/.*\.test\./.test(path)
    )

export function bundleProblems(platform: Platform): string[] {
  const bundle = bundleOf(platform)
  const printed = runScript(BUNDLERS[platform], [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${join(output, platform)}`,
  ])
  return [
    ...warningsIn(printed),
    ...unshippable(JSON.parse(read(`${bundle}.map`)).sources).map(
      (path) => `The release holds ${path}`
    ),
  ]
}

export function hermesProblems(platform: Platform): string[] {
  const bundle = bundleOf(platform)
  return warningsIn(
    run(installed(`hermes-compiler/hermesc/${hermesc}`), [
      ...['-w', '-O', '-emit-binary'],
      ...['-out', `${bundle}.hbc`, bundle],
    ])
  )
}
