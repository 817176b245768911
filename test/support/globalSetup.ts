import { startStack } from './stack'

export default async function globalSetup() {
  const { stop, ...addresses } = await startStack()
  // Playwright's workers inherit the environment.
  process.env.TEST_STACK = JSON.stringify(addresses)
  return stop
}
