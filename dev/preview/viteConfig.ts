import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import { resolve } from 'node:path'
import type { InlineConfig, Plugin } from 'vite'

const repository = resolve(import.meta.dirname, '../..')
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
]

/** Reanimated needs its Babel plugin on our source and on gesture-handler. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(src\/mobile\/src|react-native-gesture-handler)\/.*\.[jt]sx?$/,
      code: /worklet|reanimated|gesture-handler/i,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      })
      return { code: result?.code ?? source, map: result?.map }
    },
  },
})

interface Options {
  serverUrl: string
  port: number
  production?: boolean
}

export function previewConfig({
  serverUrl,
  port,
  production,
}: Options): InlineConfig {
  const rolldownOptions = { checks: { bundlerTimings: false } }
  const listening = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: serverUrl,
        rewrite: (path: string) => path.slice('/api'.length),
      },
    },
  }
  return {
    configFile: false,
    root: import.meta.dirname,
    cacheDir: resolve(repository, '.cache/vite'),
    logLevel: 'warn',
    plugins: [worklets(), react()],
    define: {
      __DEV__: !production,
      global: 'globalThis',
    },
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^@\//, replacement: `${repository}/src/mobile/src/` },
      ],
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions }, plugins: [worklets()] },
    },
    worker: { format: 'es', rolldownOptions },
    build: {
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
      rolldownOptions,
    },
    server: listening,
    preview: listening,
  }
}
