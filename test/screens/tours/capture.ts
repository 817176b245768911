import { centreOf, mouse } from '../../support/pointers'

export async function tour(phone, shot) {
  await phone.logIn('new')
  await phone.set({ microphone: 'denied' })
  await shot('empty-denied')
  await phone.set({ microphone: 'on' })

  await phone.logIn('free')
  await shot('home')
  const pointer = mouse(phone.page)
  const mic = await centreOf(phone.mic)
  await pointer.down(mic)
  await phone.text(/six pm/).waitFor()
  await shot('recording')
  await pointer.move({ x: mic.x, y: mic.y - 200 })
  await shot('slid-off')
  await pointer.move(mic)
  await pointer.up()
  await phone.heading('Review').waitFor()
  await shot('review-task')
  await phone.button(/^Deadline/).click()
  await shot('deadline')
  await phone.button('Done').click()
  await phone.save()
  await shot('saved')

  await phone.set({
    heard:
      'I dreamt I was flying over a flooded library. The lamps were still on.',
  })
  await phone.mic.tap()
  await phone.text(/still on/).waitFor()
  await shot('hands-free')
  await phone.button('Stop').tap()
  await phone.button('Add a tag').click()
  await shot('tags')
  await phone.button('water').click()
  await shot('review-dream')
  await phone.radio('Diary').click()
  await phone.radio('Good').click()
  await shot('review-diary')
  await phone.button('Close').click()
  await shot('draft')
  await phone.type('Call Dana tomorrow at 3')
  await shot('typing')
}
