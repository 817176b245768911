export async function tour(phone, shot) {
  async function openAs(persona) {
    await phone.logIn(persona)
    await phone.openTab('Tasks')
    await phone.button('Projects').click()
    await phone
      .text(/open tasks$/)
      .first()
      .waitFor()
  }

  await openAs('new')
  await shot('only-inbox')

  await openAs('free')
  await phone.button('New project').click()
  await phone.field('Name').fill('work')
  await phone.button('Create project').click()
  await phone.text(/^You already have/).waitFor()
  await shot('name-taken')
  await phone.field('Name').fill('Dissertation on sleep and memory, year 2')
  await phone.button('Create project').click()
  await phone.button(/^Dissertation/).waitFor()
  await shot('list')
  await phone.button(/^Work/).click()
  await shot('edit')
  await phone.button('Delete project').click()
  await phone.button('Move tasks to Inbox').waitFor()
  await shot('question')
}
