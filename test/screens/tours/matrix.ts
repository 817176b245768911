import { centreOf, mouse } from '../../support/pointers'
import {
  addTasks,
  carry,
  gripOf,
  LONGEST_TITLE,
  numbered,
  quadrant,
  taskIn,
} from '../../support/tasks'

export async function tour(phone, shot) {
  const { page } = phone
  const pointer = mouse(page)
  await phone.logIn('free')
  await phone.openTab('Matrix')
  const grip = gripOf(phone, 'Renew the parking permit')
  await grip.waitFor()
  await shot('board')

  // Stacked on a small phone, Schedule starts below the fold.
  const { x, y } = await centreOf(quadrant(page, 'Schedule'))
  const lowest = page.viewportSize().height - 220
  await carry(pointer, grip, { x: x + 20, y: Math.min(y, lowest) })
  await shot('dragging')
  await pointer.move({ x, y: 20 }, 1)
  await pointer.up()
  await page.getByTestId('lifted-card').waitFor({ state: 'detached' })

  await phone.button(/^Schedule, 3 tasks/).click()
  await phone.text(/^Give each one a day/).waitFor()
  await taskIn(page, 'Book the dentist').waitFor()
  await shot('quadrant')
  await gripOf(phone, 'Book the dentist').click()
  await shot('move-to')
  await phone.button('Close').click()
  await phone.button('Back').click()

  await phone.button('Sort 2 new tasks').click()
  await phone.text('1 of 2').waitFor()
  await shot('sorting')
  await phone.button(/^Do,/).click()
  await phone.text('2 of 2').waitFor()
  await phone.button(/^Drop,/).click()
  await phone.text('All sorted').waitFor()
  await shot('sorted')

  await phone.logIn('new')
  await phone.openTab('Matrix')
  await phone.button('Delegate, 0 tasks').waitFor()
  await shot('empty')
  await phone.button('Delegate, 0 tasks').click()
  await phone.text(/^Tap \+ to type/).waitFor()
  await shot('empty-quadrant')

  const late = { title: LONGEST_TITLE, deadline: '2024-11-28T17:30:00.000Z' }
  await addTasks(phone, [late, ...numbered(128, { important: true })])
  await phone.openTab('Matrix')
  await phone.button('Sort 1 new task').click()
  await phone.text('1 of 1').waitFor()
  await shot('sorting-long-title')
  await phone.button('Close').click()
  await gripOf(phone, 'Errand 1').click()
  await phone.button(/^Delegate, Urgent/).click()
  await phone.button('Delegate, 1 task').waitFor()
  await shot('crowded')
}
