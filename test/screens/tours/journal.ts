export async function tour(phone, shot) {
  await phone.logIn('new')
  await phone.openTab('Journal')
  await phone.text('No diary entries yet').waitFor()
  await shot('no-diary')
  await phone.radio('Dreams').click()
  await phone.text('No dreams yet').waitFor()
  await shot('no-dreams')

  await phone.logIn('free')
  await phone.set({ offline: true })
  await phone.sql(
    "UPDATE entries SET title = ?, tags = ?, dirty = 1 WHERE title LIKE 'The exam%'",
    [
      'The exam on the night train to the coast, where every teacher I ever had was waiting in a different carriage with a form',
      JSON.stringify(
        'school,trains,teachers,travel,spoons,the coast,tests,tunnels,winter,waking up before the very end'.split(
          ','
        )
      ),
    ]
  )
  await phone.restart()
  await phone.page.reload()
  await phone.openTab('Journal')
  await phone.heading('Yesterday').waitFor()
  await shot('diary')
  await phone.radio('Dreams').click()
  await phone.checkbox('water 2').waitFor()
  await shot('dreams')
  await phone.checkbox('school 1').click()
  await phone.button(/^Flying/).waitFor({ state: 'hidden' })
  await shot('tagged')
  await phone.checkbox('Lucid').click()
  await phone.button('Show all').waitFor()
  await shot('no-lucid')
  await phone.button('Show all').click()
  await phone.button('Search journal').click()
  await phone.page.getByRole('searchbox').fill('library')
  await phone.heading('1 dream').waitFor()
  await shot('search')
}
