import { expect, test } from '../support/fixtures'

async function openProjects(phone, persona) {
  await phone.logIn(persona)
  await phone.openTab('Tasks')
  await phone.button('Projects').click()
}

async function askToDelete(phone, row) {
  await phone.button(row).click()
  await phone.button('Delete project').click()
}

test('Acceptance 9: deleting a project with 3 tasks and choosing "move to Inbox" puts them in Inbox', async ({
  phone,
}) => {
  const tasks = ['Call the roofer', 'Order the tiles', 'Paint the door']
  await openProjects(phone, 'new')
  await phone.button('New project').click()
  await phone.page.keyboard.type('House\n')
  await expect(phone.button('House No open tasks')).toBeVisible()
  await phone.button('Back').click()
  await phone.radio('House').click()
  for (const task of tasks) {
    await phone.type(task)
    await phone.save()
  }
  await phone.radio('Inbox').click()
  await expect(phone.text('Hold the mic to add your first task')).toBeVisible()

  await phone.button('Projects').click()
  await askToDelete(phone, 'House 3 open tasks')
  await expect(phone.heading('Delete “House”?')).toBeVisible()
  await expect(phone.text(/^It has 3 tasks\./)).toBeVisible()
  await phone.button('Move tasks to Inbox').click()
  await expect(phone.toast).toContainText('3 tasks moved to Inbox')
  await phone.button('Back').click()
  await expect(phone.radio('House')).toBeHidden()
  await expect(phone.radio('Inbox')).toBeChecked()
  for (const task of tasks) await expect(phone.text(task)).toBeVisible()
  await phone.text(tasks[0]).click()
  await expect(phone.button('Project: Inbox')).toBeVisible()
})

test('deleting the tasks too still moves the notes to Inbox, and Cancel deletes nothing', async ({
  phone,
}) => {
  await openProjects(phone, 'free')
  await askToDelete(phone, /^Creative/)
  await phone.button('Cancel').click()
  await askToDelete(phone, 'Creative 1 open task')
  await phone.button('Delete tasks too').click()
  await phone.button('Back').click()
  await expect(phone.text('Renew the parking permit')).toBeVisible()
  await expect(phone.text('Outline the thesis chapter')).toBeHidden()
  await phone.openTab('Capture')
  await phone.button(/^Podcast idea/).click()
  await expect(phone.button('Project: Inbox')).toBeVisible()
})

test('a project is renamed and recoloured, a twin name is refused, and Inbox has no editor', async ({
  phone,
  page,
}) => {
  await openProjects(phone, 'free')
  await phone.button(/^Work/).waitFor()
  await expect(phone.button(/^Inbox/)).toBeHidden()
  await phone.button(/^Work/).click()
  await phone.field('Name').fill(' PER sonal')
  await phone.button('Done').click()
  await expect(page.getByRole('alert')).toContainText(
    'already have a project called “Personal”'
  )
  await phone.field('Name').fill('Office')
  await phone.radio('Amber').click()
  await phone.button('Close').click()
  await phone.button('Office 1 open task').click()
  await expect(phone.radio('Amber')).toBeChecked()
})
