import { randomUUID } from 'node:crypto'
import { centreOf, mouse } from './pointers'

/** The app in a page, in the words a user would use. */
export function phoneOn(page) {
  const role = (kind) => (name) =>
    page.getByRole(kind, { name, exact: typeof name === 'string' })
  const phone = {
    page,
    button: role('button'),
    field: role('textbox'),
    heading: role('heading'),
    radio: role('radio'),
    checkbox: role('checkbox'),
    /** Text on the screen in front, not on those stacked or tabbed behind it. */
    text: (text) =>
      page
        .getByText(text, { exact: typeof text === 'string' })
        .and(
          page.locator(
            ':visible:not([aria-hidden=true], [aria-hidden=true] *, [role=log] *, #panel *)'
          )
        ),
    toast: page.getByRole('status'),
    mic: role('button')('Record'),
    openTab: (name) => role('tab')(name).click(),
    /** Sets the panel's switches. */
    set: (switches) =>
      page.evaluate(
        (state) => void window.preview.switches.setState(state),
        switches
      ),
    /** Each login is its own account, unless two share a `name`. */
    async logIn(
      persona = 'new',
      name = `${persona}-${randomUUID().slice(0, 8)}`
    ) {
      await page.goto(`/?login=${persona}&as=${name}`)
      await phone.mic.waitFor()
      return name
    },
    /** Kills the app, a moment after the last thing it showed, and opens it again. */
    async restart() {
      await page.waitForTimeout(300)
      await page.goto('about:blank')
      await page.mouse.up()
      await page.goto('/')
      await phone.mic.waitFor()
    },
    /** Runs SQL on the open account's database, behind the app's back. */
    sql: (sql, params = []) =>
      page.evaluate(
        (statement) => {
          const { user } = JSON.parse(localStorage['secrets.signIn'])
          return window.preview.sqlHost.query(
            `account-${user.id}.db`,
            ...statement
          )
        },
        [sql, params]
      ),
    /** Holds a mic and lets go, which opens Review. */
    async say(
      heard,
      { holdMs = 1200, mic = phone.mic, pointer = mouse(page) } = {}
    ) {
      await phone.set({ heard })
      await pointer.down(await centreOf(mic))
      await page.waitForTimeout(holdMs)
      await pointer.up()
    },
    /** Types into Review by the keyboard button. */
    async type(text) {
      await phone.button('Type').click()
      await phone.field('Your words').fill(text)
    },
    async save() {
      await phone.button('Save').click()
      await phone.heading('Review').waitFor({ state: 'hidden' })
    },
  }
  return phone
}
