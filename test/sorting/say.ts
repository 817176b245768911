import { sortTranscript } from '@voice-do-diary/core/sorting'
import { momentAt, wallTimeAt } from '@voice-do-diary/core/time'

/** A Wednesday morning. */
export const SCENE = {
  now: Date.parse('2027-01-13T10:00Z'),
  timeZone: 'UTC',
  as: 'auto',
}

export const say = (text, scene = {}) =>
  sortTranscript({ ...SCENE, text, ...scene })

export const at = (wall, timeZone) => ({
  now: momentAt(wallTimeAt(Date.parse(`${wall}Z`), 'UTC'), timeZone),
  timeZone,
})

/** As written, and as a recogniser with no capitals or punctuation gives it. */
export const bothWays = (text) => [
  text,
  text.toLowerCase().replace(/[,.:?!](?!\d)/g, ''),
]
