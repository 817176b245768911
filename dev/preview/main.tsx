import { createRoot } from 'react-dom/client'
import { App } from '@/app/App'
import { logInAs, personaSchema } from '../logins/testLogins'
import { Panel } from '../panel/Panel'
import { createPreview, type Preview } from './createPreview'

declare global {
  interface Window {
    /** For browser tests and the console. */
    preview: Preview
  }
}

const app = createRoot(document.getElementById('root')!)

async function followLoginLink({ services }: Preview) {
  const query = new URLSearchParams(location.search)
  const persona = personaSchema.safeParse(query.get('login')).data
  if (!persona) return
  await logInAs(services, persona, query.get('as') ?? undefined)
  // A reload is a restart of the app, not a second login.
  history.replaceState(null, '', location.pathname)
}

const waiting = setTimeout(
  () =>
    app.render(
      <p className="notice">
        Voice Do Diary is open in another tab. Close that one to carry on here.
      </p>
    ),
  1000
)

// SQLite's files can be open in one tab only, so the lock is held until this one closes.
void navigator.locks.request('database', async () => {
  clearTimeout(waiting)
  const preview = await createPreview()
  window.preview = preview
  createRoot(document.getElementById('panel')!).render(
    <Panel preview={preview} />
  )
  await followLoginLink(preview)
  app.render(<App services={preview.services} />)
  await new Promise(() => {})
})
