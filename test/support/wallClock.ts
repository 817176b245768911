/** A time on one winter's day, when London is on UTC. */
export const at = (time) => Date.parse(`2026-01-20T${time}Z`)

/** Stops the phone's clock at a time, and runs whatever has fallen due. */
export async function holdClock(page, time) {
  await page.clock.setFixedTime(at(time))
  // Whatever watches the clock looks at least once a minute.
  await page.clock.fastForward('01:00')
}
