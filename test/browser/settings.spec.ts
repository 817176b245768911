import { openSetting } from '../support/account'
import { expect, test } from '../support/fixtures'

// A row, then the two ends of its range, each with the nearest common choice.
const RANGES = [
  [/^Work/, 'min', [15, 5], [90, 90]],
  [/^Short break/, 'min', [3, 1], [30, 30]],
  [/^Long break \d/, 'min', [10, 5], [60, 60]],
  [/^Long break after/, 'sessions', [2, 2], [6, 8]],
]

test('settings stop at the ends of their ranges, save themselves and survive a restart', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await openSetting(phone, 'Default entry type Auto')
  await page.getByRole('dialog').getByRole('radio', { name: 'Dream' }).click()
  const lengths = phone.button(/^(Work|Short break|Long break)/)
  await expect(lengths).toContainText([
    '25 min',
    '5 min',
    '15 min',
    '4 sessions',
  ])

  for (const [row, unit, low, high] of RANGES) {
    await phone.button(row).press('Enter')
    for (const [step, [choice, end]] of Object.entries({
      Less: low,
      More: high,
    })) {
      await phone.radio(`${choice} ${unit}`).click()
      for (let left = Math.abs(end - choice); left > 0; left--)
        await phone.button(step).press('Enter')
      await expect(
        page.getByRole('dialog').getByText(`${end} ${unit}`, { exact: true })
      ).toBeVisible()
      await expect(phone.button(step)).toBeDisabled()
    }
    await phone.button('Done').click()
  }

  const longest = ['90 min', '30 min', '60 min', '8 sessions']
  await expect(lengths).toContainText(longest)
  await phone.restart()
  await expect(phone.radio('Dream')).toBeChecked()
  await phone.button('Settings').click()
  await expect(lengths).toContainText(longest)
})
