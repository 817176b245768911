import { mouse } from '../../support/pointers'
import { addTasks, LONGEST_TITLE, pull, taskIn } from '../../support/tasks'

export async function tour(phone, shot) {
  const { page } = phone
  const pointer = mouse(page)
  await phone.logIn('new')
  await phone.openTab('Tasks')
  await phone.text(/^Hold the mic/).waitFor()
  await shot('empty')

  await addTasks(phone, [
    { title: LONGEST_TITLE, deadline: '2024-11-28T17:30:00.000Z' },
  ])
  await phone.openTab('Tasks')
  await phone.heading('Overdue').waitFor()
  await shot('long-title')
  await phone.checkbox(LONGEST_TITLE).click()
  await phone.text('Everything here is done').waitFor()
  await shot('all-done')

  await phone.logIn('free')
  await phone.openTab('Tasks')
  const first = taskIn(page, 'Renew the parking permit')
  await first.waitFor()
  await shot('list')
  await pull(pointer, first, 125)
  await shot('swipe-done')
  await pointer.up()
  await first.waitFor({ state: 'hidden' })
  await pull(pointer, taskIn(page, 'Send the budget draft to Priya'), -135)
  await shot('swipe-delete')
  await pointer.up()
  await phone.text('Task deleted').waitFor()

  await phone.radio('Personal').click()
  await phone.button('Show completed tasks').click()
  await taskIn(page, 'Return the library books').hover()
  await page.mouse.wheel(0, 1000)
  await phone.heading('Completed').waitFor()
  await shot('project-completed')
}
