import { expect, test } from 'vitest'
import { edgeSpeed, quadrantAt } from './geometry'

const window = { x: 0, y: 0, width: 120, height: 300 }
const stacked = {
  finger: { x: 60, y: 50 },
  window,
  zones: ['do', 'schedule', 'delegate', 'drop'].map((quadrant, index) => ({
    quadrant,
    rect: { x: 10, y: index * 208, width: 100, height: 200 },
  })),
}

test.each([
  ['where it began', { x: 0, y: 0 }, 0, 'do'],
  ['in the near half of a gutter', { x: 0, y: 153 }, 0, 'do'],
  ['in the far half of a gutter', { x: 0, y: 155 }, 0, 'schedule'],
  ['beside the board', { x: 58, y: 0 }, 0, null],
  ['under the window, over a hidden quadrant', { x: 0, y: 260 }, 0, null],
  ['above the window, over a hidden quadrant', { x: 0, y: -60 }, 400, null],
  ['still while the board scrolls', { x: 0, y: 0 }, 400, 'delegate'],
])('a finger %s', (_, travel, scrolled, quadrant) => {
  expect(quadrantAt(stacked, travel, scrolled)).toBe(quadrant)
})

test('the board scrolls only near its edges, faster closer in, up to a limit', () => {
  const at = (y) => edgeSpeed(window, y)
  expect(at(150)).toBe(0)
  expect(at(20)).toBeLessThan(0)
  expect(at(260)).toBeGreaterThan(0)
  expect(at(290)).toBeGreaterThan(at(260))
  expect(at(900)).toBe(at(300))
})
