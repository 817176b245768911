import { expect, test } from 'vitest'
import { bothWays, say } from './say'

test.each([
  ['Buy milk, eggs and bread tomorrow at six pm', 'milk; eggs; bread'],
  [
    'Get peanut butter, ice cream, mac and cheese and soy sauce',
    'peanut butter; ice cream; mac and cheese; soy sauce',
  ],
  [
    'Buy 2 limes, half a pound of ham and a jar of capers',
    '2 limes; half a pound of ham; a jar of capers',
  ],
  [
    'Add oat milk, kale and bin bags to my shopping list',
    'oat milk; kale; bin bags',
  ],
  [
    'Packing list for Rome: passport, phone charger, hat',
    'passport; phone charger; hat',
  ],
  ['Pick up foil and stamps on the way home', 'foil; stamps'],
  ['Rice, lemons, tea, grocery list', 'rice; lemons; tea'],
  ['Buy tea, lemons, skyr', 'tea; lemons; skyr'],
  ['Buy orzo, tarragon, mirin and lard', 'orzo; tarragon; mirin; lard'],
  ['To do: ironing, bills, gym', 'ironing; bills; gym'],
  ['Order foil and stamps online', 'foil; stamps'],
  ['Get Ines a scarf and gloves', 'a scarf; gloves'],
  ['Buy half and half, limes and tea', 'half and half; limes; tea'],
  ['Buy flowers for Mum and wine for Dad', 'flowers for mum; wine for dad'],
  ['Buy rice and lemons and call Mum', 'rice; lemons'],
  ['Buy milk, no wait, oat milk and eggs', 'oat milk; eggs'],
  [
    'Call the bank, pay rent and book the vet',
    'call the bank; pay rent; book the vet',
  ],
  [
    'I need to ring Jo and then post the form and also get petrol',
    'ring jo; post the form; get petrol',
  ],
])('"%s" lists %s', (said, items) => {
  for (const text of bothWays(said))
    expect(say(text).items.join('; ').toLowerCase()).toBe(items)
})

test.each(
  [
    'Buy mac and cheese',
    'Buy the economics textbook',
    'Buy a chicken salad sandwich',
    'Buy a black and white printer',
    'Buy and mail a card for Mum and Dad',
    'Buy presents for Ann, Bo and Cy',
    'Pick up Ella and Max from school',
    'Pick up the prescription and drop it at the flat',
    'Get quotes for paint and plaster',
    'Make a list of pros and cons',
    'Get the coat washed and ironed',
    'Wash, dry and fold the towels',
    'When I get home water the plants',
  ].flatMap(bothWays)
)('"%s" is not a list', (text) => {
  expect(say(text)).toMatchObject({ kind: 'task', items: [] })
})

test('a list reads the same with or without its commas', () => {
  const sorted = {
    title: 'Buy milk, eggs and bread',
    items: ['Milk', 'Eggs', 'Bread'],
    body: '',
  }
  for (const text of bothWays('buy milk, eggs and bread'))
    expect(say(text)).toMatchObject(sorted)
})

test('commas make a list of goods that no word list knows', () => {
  expect(say('Pick up rosin, valve grease and reeds').items).toHaveLength(3)
  expect(say('Pick up Ella, Max and Jo').items).toEqual([])
})

test.each([
  [
    'Buy coconut milk, fish sauce, lemongrass, spring onions and limes',
    'Buy coconut milk, fish sauce, lemongrass (+2 more)',
  ],
  ['rice lemons tea grocery list', 'Grocery list'],
  ['Add rice and tea to my list', 'Add rice and tea to my list'],
  ['buy rice tea oh and eggs', 'Buy rice, tea and eggs'],
])('the list "%s" is titled "%s", with no details', (text, title) => {
  expect(say(text)).toMatchObject({ title, body: '' })
})

test('a sentence that the title broke off before its list is kept whole', () => {
  const text =
    'Drive over to the farm shop behind the old railway station and buy eggs and honey'
  expect(say(text)).toMatchObject({ items: ['Eggs', 'Honey'], body: text })
})

test('a thing taken back leaves the title, and stays in the details', () => {
  const body = 'Buy milk, no wait, oat milk and eggs'
  expect(say(body)).toMatchObject({ title: 'Buy oat milk and eggs', body })
})

test('a typed list may have a line for each item', () => {
  expect(say("Shopping list\n- quark\n- za'atar")).toMatchObject({
    title: 'Shopping list',
    items: ['Quark', "Za'atar"],
    body: '',
  })
  expect(say('1. call Mum\n2. pay rent\n3. book vet').items).toEqual([
    'Call Mum',
    'Pay rent',
    'Book vet',
  ])
})

test('past 100 items, the rest stays in the body', () => {
  const parts = Array.from({ length: 102 }, (_, index) => `part${index + 1}`)
  const { items, body } = say(`Buy ${parts.join(', ')}`)
  expect(items).toHaveLength(100)
  expect(body).toBe('Part101, part102')
})
