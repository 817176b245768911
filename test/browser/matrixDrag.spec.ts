import { expect, test } from '../support/fixtures'
import { centreOf, mouse, POINTERS, touch } from '../support/pointers'
import {
  addTasks,
  carry,
  gripOf,
  numbered,
  quadrant,
  runSql,
  takeHaptics,
  taskIn,
} from '../support/tasks'

const TITLE = 'Call the plumber'
const liftedCard = (page) => page.getByTestId('lifted-card')
const lightOf = (page, name) => quadrant(page, name).getByTestId('drop-light')
const scrollOf = (area) =>
  area.evaluate((root) =>
    Math.max(
      ...Array.from(root.querySelectorAll('*'), (view) => view.scrollTop)
    )
  )

async function openMatrix(phone, tasks) {
  await phone.logIn()
  await addTasks(phone, tasks)
  await phone.openTab('Matrix')
  await phone.checkbox(tasks[0].title).waitFor()
}

for (const [name, pointerOn] of Object.entries(POINTERS)) {
  test(`Acceptance 8: dragging a Drop task to Do by ${name} turns both toggles on`, async ({
    phone,
    page,
  }) => {
    await openMatrix(phone, [{ title: TITLE }])
    const pointer = await pointerOn(page)
    const handle =
      name === 'mouse'
        ? taskIn(quadrant(page, 'Drop'), TITLE)
        : gripOf(phone, TITLE)
    await carry(pointer, handle, quadrant(page, 'Schedule'))
    await expect(lightOf(page, 'Schedule')).toHaveCSS('opacity', '1')
    expect((await takeHaptics(page))[0]).toBe('medium')
    await pointer.move(await centreOf(quadrant(page, 'Do')))
    await expect(lightOf(page, 'Do')).toHaveCSS('opacity', '1')
    await expect(lightOf(page, 'Schedule')).toHaveCSS('opacity', '0')
    await pointer.up()

    await expect(phone.toast).toContainText('Moved to Do')
    await expect(phone.button('Do, 1 task')).toBeVisible()
    await expect(phone.button('Drop, 0 tasks')).toBeVisible()
    const { y, height } = await quadrant(page, 'Delegate').boundingBox()
    expect((await phone.toast.boundingBox()).y).toBeGreaterThan(y + height)

    await taskIn(quadrant(page, 'Do'), TITLE).click()
    await expect(page.getByRole('switch', { name: 'Urgent' })).toBeChecked()
    await expect(page.getByRole('switch', { name: 'Important' })).toBeChecked()
  })
}

test.describe('in a window wider than the app', () => {
  test.use({ viewport: { width: 1280, height: 900 } })

  test('a drop outside, a drop at home and a lost touch move nothing, and Undo takes a move back', async ({
    phone,
    page,
  }) => {
    await openMatrix(phone, [{ title: TITLE }])
    const [cursor, finger] = [mouse(page), await touch(page)]
    const grip = gripOf(phone, TITLE)
    const stillNew = quadrant(page, 'Drop').getByRole('button', {
      name: `${TITLE}, new`,
    })
    for (const [pointer, handle, place, letGo] of [
      [cursor, grip, phone.heading('Matrix'), cursor.up],
      [cursor, phone.checkbox(TITLE), quadrant(page, 'Drop'), cursor.up],
      [finger, grip, phone.mic, finger.up],
      [finger, grip, quadrant(page, 'Do'), finger.cancel],
    ]) {
      await carry(pointer, handle, place)
      await expect(liftedCard(page)).toBeVisible()
      await letGo()
      await expect(liftedCard(page)).toBeHidden()
      await expect(stillNew).toBeVisible()
      await expect(phone.toast).toBeEmpty()
    }

    await carry(cursor, grip, quadrant(page, 'Delegate'))
    await cursor.up()
    await expect(taskIn(quadrant(page, 'Delegate'), TITLE)).toBeVisible()
    await phone.button('Undo').click()
    await expect(stillNew).toBeVisible()
  })
})

test('flicking 30 tasks, stopping them and scrolling on moves nothing, and the quadrant keeps its place', async ({
  phone,
  page,
}) => {
  await openMatrix(phone, [...numbered(30), { title: TITLE, important: true }])
  const finger = await touch(page)
  const drop = quadrant(page, 'Drop')
  const { x, y } = await centreOf(drop)
  await finger.down({ x, y: y + 120 })
  await finger.move({ x, y: y - 60 }, 4)
  await finger.up()

  // Long enough for a long press, and ending over another quadrant.
  await finger.down({ x, y })
  await page.waitForTimeout(600)
  const stopped = await scrollOf(drop)
  expect(stopped).toBeGreaterThan(100)
  await finger.move({ x, y: y + 70 })
  await finger.move({ x: x - 150, y: y + 70 })
  await page.waitForTimeout(200)
  await finger.up()
  const place = await scrollOf(drop)
  expect(place).toBeLessThan(stopped)
  expect(await takeHaptics(page)).toEqual([])
  await expect(phone.button('Drop, 30 tasks')).toBeVisible()
  expect(await scrollOf(quadrant(page, 'Schedule'))).toBe(0)

  await taskIn(page, TITLE).click()
  await page.getByRole('switch', { name: 'Important' }).click()
  await phone.button('Back').click()
  await phone.openTab('Tasks')
  await phone.openTab('Matrix')
  await expect(phone.button('Drop, 31 tasks')).toBeVisible()
  expect(await scrollOf(drop)).toBe(place)

  await page.mouse.move(x, y)
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(taskIn(drop, TITLE)).toBeInViewport({ timeout: 300 })
  }).toPass({ intervals: [50] })
})

test('in large text the quadrants stack, and scroll under a card held at the edge', async ({
  phone,
  page,
}) => {
  await openMatrix(phone, [
    { title: TITLE, urgent: true, important: true },
    ...numbered(5, { important: true }),
  ])
  await phone.set({ textScale: 2 })
  await expect(phone.button('Show all 5')).toBeVisible()
  await expect(quadrant(page, 'Drop')).not.toBeInViewport()
  const finger = await touch(page)
  await carry(finger, gripOf(phone, TITLE), { x: 300, y: 690 })
  await expect(lightOf(page, 'Drop')).toHaveCSS('opacity', '1')
  await finger.up()
  await expect(taskIn(quadrant(page, 'Drop'), TITLE)).toBeVisible()
})

test('a drop that cannot be saved says so, and the card goes back', async ({
  phone,
  page,
  complaints,
}) => {
  await openMatrix(phone, [{ title: TITLE }])
  await runSql(page, [
    [
      `CREATE TRIGGER noRoom BEFORE INSERT ON entries BEGIN SELECT RAISE(ABORT, 'full'); END`,
    ],
  ])
  await carry(mouse(page), gripOf(phone, TITLE), quadrant(page, 'Do'))
  await page.mouse.up()
  await expect(phone.toast).toContainText('That was not saved')
  await expect(taskIn(quadrant(page, 'Drop'), TITLE)).toBeVisible()
  await expect(taskIn(quadrant(page, 'Do'), TITLE)).toBeHidden()
  expect(complaints.splice(0)).toEqual([expect.stringContaining('save')])
})
