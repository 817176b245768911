import { entryList, expectListed } from '../support/entryList'
import { expect, test } from '../support/fixtures'
import { touch } from '../support/pointers'

const expectMarked = (page) =>
  expect.poll(async () =>
    (await page.getByTestId('mark').allTextContents()).sort()
  )

test('the mic and the keyboard on Notes make notes, whatever is said, and come back to them', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await phone.openTab('Notes')
  await expect(phone.text('No notes yet')).toBeVisible()
  await phone.say('Call the plumber')
  await phone.save()
  await phone.type('Dreams fade by breakfast')
  await phone.save()
  await expect(phone.toast).toHaveText('Saved to Notes')
  await expectListed(page).toEqual([
    'Dreams fade by breakfast',
    'Call the plumber',
  ])
})

test('search marks matches as they are typed, and finds thoughts filed elsewhere', async ({
  phone,
  page,
}) => {
  const search = page.getByRole('searchbox')
  await phone.logIn('free')
  await phone.openTab('Notes')
  await search.pressSequentially('MORNING cafe')
  await expectListed(page).toEqual(['1 note', 'Café on Mill Street'])
  await expectMarked(page).toEqual(['Café', 'morning'])

  await search.fill('train')
  await expectListed(page).toEqual([
    'No notes match',
    '1 task',
    'Plan the spring trip',
    '1 dream',
    'The exam on the train',
  ])
  await expect(phone.button(/In the checklist Book the train/)).toBeVisible()
  await search.fill('runs out')
  await expect(
    phone.button(/In a voice memo .* before it runs out/)
  ).toBeVisible()

  await search.fill('%')
  await expect(phone.text('Nothing found')).toBeVisible()
  await phone.button('Clear search').click()
  await expectListed(page).toHaveLength(3)
  await expect(search).toBeFocused()
})

test('results follow an edit made by keyboard alone, a delete, its Undo and a task from another tab', async ({
  phone,
  page,
}) => {
  await phone.logIn('free')
  await phone.openTab('Notes')
  await page.getByRole('searchbox').fill('rye')
  await expectListed(page).toEqual(['1 note', 'Café on Mill Street'])
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key)
  await phone.field('Title').fill('Bakery')
  await phone.button('Back').press('Enter')
  await expectListed(page).toEqual(['1 note', 'Bakery'])

  await phone.button(/^Bakery/).click()
  await phone.button('Delete note').click()
  await expect(phone.text('Nothing found')).toBeVisible()
  await phone.button('Undo').click()
  await expectListed(page).toEqual(['1 note', 'Bakery'])

  await phone.openTab('Capture')
  await phone.radio('Task').click()
  await phone.type('Slice the rye')
  await phone.save()
  await phone.openTab('Notes')
  await expectListed(page).toEqual([
    '1 note',
    'Bakery',
    '1 task',
    'Slice the rye',
  ])
})

test('a long list scrolls to its last note, and a search starts from the top', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await phone.sql(
    `WITH numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT 150)
     INSERT INTO entries (id, kind, projectId, status, urgent, important, placed,
       lucid, tags, entryDate, utcOffsetMin, createdAt, title, body)
     SELECT printf('00000000-0000-7000-8000-%012d', n), 'note', id, 'open', 0, 0, 0,
       0, '[]', '1970-01-01', 0, n, 'Note ' || n || '.', '' FROM numbers, projects`
  )
  await phone.restart()
  await phone.openTab('Notes')
  await expect(phone.text('Note 150.')).toBeInViewport()
  const finger = await touch(page)
  await finger.down({ x: 150, y: 600 })
  await finger.move({ x: 150, y: 200 })
  await finger.up()
  await expect(phone.text('Note 150.')).not.toBeInViewport()

  await entryList(page).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 4000)
    await expect(phone.text('Note 1.')).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })

  await page.getByRole('searchbox').fill('note')
  await expect(phone.heading('150 notes')).toBeInViewport()
})
