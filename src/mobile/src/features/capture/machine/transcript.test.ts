import { expect, test } from 'vitest'
import { hear, NO_WORDS, transcriptOf } from './transcript'

/** A result that ends in "|" is a segment. */
const heard = (results) =>
  transcriptOf(
    results.reduce(
      (words, text) =>
        hear(
          words,
          text.endsWith('|') ? 'segment' : 'partial',
          text.replace('|', '')
        ),
      NO_WORDS
    )
  )

test.each([
  [
    'a guess replaces the one before',
    ['by', 'buy milk', 'Buy milk.|'],
    'Buy milk.',
  ],
  [
    'segments follow one another',
    ['one two|', 'three', 'three four|'],
    'one two three four',
  ],
  ['empty results change nothing', ['call Dana', '', ' |'], 'call Dana'],
  [
    'a final that repeats the segment is not added',
    ['call dana|', 'Call Dana.|'],
    'Call Dana.',
  ],
  [
    'a guess that carries on from a segment replaces it',
    ['call Dana|', 'Call Dana at six'],
    'Call Dana at six',
  ],
  [
    'a guess that starts afresh keeps what came before',
    ['I was in a big house', 'I', 'I ran'],
    'I was in a big house I ran',
  ],
  [
    'a single word before a pause is kept',
    ['Strawberries', 'and', 'and cream'],
    'Strawberries and cream',
  ],
  [
    'a segment that starts like a short one before it is added',
    ['No.|', 'No', 'No one was there|'],
    'No. No one was there',
  ],
  [
    'a sentence said twice is kept twice',
    ['Wake up.|', 'Wake', 'Wake up.|'],
    'Wake up. Wake up.',
  ],
  [
    'a corrected guess is no fresh start',
    ['I scream for the kids to', 'Ice cream for the kids'],
    'Ice cream for the kids',
  ],
  ['words turning into digits are no fresh start', ['twenty five', '25'], '25'],
])('%s', (_, results, transcript) => {
  expect(heard(results)).toBe(transcript)
})
