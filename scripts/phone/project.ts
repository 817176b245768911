import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'

export const repository = resolve(import.meta.dirname, '../..')
export const mobile = join(repository, 'src/mobile')
export const output = join(repository, '.cache/phone')

export const PLATFORMS = ['android', 'ios'] as const
export type Platform = (typeof PLATFORMS)[number]

export const installed = (path: string) =>
  join(repository, 'node_modules', path)

/** Takes a path from `src/mobile`. */
export const read = (path: string) =>
  readFileSync(resolve(mobile, path), 'utf8')

export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]!)

/** Gives what the program printed, or throws it if the program failed. */
export function run(program: string, args: string[], cwd = mobile) {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: { ...process.env, SERVER_URL: 'https://api.example.com' },
  })
  if (error) throw error
  if (status !== 0) throw new Error(stdout + stderr)
  return { stdout, stderr }
}

export const runScript = (script: string, args: string[], cwd?: string) =>
  run(process.execPath, [installed(script), ...args], cwd)
