export async function centreOf(locator) {
  await locator.waitFor()
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

const STEPS = 12

export function mouse(page) {
  return {
    async down({ x, y }) {
      await page.mouse.move(x, y)
      await page.mouse.down()
    },
    move: ({ x, y }, steps = STEPS) => page.mouse.move(x, y, { steps }),
    up: () => page.mouse.up(),
  }
}

/** Real touches, which scroll as a finger does. */
export async function touch(page) {
  const devtools = await page.context().newCDPSession(page)
  const send = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints })
  let at
  return {
    down: (point) => send('touchStart', (at = point)),
    async move(to, steps = STEPS) {
      for (let step = 1; step <= steps; step++) {
        await send('touchMove', {
          x: at.x + ((to.x - at.x) * step) / steps,
          y: at.y + ((to.y - at.y) * step) / steps,
        })
      }
      at = to
    },
    up: () => send('touchEnd'),
    cancel: () => send('touchCancel'),
  }
}

export const POINTERS = { mouse, touch }
