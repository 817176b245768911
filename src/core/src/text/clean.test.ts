import { expect, test } from 'vitest'
import { cleanText, cutText, fitsWithin, singleLine } from './clean'

test('drops NUL and lone surrogates but keeps emoji', () => {
  expect(cleanText('a\u0000b\ud83d 🌙 \udc00c')).toBe('ab 🌙 c')
})

test('counts and cuts by code point', () => {
  expect(fitsWithin('🌙🌙', 2)).toBe(true)
  expect(fitsWithin('🌙🌙a', 2)).toBe(false)
  expect(cutText('a🌙🌙', 2)).toBe('a🌙')
})

test('joins lines and trims', () => {
  expect(singleLine('  call\n\tDana  ')).toBe('call Dana')
})
