import { expect } from '@playwright/test'

export const entryList = (page) =>
  page.locator('[data-testid=entry-list]:visible:not([aria-hidden=true] *)')

// Recycled rows keep their old place in the page, so only the layout tells the order.
function linesFromTop(rows) {
  return rows
    .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
    .map((row) => /\w.*/.exec(row.innerText)?.[0])
}

/** The headings and titles drawn in Notes or Journal, from the top. */
export const expectListed = (page) =>
  expect.poll(() =>
    entryList(page).locator('h2, button').evaluateAll(linesFromTop)
  )
