import { expect, test } from 'vitest'
import { tagFrom } from './tags'

test.each(['Water', 'water ', ' #water', 'WÁTER'])(
  '"%s" is the tag water',
  (typed) => {
    expect(tagFrom(typed, ['flying', 'water'])).toBe('water')
  }
)

test('a new tag keeps its accents', () => {
  expect(tagFrom('  Old   Café ', ['water'])).toBe('old café')
})
