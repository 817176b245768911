import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { createInterface } from 'node:readline'
import { promisify } from 'node:util'
import { startMailbox } from '../../../dev/server/mailbox'
import { openTestStorage } from './storage'
import { testServer } from './testServer'

const repository = resolve(import.meta.dirname, '../../..')
const runNode = (args, options) =>
  promisify(execFile)(process.execPath, args, options)

/** Starts a Node program, and waits for it to say where it listens. */
export async function startListener(args, options) {
  const child = spawn(process.execPath, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(child, 'exit')
  const url = await new Promise((found, failed) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at ([\w:/.]+)/.exec(line)
      if (address) found(address[1])
    })
    exited.then(() => failed(new Error('The server did not start')))
  })
  return {
    url,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      return (await exited)[0]
    },
  }
}

/** Like the test server's `call`, over a socket. */
export const httpClient = (url, token) => async (method, path, payload) => {
  const isAudio = payload instanceof Uint8Array
  const response = await fetch(url + path, {
    method,
    body: isAudio ? payload : JSON.stringify(payload),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && {
        'content-type': isAudio ? 'audio/aac' : 'application/json',
      }),
    },
  })
  const isJson = response.headers.get('content-type')?.includes('json')
  const body = await (isJson ? response.json() : response.arrayBuffer())
  return { status: response.status, body }
}

/** The release build, with throw-away storage to run it on. */
export async function buildProduction() {
  // Outside the repository, where no node_modules can make up for a gap in it.
  const folder = await mkdtemp(join(tmpdir(), 'voice-do-diary-server-'))
  await runNode([join(repository, 'src/backend/build.js'), folder])
  const storage = await openTestStorage('PostgreSQL')
  const mailbox = await startMailbox()
  const running = []
  const optionsWith = (settings) => ({
    cwd: folder,
    env: {
      DATABASE_URL: storage.databaseUrl,
      MEDIA_FOLDER: storage.mediaFolder,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'hello@localhost',
      SECRET_KEY: 'k'.repeat(32),
      PORT: '0',
      ...settings,
    },
  })
  return {
    folder,
    storage,
    mails: mailbox.mails,
    signUp: testServer(storage, { now: Date.now }).signUp,
    run: (args, settings) => runNode(args, optionsWith(settings)),
    async start(settings) {
      const server = await startListener(['main.js'], optionsWith(settings))
      running.push(server)
      return server
    },
    async remove() {
      await Promise.all(running.map((server) => server.stop('SIGKILL')))
      await Promise.all([storage.close(), mailbox.close()])
      await rm(folder, { recursive: true })
    },
  }
}
