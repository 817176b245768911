import { KIND_CHOICES, LIMITS, rowSchemas } from '@voice-do-diary/core/model'
import { sortTranscript } from '@voice-do-diary/core/sorting'
import { singleLine } from '@voice-do-diary/core/text'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { smartSort } from '../../src/backend/src/features/sort'
import { say } from './say'

const CUE_WORDS =
  `remind me to buy call put milk eggs and and the a of on at at by in for my work
  project shopping list tomorrow tonight friday march next every end month week years half past
  quarter midnight no wait 0 3 12 31st 500 2099 9999 2/30 2027-13-45 23:59 twenty first pm
  urgent not um I dreamt was dear diary constructor __proto__ , . : - ( " 🎂 ß 牛奶 \0`.split(
    /\s+/
  )

const anyString = (maxLength) =>
  fc.string({ unit: 'binary', maxLength, size: 'max' })
const speech = (word, maxLength) =>
  fc
    .array(word, { maxLength, size: 'max' })
    .map((words) => words.join(' ').slice(0, LIMITS.body))
const cueWord = fc.constantFrom(...CUE_WORDS, '\n')

const inputs = fc.record({
  text: fc.oneof(
    { weight: 60, arbitrary: speech(cueWord, 14) },
    { weight: 10, arbitrary: speech(fc.oneof(cueWord, anyString(120)), 8) },
    { weight: 1, arbitrary: speech(cueWord, 5000) },
    { weight: 1, arbitrary: anyString(LIMITS.body) }
  ),
  now: fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2060, 0) }),
  timeZone: fc.constantFrom('UTC', 'America/St_Johns', 'Pacific/Kiritimati'),
  as: fc.constantFrom('task', ...KIND_CHOICES),
})

const entrySchema = rowSchemas.entries.pick({
  kind: true,
  body: true,
  deadline: true,
  reminderOffsetMin: true,
  lucid: true,
})

test.each([
  ['the rules', sortTranscript],
  ['the smart sorter', smartSort],
])('any text gives a valid entry with %s', (_, sort) => {
  fc.assert(
    fc.property(inputs, (input) => {
      const sorted = sort(input)
      expect(entrySchema.safeParse(sorted).error).toBeUndefined()
      expect(sorted.title.length).toBeLessThanOrEqual(LIMITS.suggestedTitle)
      expect(sorted.title).toBe(singleLine(sorted.title))
      expect(sorted.title === '').toBe(singleLine(input.text) === '')
      expect(sorted.items.length).toBeLessThanOrEqual(LIMITS.items)
      for (const item of sorted.items)
        expect(rowSchemas.checklistItems.shape.text.parse(item)).toBe(item)
      for (const { start, end } of sorted.deadlineSpans)
        expect(input.text.slice(start, end)).not.toBe('')
    }),
    { seed: 4, numRuns: 1000 }
  )
})

test('a typed task loses none of its own words', () => {
  const words = fc.array(fc.option(cueWord, { freq: 3 }), {
    maxLength: 40,
    size: 'max',
  })
  fc.assert(
    fc.property(words, (picked) => {
      const text = picked.map((word, index) => word ?? `zq${index}x`).join(' ')
      const { title, items, body } = say(text, { as: 'task' })
      const kept = [title, ...items, body].join(' ').toLowerCase()
      for (const own of text.match(/zq\d+x/g) ?? []) expect(kept).toContain(own)
    }),
    { seed: 4, numRuns: 2000 }
  )
})
