import { mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:net'
import { once } from 'node:events'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { build, mergeConfig, preview } from 'vite'
import { previewConfig } from '../../dev/preview/viteConfig'
import { createThrowawayDatabase } from '../../dev/server/postgresServer'
import { startDevServer } from '../../dev/server/startDevServer'

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')
  return port
}

/** A production build of the preview, on the real server and a throw-away database. */
export async function startStack() {
  const port = await freePort()
  const database = await createThrowawayDatabase()
  const folder = await mkdtemp(join(tmpdir(), 'voice-do-diary-'))
  const url = `http://localhost:${port}`
  const storage = {
    databaseUrl: database.url,
    mediaFolder: join(folder, 'media'),
  }
  const server = await startDevServer({ storage, previewUrl: url })
  const config = mergeConfig(
    previewConfig({ serverUrl: server.url, port, production: true }),
    {
      build: { outDir: join(folder, 'site'), emptyOutDir: true },
    }
  )
  let site
  async function stop() {
    await site?.close()
    await server.close()
    await database.drop()
    await rm(folder, { recursive: true })
  }
  try {
    await build(config)
    site = await preview(config)
  } catch (error) {
    await stop()
    throw error
  }
  return { url, serverUrl: server.url, ...storage, stop }
}
