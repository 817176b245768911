import { readdirSync } from 'node:fs'

const folder = new URL('tours/', import.meta.url)

/** Each file there walks one area of the app, and calls `shot` at every state. */
export const TOUR_NAMES = readdirSync(folder).map((file) =>
  file.replace('.ts', '')
)

async function settled() {
  await Promise.allSettled(
    document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations === 1)
      .map(({ finished }) => finished)
  )
  for (let frame = 0; frame < 4; frame++)
    await new Promise(requestAnimationFrame)
}

/** Calls `look` at each state, in light and then in dark. */
export async function takeTour(name, phone, look) {
  const { tour } = await import(new URL(`${name}.ts`, folder).href)
  await tour(phone, async (state) => {
    for (const colorScheme of ['light', 'dark']) {
      await phone.page.emulateMedia({ colorScheme })
      await phone.page.evaluate(settled)
      await look(state, colorScheme)
    }
  })
}
