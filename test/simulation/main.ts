// npm run simulate:sync -- SEEDS [FIRST_SEED] [--postgres]
import { parseArgs } from 'node:util'
import { openTestStorage } from '../server/support/storage'
import { createSimulator } from './simulate'

const { values, positionals } = parseArgs({
  options: { postgres: { type: 'boolean' } },
  allowPositionals: true,
})
const [seeds = 100, first = 1] = positionals.map(Number)
if (![seeds, first].every((number) => Number.isInteger(number) && number > 0)) {
  console.error(
    'Usage: npm run simulate:sync -- SEEDS [FIRST_SEED] [--postgres]'
  )
  process.exit(2)
}

const storage = await openTestStorage(values.postgres ? 'PostgreSQL' : 'memory')
const { simulate, tally } = createSimulator(storage)
let failed = 0
try {
  for (let seed = first; seed < first + seeds; seed++) {
    const problems = await simulate(seed)
    if (seed % 100 === 0) console.log(`Reached seed ${seed}`)
    if (problems.length === 0) continue
    failed += 1
    console.error(`Seed ${seed}:\n  ${problems.slice(0, 5).join('\n  ')}`)
  }
} finally {
  await storage.close()
}
console.table(tally)
console.log(`${seeds - failed} of ${seeds} seeds passed`)
process.exitCode = failed > 0 ? 1 : 0
