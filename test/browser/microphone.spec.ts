import { rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { humWav } from '../fakes/voice'
import { launchOptions } from '../support/chromium'
import { expect, test } from '../support/fixtures'

const wav = join(tmpdir(), `voice-do-diary-${process.pid}.wav`)
test.beforeAll(() => writeFileSync(wav, humWav(10)))
test.afterAll(() => rmSync(wav))
test.use({
  launchOptions: launchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${wav}`,
  ]),
})

async function measure(audio) {
  const bytes = await (await fetch(audio.src)).arrayBuffer()
  const sound = await new AudioContext().decodeAudioData(bytes)
  return {
    seconds: sound.duration,
    peak: sound.getChannelData(0).reduce((a, b) => Math.max(a, b)),
  }
}

test("a WAV played into Chromium's microphone is saved, survives a reload and plays back", async ({
  phone,
  page,
  context,
}) => {
  await context.grantPermissions(['microphone'])
  await phone.logIn()
  await phone.say('A tune for the chorus', { holdMs: 3000 })
  await phone.save()
  await phone.restart()
  await phone.button(/^A tune for the chorus/).click()
  await phone.button('Play').click()

  const audio = page.locator('audio')
  await expect.poll(() => audio.evaluate(({ ended }) => ended)).toBe(true)
  const { seconds, peak } = await audio.evaluate(measure)
  expect(seconds).toBeGreaterThan(1.5)
  expect(peak).toBeGreaterThan(0.02)
  const [{ mediaType, levels }] = await phone.sql(
    'SELECT mediaType, levels FROM recordings'
  )
  expect(mediaType).toBe('audio/webm')
  expect(Math.max(...JSON.parse(levels))).toBeGreaterThan(30)
})

test('the first press asks for the microphone, and a refusal shows the banner', async ({
  phone,
  page,
}) => {
  await phone.logIn()
  await phone.mic.tap()
  await expect(page.getByRole('alert')).toContainText('The microphone is off')
})
