import { expect, test } from '../support/fixtures'

const UNCUED_DREAM = 'I was in my old school and it was flooding'

test('editing the transcript re-sorts only untouched fields, and switching kind loses nothing', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await phone.say('Buy milk and eggs tomorrow at six pm')
  await expect(page.getByTestId('mark')).toHaveText('tomorrow at six pm')
  await expect(phone.button('Reminder: At deadline')).toBeVisible()
  await phone.field('Title').fill('Shopping')
  await phone.field('What you said').fill('Buy tea, rice and jam tomorrow at 9')
  await phone.radio('Dream').click()
  await expect(phone.button(/^Deadline/)).toBeHidden()
  await phone.radio('Task').click()
  await expect(phone.field('Title')).toHaveValue('Shopping')
  await expect(phone.field(/^Item \d/)).toHaveText(['Tea', 'Rice', 'Jam'])
  await expect(phone.button('Deadline: Tomorrow, 09:00')).toBeVisible()

  const slider = page.getByRole('slider')
  await slider.click()
  await expect(slider).toHaveAttribute('aria-valuenow', /^(49|50|51)$/)
  await slider.press('ArrowLeft')
  await expect(slider).toHaveAttribute('aria-valuenow', /^(39|40|41)$/)
})

test('closing keeps the draft, and Discard has Undo', async ({ phone }) => {
  await phone.logIn()
  await phone.type('Water the plants every Friday')
  await expect(phone.text(/won't repeat/)).toBeVisible()
  await phone.button('Close').click()
  await phone.button(/^Water the plants.*Draft/).click()
  await phone.button('Discard').click()
  await expect(phone.heading('To finish')).toBeHidden()
  await phone.button('Undo').click()
  await expect(phone.field('Your words')).toHaveValue(
    'Water the plants every Friday'
  )
})

test('a title over its limit is kept whole and refused with a reason', async ({
  phone,
}) => {
  await phone.logIn()
  await phone.type('An idea')
  await phone.field('Title').fill('x'.repeat(123))
  await phone.button('Save').click()
  await expect(phone.text('3 characters over the limit of 120')).toBeVisible()
  await expect(phone.field('Title')).toHaveValue('x'.repeat(123))
  await phone.field('Title').fill('x'.repeat(120))
  await phone.save()
})

test('Review opens with the local result, and the smart sorter fills only untouched fields', async ({
  phone,
  page,
}) => {
  let answer
  const edited = new Promise((resolve) => (answer = resolve))
  await page.route('**/sort', (route) => edited.then(() => route.continue()))
  await phone.logIn('premium')
  await phone.say(UNCUED_DREAM)
  await expect(phone.radio('Note')).toBeChecked()
  await phone.field('Title').fill('The flood')
  answer()
  await expect(phone.radio('Dream')).toBeChecked()
  await expect(phone.text('Smart sorted')).toBeVisible()
  await expect(phone.field('Title')).toHaveValue('The flood')
})

test('after eight seconds without an answer, the local result stands', async ({
  phone,
  page,
}) => {
  await page.clock.install()
  await page.route('**/sort', () => {})
  await phone.logIn('premium')
  await Promise.all([page.waitForRequest('**/sort'), phone.type(UNCUED_DREAM)])
  await Promise.all([
    page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/sort')
    ),
    page.clock.fastForward(8000),
  ])
  await phone.save()
  await expect(phone.toast).toHaveText('Saved to Notes')
})
