import axe from 'axe-core'
import { takeTour, TOUR_NAMES } from '../screens/tours'
import { expect, test } from '../support/fixtures'

async function violations(theme) {
  // Only colours differ in the dark, so only they are checked a second time.
  const { violations } = await window.axe.run(
    theme === 'dark' ? { runOnly: ['color-contrast'] } : {}
  )
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`
    )
  )
}

for (const name of TOUR_NAMES) {
  test(`axe finds nothing wrong on the ${name} screens, light or dark`, async ({
    phone,
    page,
  }) => {
    await page.addInitScript(axe.source)
    await takeTour(name, phone, async (state, theme) => {
      expect
        .soft(await page.evaluate(violations, theme), `${state}, ${theme}`)
        .toEqual([])
    })
  })
}
