import { expect, test } from '../support/fixtures'
import { fromTheTop, gripOf, quadrant, taskIn } from '../support/tasks'

test.beforeEach(async ({ phone }) => {
  await phone.logIn('free')
  await phone.openTab('Matrix')
})

const expectCards = (page, name, titles) =>
  expect
    .poll(() => fromTheTop(quadrant(page, name).getByRole('checkbox')))
    .toEqual(titles)

test('cards go by deadline, are ticked in place and ask "urgent?"', async ({
  phone,
  page,
}) => {
  const pressing = [
    'Renew the parking permit',
    'Send the budget draft to Priya',
  ]
  await expectCards(page, 'Do', pressing)
  await expect(
    phone.button('Plan the spring trip, 2 of 6 items done')
  ).toBeVisible()

  await phone.checkbox(pressing[0]).click()
  await expectCards(page, 'Do', pressing.slice(1))
  await phone.button('Undo').click()
  await expectCards(page, 'Do', pressing)
  await expect(phone.checkbox(pressing[0])).not.toBeChecked()

  const question = phone.button(/^Urgent\? Mark “Return the library books”/)
  await question.tap()
  await expect(
    taskIn(quadrant(page, 'Delegate'), 'Return the library books')
  ).toBeVisible()
  await expect(question).toBeHidden()

  await phone.radio('Personal').click()
  await expectCards(page, 'Do', pressing.slice(0, 1))
  await expect(phone.button('Schedule, 2 tasks')).toBeVisible()
})

test('"Move to…" works by keyboard alone, on the board and in a full-screen quadrant', async ({
  phone,
  page,
}) => {
  await gripOf(phone, 'Reply to the landlord').press('Enter')
  await phone.button('Drop, Keep it here').press('Enter')
  await expect(phone.toast).toContainText('Kept in Drop')
  await expect(phone.button('Reply to the landlord')).toBeVisible()

  await phone.button('Schedule, 3 tasks').press('Enter')
  await expect(phone.heading('Schedule')).toBeVisible()
  await gripOf(phone, 'Book the dentist').press('Enter')
  await expect(phone.button('Schedule, It is here now')).toBeVisible()
  await phone.button('Do, Urgent and important').press('Enter')
  await expect(page.getByRole('checkbox')).toHaveCount(2)
  await phone.button('Back').press('Enter')
  await expect(taskIn(quadrant(page, 'Do'), 'Book the dentist')).toBeVisible()
})

test("a quadrant's plus adds there: a tap types and a hold speaks", async ({
  phone,
  page,
}) => {
  await phone.radio('Work').click()
  await phone.button('Add a task to Drop').tap()
  await phone.field('Your words').fill('Tidy the shared drive')
  await phone.save()
  await phone.say('Order the toner', {
    mic: phone.button('Add a task to Delegate'),
    holdMs: 2000,
  })
  await phone.save()
  await expectCards(page, 'Delegate', ['Order the toner'])
  await expectCards(page, 'Drop', ['Tidy the shared drive'])
  await expect(phone.button(/, new$/)).toBeHidden()
})

test('new tasks are sorted at one tap each, with Undo, Skip and Already done', async ({
  phone,
  page,
}) => {
  const showing = async (position, title) => {
    await expect(phone.text(position)).toBeVisible()
    await expect(phone.text(title)).toBeVisible()
  }
  await phone.button('Sort 2 new tasks').click()
  await showing('1 of 2', 'Call the plumber')
  await expect(phone.button(/^Play/)).toBeVisible()
  await phone.button(/^Do,/).click()
  await showing('2 of 2', 'Reply to the landlord')
  await phone.button('Undo').click()
  await showing('1 of 2', 'Call the plumber')
  await phone.button('Skip').click()
  await showing('2 of 2', 'Reply to the landlord')
  await phone.button('Already done').click()
  await expect(phone.text(/^The task you skipped stays in Drop/)).toBeVisible()
  await phone.button('Back to Matrix').click()
  await expectCards(page, 'Drop', [
    'Return the library books',
    'Call the plumber',
  ])

  await phone.button('Sort 1 new task').click()
  await showing('1 of 1', 'Call the plumber')
  await phone.button(/^Delegate,/).click()
  await phone.button('Back to Matrix').click()
  await expect(
    taskIn(quadrant(page, 'Delegate'), 'Call the plumber')
  ).toBeVisible()
  await expect(phone.text('Drag or tap a grip to move a task')).toBeVisible()
})
