/** react-native-permissions, and a user who refuses what is named in `refusing`. */
export function permissionsDouble(os, refusing = []) {
  const answers = new Map()
  // To the library `denied` means that it may still ask. Android's check says nothing else.
  const check = async (name) =>
    os === 'android' && answers.get(name) !== 'granted'
      ? 'denied'
      : (answers.get(name) ?? 'denied')
  async function request(name) {
    if (!answers.has(name))
      answers.set(name, refusing.includes(name) ? 'blocked' : 'granted')
    return answers.get(name)
  }

  return {
    answers,
    PERMISSIONS: {
      IOS:
        os === 'ios' ? { MICROPHONE: 'mic', SPEECH_RECOGNITION: 'speech' } : {},
      ANDROID: os === 'android' ? { RECORD_AUDIO: 'mic' } : {},
    },
    check,
    request,
    checkNotifications: async () => ({ status: await check('alerts') }),
    requestNotifications: async () => ({ status: await request('alerts') }),
    async canScheduleExactAlarms() {
      if (os === 'ios') throw new Error('Only supported by Android')
      return !refusing.includes('alarms')
    },
  }
}
