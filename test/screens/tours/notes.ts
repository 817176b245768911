export async function tour(phone, shot) {
  const search = phone.page.getByRole('searchbox')
  await phone.logIn('new')
  await phone.openTab('Notes')
  await phone.text('No notes yet').waitFor()
  await shot('empty')

  await phone.logIn('free')
  await phone.set({ offline: true })
  await phone.sql(
    "UPDATE entries SET title = ?, conflictOf = id, dirty = 1 WHERE title LIKE 'Lecture%'",
    [
      'Lecture 7: what sleep does for memory, why cramming through the night fails, and which chapters to read before Thursday.',
    ]
  )
  await phone.restart()
  await phone.openTab('Notes')
  await phone.text('Conflict copy').waitFor()
  await shot('list-offline')
  await search.fill('morning')
  await phone.heading('3 notes').waitFor()
  await shot('search')
  await search.fill('train')
  await phone.heading('1 task').waitFor()
  await shot('other-kinds')
  await search.fill('important')
  await phone.text('important').waitFor()
  await shot('transcript')
  await search.fill('zeppelin')
  await phone.text('Nothing found').waitFor()
  await shot('nothing')
}
