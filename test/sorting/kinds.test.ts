import { describe, expect, test } from 'vitest'
import { bothWays, say } from './say'

const SAID = {
  task: [
    'Buy milk, eggs and bread',
    'Um, could you please remind me to ring the roofer',
    'Today I need to mark the essays',
    'Apply for my dream job',
    'Tell Ivo I had a dream about him',
    "I don't want to forget to vote",
    'Descale the kettle',
    'Make a note to ring Bo',
    'Double check the totals',
    'Note to self, cancel the paper',
    'Order roses and have them sent to Nan',
    'When I get home water the plants',
    'Rosa asked me to send the slides by Friday',
    'The trial ends on Monday, cancel it',
    'The parcel is at the depot, remind me tomorrow',
    'The abstract is due on the 29th',
    'The van needs new tyres',
    'Physio on Tuesday at 11',
    "We're out of dish soap",
    'Milk, eggs, butter',
    'Car tax renewal',
    "Let's not forget to feed the meter",
    'At the chemist get plasters',
    'Somebody has to ring the council',
    "It's not urgent but clean the garage",
  ],
  note: [
    'The spare key is in the blue pot',
    'Call quality was poor',
    'Groceries are so expensive now',
    'Review meetings take too long',
    'Report shows a drop in traffic',
    'Check in is at the side door',
    'Apples and pears grow well here',
    'My dream car is an old Volvo',
    'Traffic was a nightmare',
    'For most people pay is what matters',
    "I've always dreamed of owning a boat",
    'That song reminds me of Lisbon',
    'The ferry was late due to fog',
    'The pool closes at nine on Fridays',
    'I lent Chris my calculator yesterday',
    'I have to say the new logo is better',
    'Mañana tengo que llamar al banco',
  ],
  diary: [
    'Today I finally finished the report',
    'Dear diary, I got my dream job',
    'Ugh, today was long',
    'This morning I had to buy a new tyre',
    'Today at work the server went down',
    'I went climbing after work and it was brilliant',
    'Feeling a bit overwhelmed',
    'Just got home from the reunion',
    'Bit of an odd day',
    'School was a slog today',
    'Had a lovely evening with Jo',
  ],
  dream: [
    'I dreamt I was flying',
    'Woke up, dreamt I had gills',
    'What I recall of the dream is a green bus',
    'Last night I had the weirdest dream',
    'Today I woke from a nightmare',
    'In my dream I had to buy a hundred clocks',
    'Dream: a corridor full of owls',
    'Recurring dream, the house with the extra room',
  ],
}

describe.each(Object.entries(SAID))('a %s', (kind, texts) => {
  test.each(texts.flatMap(bothWays))('%s', (text) => {
    expect(say(text).kind).toBe(kind)
  })
})

test('the type chip wins, and only a task has a deadline or items', () => {
  const text = 'Buy milk and eggs tomorrow'
  expect(say(text, { as: 'dream' })).toMatchObject({
    kind: 'dream',
    body: text,
    deadline: null,
    items: [],
  })
  expect(say('I dreamt of soup', { as: 'task' }).kind).toBe('task')
})
