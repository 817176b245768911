import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import readBuildSettings from '../../src/mobile/build.config.cjs'
import { unshippable } from './bundles'
import { androidProblems, iosProblems } from './nativeProjects'
import { mobile, read, repository } from './project'

const problemsIn = (files) => [...androidProblems(files), ...iosProblems(files)]
const exists = (path) => existsSync(join(mobile, path))

describe('the native projects', () => {
  it('have what they need', () => {
    expect(problemsIn({ read, exists })).toEqual([])
  })

  it.each([
    'RECORD_AUDIO',
    'NSSpeechRecognitionUsageDescription',
    'Lucide.ttf',
    '#0F121C',
  ])('fail without %s', (text) => {
    const without = (path) => read(path).replaceAll(text, '')
    expect(problemsIn({ read: without, exists })).toEqual([
      expect.stringContaining(text),
    ])
  })

  it.each(['Figtree-Bold.ttf', 'gradle-plugin', 'hermesc', 'Info.plist'])(
    'fail when %s is missing',
    (name) => {
      const remains = (path) => !path.endsWith(name) && exists(path)
      expect(problemsIn({ read, exists: remains })).toContainEqual(
        expect.stringContaining(`${name} is missing`)
      )
    }
  )
})

it('refuses a bundle that holds dev or test code', () => {
  const refused = [
    'dev/standIns/FakeBilling.ts',
    'test/fakes/FakeSpeech.ts',
    'src/core/src/text/clean.test.ts',
  ]
  const allowed = ['src/mobile/index.js', 'node_modules/x/dev/test/y.js']
  expect(
    unshippable([...refused, ...allowed].map((path) => join(repository, path)))
  ).toEqual(refused)
})

describe('build settings', () => {
  const release = (env) => readBuildSettings(env, { release: true })

  it.each([undefined, '', 'http://a.example', 'a.example', 'https://a b'])(
    'refuse a release for the server %s',
    (SERVER_URL) => {
      expect(() => release({ SERVER_URL })).toThrow('HTTPS')
    }
  )

  it('refuse an address where a domain belongs', () => {
    const url = 'https://a.example'
    expect(() => release({ SERVER_URL: url, PASSKEY_DOMAIN: url })).toThrow(
      'bare domain'
    )
  })

  it('drop a trailing slash', () => {
    expect(release({ SERVER_URL: ' https://a.example/api/ ' })).toEqual({
      SERVER_URL: 'https://a.example/api',
      PASSKEY_DOMAIN: '',
    })
  })
})
