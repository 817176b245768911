import { test as base, expect } from '@playwright/test'
import { PHONE } from './chromium'
import { phoneOn } from './phone'

// The browser itself reports refused requests, which some tests ask for.
const isOurs = (message) =>
  ['error', 'warning'].includes(message.type()) &&
  !message.text().startsWith('Failed to load resource')

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  stack: ({}, provide) => provide(JSON.parse(process.env.TEST_STACK)),
  baseURL: ({ stack }, provide) => provide(stack.url),
  /** Every test fails on a console error, unless it takes that out of this list. */
  // eslint-disable-next-line no-empty-pattern
  async complaints({}, provide) {
    const complaints = []
    await provide(complaints)
    expect(complaints).toEqual([])
  },
  watch: ({ complaints }, provide) =>
    provide((page) => {
      page.on('pageerror', (error) => complaints.push(error.stack))
      page.on(
        'console',
        (message) => isOurs(message) && complaints.push(message.text())
      )
      return phoneOn(page)
    }),
  phone: ({ page, watch }, provide) => provide(watch(page)),
  /** Another browser profile, with storage of its own. */
  async otherPhone({ browser, baseURL, watch }, provide) {
    const context = await browser.newContext({ ...PHONE, baseURL })
    await provide(watch(await context.newPage()))
    await context.close()
  },
})

export { expect }
