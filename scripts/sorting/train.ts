// npm run sort:train -- FOLDER, where FOLDER holds kinds.jsonl
import { writeFileSync } from 'node:fs'
import { fitWeights } from './fitWeights'
import { ownTexts, publicTexts } from './trainingTexts'

const WEIGHTS_FILE = new URL(
  '../../src/backend/src/features/sort/weights.json',
  import.meta.url
)

const folder = process.argv[2]
if (!folder) {
  console.error('Name a folder that holds kinds.jsonl. See docs/sorting.md.')
  process.exit(1)
}

const weights = fitWeights(publicTexts(folder), ownTexts())
const lines = [...weights].map(([name, row]) => {
  const rounded = row.map((weight) => Math.round(weight * 100) / 100)
  return `  [${JSON.stringify(name)}, [${rounded.join(', ')}]]`
})
writeFileSync(WEIGHTS_FILE, `[\n${lines.join(',\n')}\n]\n`)
console.log(`Wrote the weights of ${weights.size} features.`)
