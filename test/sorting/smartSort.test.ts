import { statSync } from 'node:fs'
import { expect, test } from 'vitest'
import { fitWeights } from '../../scripts/sorting/fitWeights'
import { ownTexts } from '../../scripts/sorting/trainingTexts'
import { smartSort } from '../../src/backend/src/features/sort'
import { bothWays, SCENE } from './say'

const kindOf = (text, as = 'auto') => smartSort({ ...SCENE, text, as }).kind

test.each([
  ['I was in my old school and it was flooding', 'dream'],
  ['A bear was driving the bus and nobody cared', 'dream'],
  ['We won the pitch and went out to celebrate', 'diary'],
  ['I parked on level three near the lifts', 'note'],
  ['I am in cabin nine on deck four', 'note'],
  ['I can never remember how to spell necessary', 'note'],
  ['I left my charger in the library', 'note'],
  ['The spare key is in the blue pot by the shed', 'note'],
  ['Ich war in meiner alten Schule', 'note'],
  ["I've got to hand in my essay a week from Friday", 'task'],
  ['Dear diary, I was chased by a goose', 'diary'],
])('"%s" is a %s', (said, kind) => {
  for (const text of bothWays(said)) expect(kindOf(text)).toBe(kind)
})

test('the type chip wins over the classifier', () => {
  expect(kindOf('I was in my old school and it was flooding', 'note')).toBe(
    'note'
  )
})

test('training twice on the same texts gives the same weights', () => {
  const texts = ownTexts().filter((_, index) => index % 20 === 0)
  const weights = fitWeights([], texts)
  expect([...weights.values()].flat().some((weight) => weight !== 0)).toBe(true)
  expect([...fitWeights([], texts)]).toEqual([...weights])
})

test('the weights stay under 1 MB', () => {
  const file = new URL(
    '../../src/backend/src/features/sort/weights.json',
    import.meta.url
  )
  expect(statSync(file).size).toBeLessThan(1_000_000)
})
