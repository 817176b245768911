// node build.js [FOLDER]
import { build } from 'esbuild'
import { readFileSync } from 'node:fs'

const { dependencies } = JSON.parse(
  readFileSync(new URL('package.json', import.meta.url), 'utf8')
)

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/operator.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Core is TypeScript source, so it is bundled; the rest load from node_modules.
  external: Object.keys(dependencies).filter(
    (name) => name !== '@voice-do-diary/core'
  ),
})
