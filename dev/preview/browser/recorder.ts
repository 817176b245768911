import type { Files, Recorder } from '@/ports'

const CHUNK_MS = 250
const LEVEL_MS = 100
const QUIETEST_DB = -60

function meter(stream: MediaStream, onLevel: (level: number) => void) {
  const context = new AudioContext()
  const analyser = context.createAnalyser()
  context.createMediaStreamSource(stream).connect(analyser)
  const samples = new Float32Array(analyser.fftSize)
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples)
    const decibels =
      20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length))
    onLevel(Math.max(0, 1 - decibels / QUIETEST_DB))
  }, LEVEL_MS)
  return () => {
    clearInterval(timer)
    void context.close()
  }
}

export function createBrowserRecorder(files: Files): Recorder {
  let finish: (() => Promise<void>) | undefined
  return {
    mediaType: () => 'audio/webm',
    async start(path, listener) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
      const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' })
      const stopped = new Promise((resolve) => (recorder.onstop = resolve))
      let written = Promise.resolve()
      recorder.ondataavailable = ({ data }) => {
        written = written
          .then(async () =>
            files.append(path, new Uint8Array(await data.arrayBuffer()))
          )
          .catch(listener.onInterrupted)
      }
      recorder.start(CHUNK_MS)
      const stopMeter = meter(stream, listener.onLevel)
      for (const track of stream.getTracks())
        track.onended = listener.onInterrupted
      finish = async () => {
        stopMeter()
        recorder.stop()
        await stopped
        for (const track of stream.getTracks()) track.stop()
        await written
      }
    },
    async stop() {
      await finish?.()
      finish = undefined
    },
  }
}
