import type { Entry } from '@voice-do-diary/core/model'
import { dayOf, deadlineAt, HOUR, shiftDay } from '@voice-do-diary/core/time'

export const SAMPLE_PROJECTS = {
  Work: '#4350D8',
  Personal: '#14703F',
  Creative: '#7A35C4',
}

export interface Sample extends Partial<Entry> {
  kind: Entry['kind']
  title: string
  createdAt: number
  project?: keyof typeof SAMPLE_PROJECTS
  items?: string[]
  itemsDone?: number
  /** The transcript of its recording, or true where that is the body. */
  said?: string | true
}

export function sampleWeek(now: number): Sample[] {
  const day = (offset: number) => shiftDay(dayOf(now), offset)
  const at = (offset: number, time: string) =>
    new Date(`${day(offset)}T${time}:00`).getTime()
  const inHours = (hours: number) =>
    deadlineAt(Math.ceil(now / HOUR + hours) * HOUR)
  const doFirst = {
    kind: 'task',
    urgent: true,
    important: true,
    placed: true,
  } as const
  const scheduled = { kind: 'task', important: true, placed: true } as const

  return [
    {
      ...doFirst,
      title: 'Send the budget draft to Priya',
      body: 'Keep it to two pages.',
      project: 'Work',
      createdAt: now - HOUR / 3,
      deadline: inHours(2),
      reminderOffsetMin: 60,
      items: ['Update travel costs', 'Add the hiring plan'],
      itemsDone: 1,
      said: "Remind me to send the budget draft to Priya, it's urgent and important.",
    },
    {
      ...doFirst,
      title: 'Renew the parking permit',
      project: 'Personal',
      createdAt: at(-5, '08:40'),
      deadline: day(-1),
      said: 'Renew the parking permit before it runs out.',
    },
    {
      ...scheduled,
      title: 'Outline the thesis chapter',
      project: 'Creative',
      createdAt: at(-3, '14:05'),
      deadline: day(7),
      said: 'I need to outline the thesis chapter by next week.',
    },
    {
      ...scheduled,
      title: 'Book the dentist',
      project: 'Personal',
      createdAt: at(-1, '12:30'),
      said: 'Book the dentist.',
    },
    {
      ...scheduled,
      title: 'Plan the spring trip',
      project: 'Personal',
      createdAt: at(-6, '20:15'),
      items: [
        'Pick the dates',
        'Ask for the days off',
        'Book the train',
        'Find a room',
        'Borrow a tent',
        'Pack',
      ],
      itemsDone: 2,
    },
    {
      kind: 'task',
      title: 'Return the library books',
      project: 'Personal',
      placed: true,
      createdAt: at(-2, '09:10'),
      deadline: inHours(4),
    },
    {
      kind: 'task',
      title: 'Buy milk, eggs and bread',
      urgent: true,
      placed: true,
      createdAt: at(-2, '18:20'),
      deadline: deadlineAt(at(1, '18:00')),
      items: ['Milk', 'Eggs', 'Bread'],
    },
    {
      kind: 'task',
      title: 'Call the plumber',
      body: 'The kitchen tap is dripping again.',
      createdAt: at(-2, '07:45'),
      said: 'Call the plumber. The kitchen tap is dripping again.',
    },
    {
      kind: 'task',
      title: 'Reply to the landlord',
      createdAt: at(-2, '16:00'),
    },
    {
      ...scheduled,
      title: 'Send the invoices',
      project: 'Work',
      createdAt: at(-6, '10:00'),
      status: 'done',
      completedAt: at(-2, '11:20'),
    },
    {
      kind: 'note',
      title: 'Podcast idea: slow mornings',
      project: 'Creative',
      createdAt: now - 2 * HOUR,
      said: true,
      body: 'Ten-minute episodes recorded before sunrise, one guest and one question each.',
    },
    {
      kind: 'note',
      title: 'Lecture 7: memory and sleep',
      createdAt: at(-2, '11:00'),
      said: true,
      body: 'Recall is best the morning after study when the night includes enough deep sleep.',
    },
    {
      kind: 'note',
      title: 'Café on Mill Street',
      project: 'Personal',
      createdAt: at(-6, '09:30'),
      body: 'The rye sells out by nine in the morning. Closed on Mondays.',
    },
    {
      kind: 'diary',
      title: 'Long walk by the canal',
      mood: 5,
      createdAt: at(-1, '21:14'),
      said: true,
      body: 'Today I left work early and walked the whole canal. It was cold and bright and I felt like myself again.',
    },
    {
      kind: 'diary',
      title: 'Back at my desk',
      mood: 3,
      createdAt: at(-2, '22:02'),
      said: true,
      body: 'Too many meetings and not enough lunch. The afternoon was better once I closed my inbox.',
    },
    {
      kind: 'diary',
      title: 'Coffee with Sam',
      mood: 4,
      createdAt: at(-2, '11:30'),
      body: 'We talked for two hours and never got to the thing we met about.',
    },
    {
      kind: 'diary',
      title: 'A grey, slow day',
      mood: 2,
      createdAt: at(-4, '19:45'),
      body: 'Slept badly and could not settle to anything.',
    },
    {
      kind: 'dream',
      title: 'Flying over a flooded library',
      lucid: true,
      tags: ['flying', 'water'],
      createdAt: Math.min(at(0, '06:12'), now - 3 * HOUR),
      said: true,
      body: 'I dreamt the reading room was full of clear water and I knew I was dreaming, so I rose up past the shelves and looked for the door.',
    },
    {
      kind: 'dream',
      title: 'The exam on the train',
      tags: ['school'],
      createdAt: at(-3, '03:40'),
      said: true,
      body: 'Every carriage was a classroom and my pen kept turning into a spoon.',
    },
    {
      kind: 'dream',
      title: 'A house with one more room',
      tags: ['water'],
      createdAt: at(-6, '07:55'),
      said: true,
      body: 'There was a door behind the fridge that opened on a beach.',
    },
  ]
}
