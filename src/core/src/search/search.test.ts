import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { cleanText } from '../text'
import { findMarks, previewOf, searchableWords, searchTerms } from '.'

const marked = (text, query) =>
  findMarks(text, searchTerms(query)).map(({ start, end }) =>
    text.slice(start, end)
  )

describe('marks', () => {
  test.each([
    ['Slow MORNINGS, one morning', 'morning', ['MORNING', 'morning']],
    ['Café on Mill Street', '  street   CAFE ', ['Café', 'Street']],
    ['Cafe\u0301 noir', 'café', ['Cafe\u0301']],
    ['Große Straße 5', 'strasse 5', ['Straße', '5']],
    ['Maß', 'mas', ['Maß']],
    ['🎉 ΚΟΣΜΟΣ 🎉', 'κος', ['ΚΟΣ']],
    ['한국어 공부', '공ㅂ', ['공부']],
    ['我梦见在上海飞', '上海', ['上海']],
    ['Don’t forget the Wi-Fi', 'wifi dont', ['Don’t', 'Wi-Fi']],
    ['notebook', 'note teb', ['noteb']],
    ['50% off (a+b) [x] c:\\d', '% (a+b) [ \\', ['%', '(a+b)', '[', '\\']],
    ['anything', '.* _ %', []],
  ])('in "%s" for "%s"', (text, query, expected) => {
    expect(marked(text, query)).toEqual(expected)
  })

  test('whatever the index finds can be marked, and nothing else', () => {
    const unit = fc.constantFrom(..."asSßé\u0301-'’ Σς%.(한🎉İﬁ")
    fc.assert(
      fc.property(
        fc.string({ unit, maxLength: 30, size: 'max' }),
        fc.string({ unit, maxLength: 3 }),
        (text, query) => {
          const words = searchableWords([text])
          const found = searchTerms(query).some((term) => words.includes(term))
          expect(marked(text, query).length > 0).toBe(found)
        }
      ),
      { numRuns: 3000 }
    )
  })
})

describe('previews', () => {
  const body = (text) => ({ source: 'body', text })
  const filler = 'and so it went on '.repeat(500)

  test.each([
    ['The key is in the pot', 'the key is in the pot.', ''],
    ['Podcast idea', 'Podcast idea. One guest.', 'One guest.'],
    ['Why not?', 'Why not? It could work', 'It could work'],
    ['Books', 'Books\nEmma\nDune', 'Emma Dune'],
    ['The key', 'The key is in the pot', 'The key is in the pot'],
    ['Version 1', 'Version 1.5 is out', 'Version 1.5 is out'],
  ])('do not repeat the title "%s"', (title, text, shown) => {
    expect(previewOf(title, [body(text)]).text).toBe(shown)
  })

  test('start a few whole words before a match deep in the text', () => {
    const { text } = previewOf(
      'Talk',
      [body(`${filler}in Zürich ${filler}`)],
      ['zurich']
    )
    expect(text).toMatch(/^…and so it went on in Zürich and so/)
    expect(text).toHaveLength(200)
  })

  test('never cut a character in two', () => {
    const party = '🎉'.repeat(300)
    const { text } = previewOf(
      'Party',
      [body(`${party}a上海b${party}`)],
      ['上海']
    )
    expect(text).toContain('a上海b')
    expect(cleanText(text)).toBe(text)
  })

  test('show the passage that holds what the title does not', () => {
    const passages = [
      body('A trip in May'),
      { source: 'item', text: 'Borrow a tent' },
      { source: 'transcript', text: 'The ferry leaves at nine' },
    ]
    expect(previewOf('Spring trip', passages, ['trip'])).toEqual(passages[0])
    expect(previewOf('Spring trip', passages, ['trip', 'tent'])).toEqual(
      passages[1]
    )
    expect(previewOf('Spring trip', passages, ['ferry'])).toEqual(passages[2])
  })
})
