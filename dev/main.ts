import { createServer } from 'vite'
import { previewConfig } from './preview/viteConfig'
import { ensureDatabase, SetupProblem } from './server/postgresServer'
import { startDevServer } from './server/startDevServer'
import type { StorageChoice } from './server/storage'

async function chooseStorage(): Promise<StorageChoice> {
  if (process.argv.includes('--in-memory')) return 'in-memory'
  const name = process.env.DEV_DATABASE ?? 'voice_do_diary_dev'
  const databaseUrl = await ensureDatabase(name).catch((problem: Error) => {
    throw new SetupProblem(
      `${problem.message}\nOr try the app without a database: npm run dev -- --in-memory`
    )
  })
  return { databaseUrl, mediaFolder: `.data/${name}` }
}

// Everything runs in this one process, so Ctrl-C leaves nothing behind.
try {
  const storage = await chooseStorage()
  const port = Number(process.env.DEV_PREVIEW_PORT ?? 5173)
  const previewUrl = `http://localhost:${port}`
  const server = await startDevServer({
    storage,
    previewUrl,
    port: Number(process.env.DEV_SERVER_PORT ?? 3000),
  })
  const preview = await createServer(
    previewConfig({ serverUrl: server.url, port })
  )
  await preview.listen()
  console.log(`\nVoice Do Diary is at ${previewUrl}`)
  console.log(`Its server is at ${server.url}. Ctrl-C stops everything.\n`)
} catch (error) {
  const portTaken =
    error instanceof Error && error.message.includes('already in use')
  if (!(error instanceof SetupProblem) && !portTaken) throw error
  console.error(`\n${error.message}`)
  if (portTaken)
    console.error(
      'Stop what is using it, or set DEV_SERVER_PORT or DEV_PREVIEW_PORT.'
    )
  process.exit(1)
}
