/** The app's Kotlin module, VoiceCaptureModule. */
export function voiceCaptureDouble(languages) {
  const listeners = []
  const emit = (source, type, { value = 0, text = '' } = {}) =>
    listeners.forEach((tell) => tell({ id: source.id, type, value, text }))

  const native = {
    languages,
    recording: null,
    recognition: null,
    finalText: '',
    emit,
    onEvent: (listener) => listeners.push(listener),
    async getLanguages() {
      if (!native.languages) throw new Error('TimeoutException')
      return {
        installed: [],
        pending: [],
        downloadable: [],
        ...native.languages,
      }
    },
    async downloadModel(language) {
      native.languages = { pending: [language] }
    },
    async startRecording(id, path, maxMs) {
      if (native.recording) throw new Error('Already recording')
      native.recording = { id, path, maxMs }
    },
    async stopRecording() {
      const { recording, recognition } = native
      if (!recording) return
      native.recording = null
      setTimeout(() => {
        emit(recording, 'stopped')
        if (!recognition) return
        emit(recognition, 'segment', { text: native.finalText })
        emit(recognition, 'speechEnd')
      }, 200)
    },
    async startRecognition(id, language) {
      native.recognition = { id, language }
    },
    cancelRecognition: () => void (native.recognition = null),
    fail(value) {
      const { recognition } = native
      native.recognition = null
      emit(recognition, 'speechEnd', { value })
    },
  }
  return native
}
