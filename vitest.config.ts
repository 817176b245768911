import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@/': `${import.meta.dirname}/src/mobile/src/` } },
  test: {
    include: ['{src,dev,test,scripts}/**/*.test.ts'],
    env: { TZ: 'Europe/London' },
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
