import { expect, test } from 'vitest'
import { parseTimeOfDay } from './timeOfDay'

test.each([
  ['18:00', 18, 0],
  ['18', 18, 0],
  [' 6 PM ', 18, 0],
  ['6.30p.m.', 18, 30],
  ['930', 9, 30],
  ['0930', 9, 30],
  ['12 am', 0, 0],
  ['12:15 pm', 12, 15],
])('reads %j', (text, hours, minutes) => {
  expect(parseTimeOfDay(text)).toEqual({ hours, minutes })
})

test.each(['', 'soon', '24:00', '9:60', '13 pm', '9:5'])(
  'refuses %j',
  (text) => {
    expect(parseTimeOfDay(text)).toBeNull()
  }
)
