import { randomUUID } from 'node:crypto'
import { expect, test } from '../support/fixtures'
import { POINTERS, touch } from '../support/pointers'
import {
  addTasks,
  fromTheTop,
  numbered,
  pull,
  takeHaptics,
  taskIn,
} from '../support/tasks'

test('Acceptance 1: after a first sign-in, Tasks shows only Inbox and the empty message', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await phone.openTab('Tasks')
  await expect(phone.text('Hold the mic to add your first task')).toBeVisible()
  await expect(
    page.getByRole('radiogroup', { name: 'Project' }).getByRole('radio')
  ).toHaveCount(1)
  await expect(phone.radio('Inbox')).toBeChecked()
})

test.describe('west of Greenwich', () => {
  test.use({ timezoneId: 'America/Los_Angeles' })

  test('tasks go by deadline and then quadrant, under their sections', async ({
    phone,
    page,
  }) => {
    await page.clock.setFixedTime('2027-03-10T12:00:00-08:00')
    await phone.logIn()
    await addTasks(phone, [
      { title: 'Neither', projectId: randomUUID() },
      { title: 'Urgent', urgent: true },
      { title: 'Important', important: true },
      { title: 'Both', urgent: true, important: true },
      { title: 'Next day', deadline: '2027-03-11' },
      { title: 'Any time', deadline: '2027-03-10' },
      { title: 'This evening', deadline: '2027-03-11T03:00:00.000Z' },
      { title: 'This morning', deadline: '2027-03-10T17:00:00.000Z' },
    ])
    await phone.openTab('Tasks')
    const lines = page
      .getByRole('heading', { level: 2 })
      .or(page.getByRole('checkbox'))
    await expect
      .poll(() => fromTheTop(lines))
      .toEqual([
        ...['Overdue', 'This morning'],
        ...['Today', 'This evening', 'Any time'],
        ...['Upcoming', 'Next day'],
        ...['No deadline', 'Both', 'Important', 'Urgent', 'Neither'],
      ])
    await expect(taskIn(page, 'This evening')).toContainText('19:00')
    await expect(phone.button(/^Urgent\?/)).toHaveCount(3)
  })
})

for (const [name, pointerOn] of Object.entries(POINTERS)) {
  test(`by ${name}, a swipe right completes and a swipe left deletes, each with Undo`, async ({
    phone,
    page,
  }) => {
    await phone.logIn('free')
    await phone.openTab('Tasks')
    const pointer = await pointerOn(page)
    const row = taskIn(page, 'Renew the parking permit')
    const atRest = await row.boundingBox()
    const comesBack = () => expect.poll(() => row.boundingBox()).toEqual(atRest)

    // Past the threshold and back again is a change of mind.
    const start = await pull(pointer, row, 150)
    await pointer.move({ ...start, x: start.x + 40 })
    await pointer.up()
    await comesBack()
    expect(await takeHaptics(page)).toEqual(['medium', 'light'])
    await expect(phone.toast).toBeEmpty()

    for (const [distance, message] of [
      [150, 'Task done'],
      [-150, 'Task deleted'],
    ]) {
      await pull(pointer, row, distance)
      await pointer.up()
      await expect(phone.toast).toContainText(message)
      await expect(row).toBeHidden()
      await phone.button('Undo').click()
      await comesBack()
    }
  })
}

test('a finger scrolls a long list to its end without swiping or opening anything', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await addTasks(phone, [
    ...numbered(70),
    { title: 'Long done', status: 'done', completedAt: 1 },
  ])
  await phone.openTab('Tasks')
  await phone.button('Show completed tasks').click()
  await expect(phone.checkbox('Errand 1')).toBeVisible()
  const finger = await touch(page)
  await expect(async () => {
    await finger.down({ x: 150, y: 700 })
    await finger.move({ x: 260, y: 130 }, 8)
    await finger.up()
    expect(await phone.checkbox('Long done').isVisible()).toBe(true)
  }).toPass({ intervals: [100] })
  await expect(phone.checkbox('Errand 70')).toBeVisible()
  expect(await page.getByRole('checkbox').count()).toBeLessThan(30)
  expect(await takeHaptics(page)).toEqual([])
})

test('the keyboard alone completes, reopens and deletes a task', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await addTasks(phone, [{ title: 'Water the plants' }])
  await phone.openTab('Tasks')
  const tick = phone.checkbox('Water the plants')
  await tick.press('Space')
  await expect(phone.text('Everything here is done')).toBeVisible()
  await phone.button('Show completed tasks').press('Enter')
  await expect(tick).toBeChecked()
  await phone.button('Hide completed tasks').press('Enter')
  await expect(tick).toBeHidden()
  await phone.button('See what you did').press('Enter')
  await tick.press('Space')
  await expect(phone.heading('No deadline')).toBeVisible()

  await taskIn(page, 'Water the plants').press('Enter')
  await phone.button(/^Delete/).press('Enter')
  await expect(phone.toast).toContainText('Task deleted')
  await expect(phone.text('Hold the mic to add your first task')).toBeVisible()
})

test('the mic and typing make tasks in the chosen project, on Tasks and on Matrix', async ({
  phone,
  page,
}) => {
  await phone.logIn('free')
  await phone.openTab('Tasks')
  await expect(phone.radio('All')).toBeChecked()
  await phone.radio('Work').click()
  const tasks = page.getByRole('checkbox')
  await expect(tasks).toHaveCount(1)

  for (const [tab, spoken, typed] of [
    ['Tasks', 'Print the agenda', 'The quarterly numbers'],
    ['Matrix', 'Email the auditors', 'A new whiteboard'],
  ]) {
    await phone.openTab(tab)
    await phone.say(spoken)
    await phone.save()
    await phone.type(typed)
    await phone.save()
    await expect(phone.toast).toHaveText('Task saved to Work')
    await expect(phone.heading(tab)).toBeVisible()
  }
  await expect(phone.radio('Work')).toBeChecked()
  await expect(tasks).toHaveCount(5)
})
