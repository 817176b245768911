// npm run screenshots [-- TOUR… --size NAME]
import { chromium } from '@playwright/test'
import { parseArgs } from 'node:util'
import { launchOptions, PHONE } from '../support/chromium'
import { phoneOn } from '../support/phone'
import { startStack } from '../support/stack'
import { takeTour, TOUR_NAMES } from './tours'

const SMALL = { width: 320, height: 568 }
const SIZES = {
  regular: { viewport: PHONE.viewport, textScale: 1 },
  small: { viewport: SMALL, textScale: 1 },
  'small-large-text': { viewport: SMALL, textScale: 1.35 },
  'largest-text': { viewport: PHONE.viewport, textScale: 2 },
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', multiple: true, default: Object.keys(SIZES) },
  },
})

const stack = await startStack()
const browser = await chromium.launch(launchOptions())
try {
  for (const size of values.size) {
    for (const name of positionals.length > 0 ? positionals : TOUR_NAMES) {
      const { viewport, textScale } = SIZES[size]
      const page = await browser.newPage({
        ...PHONE,
        viewport,
        baseURL: stack.url,
      })
      page.on('pageerror', console.error)
      await page.addInitScript(
        (state) =>
          location.host &&
          (localStorage.switches ??= JSON.stringify({ state })),
        { textScale }
      )
      await takeTour(name, phoneOn(page), (state, theme) =>
        page.screenshot({
          path: `screenshots/${size}/${theme}/${name}-${state}.png`,
        })
      )
      await page.close()
    }
    console.log(`screenshots/${size}`)
  }
} finally {
  await browser.close()
  await stack.stop()
}
