import { databaseConfigSchema, readConfig } from './app/config'
import { readCommand, runCommand } from './app/operatorCommands'
import { runProgram } from './app/runProgram'
import { connectPostgres } from './services/postgres'

await runProgram(async () => {
  const command = readCommand(process.argv.slice(2))
  const { DATABASE_URL } = readConfig(databaseConfigSchema, process.env)
  const postgres = await connectPostgres(DATABASE_URL)
  const done = await runCommand(postgres.stores, command)
  console.log(JSON.stringify({ time: Date.now(), outcome: 'success', ...done }))
  await postgres.close()
})
