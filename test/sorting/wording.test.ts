import { expect, test } from 'vitest'
import { say } from './say'

test.each([
  ['Okay so, uh, remind me to oil the gate, thanks', 'Oil the gate'],
  ["Finish the essay, it's due on Friday", 'Finish the essay'],
  ['The viewing is on Tuesday at 11', 'The viewing'],
  ['Put the heating on tonight at 6', 'Put the heating on'],
  ['biology worksheet due monday', 'Biology worksheet'],
  ['Rent is due on the first', 'Rent'],
  ['The library book is due', 'The library book is due'],
  ['Add oil the gate to my to do list', 'Oil the gate'],
  ['Put choir practice on my calendar for Friday', 'Choir practice'],
  ['Put the bins out on Friday and add it to my calendar', 'Put the bins out'],
  ['Help me remember to oil the gate', 'Oil the gate'],
  ['remind me to uh to oil the gate', 'Oil the gate'],
  ['Oil the gate on this Sunday', 'Oil the gate'],
  ['Remind me tomorrow that fees are due on Monday', 'Fees are due on Monday'],
  ['Finish it by Friday', 'Finish it'],
  ['Call Dana tomorrow at', 'Call Dana'],
  ["Prepare for tomorrow's standup", "Prepare for tomorrow's standup"],
  [
    'Call Mum on Monday and Dad on Tuesday',
    'Call Mum on Monday and Dad on Tuesday',
  ],
  ['Email Dr. Patel (the new one)', 'Email Dr. Patel (the new one)'],
  ['Check https://example.com/a?b=1', 'Check https://example.com/a?b=1'],
  ['remind me to', 'Remind me to'],
])('the task "%s" is titled "%s", with no details', (text, title) => {
  expect(say(text)).toMatchObject({ kind: 'task', title, body: '' })
})

test.each([
  [
    'I dreamt I was flying over a flooded library. The lamps were still on.',
    'Flying over a flooded library',
  ],
  ['Last night I had a dream that I was a horse', 'I was a horse'],
  ['Dear diary, the night bus was freezing', 'The night bus was freezing'],
  ['Note to self: the gate sticks', 'The gate sticks'],
  ['Right front tyre is low', 'Right front tyre is low'],
  ['Comprar um livro', 'Comprar um livro'],
  [
    'The back road past the quarry is quicker because the lights in town take so long',
    'The back road past the quarry is quicker',
  ],
])('"%s" is titled "%s" and keeps its text', (text, title) => {
  expect(say(text)).toMatchObject({ title, body: text })
})

test("what a task's title leaves out is in its body", () => {
  expect(say('Call Dana tomorrow. She has the spare key.')).toMatchObject({
    title: 'Call Dana',
    body: 'She has the spare key.',
  })
  expect(say('call the vet tomorrow the cat is limping')).toMatchObject({
    title: 'Call the vet',
    body: 'The cat is limping',
  })
  const long =
    'Email the landlord about the boiler and the damp patch in the back bedroom'
  expect(say(`${long} by Friday`)).toMatchObject({
    title: 'Email the landlord about the boiler',
    body: long,
  })
})

test.each([
  ["Ring the bank, it's urgent", true, null],
  ['Important: ring the bank', null, true],
  ['ring the bank urgent but not important', true, false],
  ['Ring the bank, not urgent or important', false, false],
  ['Ring the bank, no rush', false, null],
  ['Ring the bank', null, null],
])('"%s" sets urgent to %s and important to %s', (text, urgent, important) => {
  expect(say(text)).toMatchObject({ title: 'Ring the bank', urgent, important })
})

test('only a project that exists is taken from the words', () => {
  const projects = [
    { id: 'work', name: 'Work' },
    { id: 'cafe', name: 'Café work' },
  ]
  expect(say('Send the deck for my work project', { projects })).toMatchObject({
    title: 'Send the deck',
    projectId: 'work',
  })
  expect(
    say('Order cups for the cafe work project', { projects }).projectId
  ).toBe('cafe')
  expect(say('Buy glue for my art project', { projects })).toMatchObject({
    title: 'Buy glue for my art project',
    projectId: null,
  })
  expect(say('Add call Bo to my work project', { projects }).title).toBe(
    'Call Bo'
  )
  expect(say('Write to the work project lead', { projects }).title).toBe(
    'Write to the work project lead'
  )
  expect(say('Walk to work', { projects }).projectId).toBeNull()
})

test.each([
  ['Lucid dream, I walked through a wall', true],
  ['In the dream I knew I was dreaming', true],
  ["I dreamt of snow but it wasn't lucid", false],
  ['Her essay is very lucid', false],
])('"%s" sets lucid to %s', (text, lucid) => {
  expect(say(text).lucid).toBe(lucid)
})
