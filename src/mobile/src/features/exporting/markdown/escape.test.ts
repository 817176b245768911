import { expect, test } from 'vitest'
import { blockText, inlineText } from './escape'

test.each([
  ['# not a heading #', '\\# not a heading \\#'],
  ['![x](pixel.png)', '!\\[x\\](pixel.png)'],
  ['<b>bold</b> &amp;', '\\<b\\>bold\\</b\\> \\&amp;'],
  [
    '*a* _b_ `c` ~d~ $e$ a|b \\',
    '\\*a\\* \\_b\\_ \\`c\\` \\~d\\~ \\$e\\$ a\\|b \\\\',
  ],
  ['- one', '\\- one'],
  ['+ one', '\\+ one'],
  ['1984. A year', '1984\\. A year'],
  ['2) two', '2\\) two'],
  ['Title\n===', 'Title  \n\\==='],
  ['a\r---', 'a  \n\\---'],
  ['    not code', '\u00a0\u00a0\u00a0\u00a0not code'],
])('%j stays text', (text, written) => {
  expect(blockText(text)).toBe(written)
})

test('ordinary sentences are left as they are', () => {
  const text =
    "1.5 kg of flour (fine), salt & a café's well-known bread: 3 + 2 = 5!\n\n夢 🌙"
  expect(blockText(text)).toBe(text)
})

test('a title cannot break out of its line, nor a transcript out of its quote', () => {
  expect(inlineText('one\n\n# two')).toBe('one \\# two')
  expect(blockText('one\n\ntwo', '> ')).toBe('> one\n> \n> two')
})
