import { expect, test } from 'vitest'
import { dropIndex, newItem, retyped } from './items'

const texts = (items) => items.map(({ text }) => text)

test('a pasted list becomes an item a line, in place', () => {
  const items = ['', 'Bread'].map((text) => newItem(text))
  expect(texts(retyped(items, items[0].id, 'Milk\r\n\nEggs\n'))).toEqual([
    'Milk',
    'Eggs',
    'Bread',
  ])
})

test('a paste that would pass 100 items stays whole in one', () => {
  const items = Array.from({ length: 99 }, () => newItem('Tea'))
  expect(retyped(items, items[0].id, 'a\nb')).toHaveLength(100)
  expect(texts(retyped(items, items[0].id, 'a\nb\nc'))[0]).toBe('a\nb\nc')
})

test.each([
  [0, 0, 0],
  [0, 49, 0],
  [0, 51, 1],
  [0, 121, 2],
  [0, 9000, 2],
  [0, -9000, 0],
  [2, -51, 1],
  [1, -21, 0],
])('among uneven rows, row %i dragged by %i drops at %i', (from, by, to) => {
  expect(dropIndex([40, 100, 40], from, by)).toBe(to)
})
