// node build.js [FOLDER]
import { build } from 'esbuild'
import { writeFile } from 'node:fs/promises'
import { join, resolve } from 'node:path'

const outdir = resolve(import.meta.dirname, process.argv[2] ?? 'dist')

// The libraries are bundled too, so that the folder runs wherever it is copied.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/operator.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Those written as CommonJS require Node's own modules.
  banner: {
    js: "const require = (await import('node:module')).createRequire(import.meta.url);",
  },
})
await writeFile(join(outdir, 'package.json'), '{ "type": "module" }\n')
