import { expect, test } from 'vitest'
import { foldText } from './fold'

test.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['STRAẞE', 'strasse'],
  ['Smørrebrød', 'smorrebrod'],
  ['Łódź', 'lodz'],
  ['Cœur', 'coeur'],
  ['Đà Nẵng', 'da nang'],
  ['İSTANBUL ılık', 'istanbul ilik'],
  ['ΟΔΟΣ', 'οδόσ'],
  ['Ёлка', 'елка'],
  ['שָׁלוֹם', 'שלום'],
  ['أَحْمَـد', 'احمد'],
  ['ＡＢＣ ﬁle', 'abc file'],
  ['don’t “go”', `don't "go"`],
  ['co\u00adoperate', 'cooperate'],
  ['❤️', '❤'],
])('%s is the same as %s', (written, typed) => {
  expect(foldText(written)).toBe(foldText(typed))
})

test.each([
  ['かき', 'かぎ'],
  ['कम', 'काम'],
])('%s and %s stay different words', (one, other) => {
  expect(foldText(one)).not.toBe(foldText(other))
})
