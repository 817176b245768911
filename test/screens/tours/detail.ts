import { centreOf, mouse } from '../../support/pointers'

const LONG_TITLE =
  'Ask the housing office whether the deposit for the flat on Mill Street can be paid in two parts before the end of August'

export async function tour(phone, shot) {
  const { page } = phone
  async function open(title) {
    await phone.button(title).click()
    await phone.field('Title').waitFor()
  }
  async function changeType(kind) {
    await phone.button(/^Entry type/).click()
    await phone.radio(kind).click()
  }

  await phone.logIn('free')
  await open(/^Send the budget draft/)
  await phone.button('Play').waitFor()
  await shot('task')

  const pointer = mouse(page)
  const grip = await centreOf(phone.button('Move Update travel costs'))
  await pointer.down(grip)
  await pointer.move({ x: grip.x, y: grip.y + 52 })
  await shot('dragging')
  await pointer.up()
  await phone.button('Move Add the hiring plan').press('Enter')
  await shot('item-menu')
  await phone.button('Delete item').click()
  await phone.field('Title').fill(`${LONG_TITLE} or not`)
  await shot('too-long')
  await phone.field('Title').fill(LONG_TITLE)
  await phone.checkbox('Completed').click()
  await phone.button('Play').scrollIntoViewIfNeeded()
  await shot('done')
  await phone.button(/^Entry type/).click()
  await shot('type')
  await phone.button('Close').click()

  await phone.logIn('free')
  await open(/^Flying over/)
  await shot('dream')
  await changeType('Diary')
  await phone.radio('Good').click()
  await phone.field('Title').fill('')
  await shot('diary-untitled')
  await phone.button('Back').click()

  const podcast = "WHERE title LIKE 'Podcast%'"
  await phone.sql(`UPDATE entries SET conflictOf = id ${podcast}`)
  await phone.sql('DELETE FROM audioFiles')
  await open(/^Podcast idea/)
  await shot('note-conflict')
  await phone.button('Back').click()

  await phone.sql(`UPDATE entries SET deleted = 1 ${podcast}`)
  await phone.button(/^Podcast idea/).click()
  await phone.text('This entry is gone').waitFor()
  await shot('gone')
}
