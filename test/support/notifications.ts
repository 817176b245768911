/** The phone's notifications, as the preview shows and records them. */
export function notificationsOn(page) {
  const read = (list) =>
    page.evaluate(
      (name) => window.preview.notifier.state.getState()[name],
      list
    )
  return {
    popup: page.getByRole('group', { name: 'Notification', exact: true }),
    read,
    /** When those that are `scheduled` or `shown` fire. */
    times: async (list) => (await read(list)).map(({ fireAt }) => fireAt),
    /** Presses a button in the panel's section, without unfolding the panel. */
    press: (name) =>
      page
        .locator('#panel section', { hasText: 'Android alarms' })
        .getByText(name, { exact: true })
        .first()
        .dispatchEvent('click'),
  }
}

/** Types a task and gives it a reminder, staying on Review. */
export async function draftReminder(
  phone,
  title,
  { day = 'Today', time = '', reminder }
) {
  await phone.type(title)
  await phone.radio('Task').click()
  await phone.button('Deadline').click()
  await phone.button(day).click()
  await phone.field('Time (optional)').fill(time)
  await phone.button('Done').click()
  await chooseReminder(phone, reminder)
}

export async function chooseReminder(phone, reminder) {
  await phone.button(/^Reminder:/).click()
  await phone.radio(reminder).click()
}
