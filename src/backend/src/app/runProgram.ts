import { existsSync } from 'node:fs'

/** Runs an entry point with `.env` loaded, and says in a line why it failed. */
export async function runProgram(program: () => Promise<void>): Promise<void> {
  try {
    if (existsSync('.env')) process.loadEnvFile()
    await program()
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException
    console.error(message || code)
    process.exit(1)
  }
}
