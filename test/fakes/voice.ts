const SAMPLE_RATE = 8000
const BYTES_A_SAMPLE = 2
/** Players read a WAV that claims this length to its real end. */
const OPEN_ENDED = 0x7fff_0000

/** A loudness from 0 to 1 that rises and falls like syllables. */
export function loudnessAt(seconds: number): number {
  return Math.abs(
    Math.sin(seconds * 11) * (0.6 + 0.4 * Math.sin(seconds * 2.3))
  )
}

/** A soft hum with that loudness, as 16-bit mono samples. */
export function humSamples(fromSec: number, seconds: number): Uint8Array {
  const samples = Int16Array.from(
    { length: Math.round(seconds * SAMPLE_RATE) },
    (_, index) => {
      const time = fromSec + index / SAMPLE_RATE
      const phase = 2 * Math.PI * 190 * time + 24 * Math.sin(time * 5)
      return (
        5000 * loudnessAt(time) * (Math.sin(phase) + Math.sin(2 * phase) / 3)
      )
    }
  )
  return new Uint8Array(samples.buffer)
}

export function wavHeader(dataBytes = OPEN_ENDED): Uint8Array {
  const header = Uint8Array.from(
    'RIFF....WAVEfmt ....................data....',
    (letter) => letter.charCodeAt(0)
  )
  const view = new DataView(header.buffer)
  view.setUint32(4, dataBytes + 36, true)
  view.setUint32(16, 16, true)
  view.setUint16(20, 1, true) // PCM
  view.setUint16(22, 1, true) // mono
  view.setUint32(24, SAMPLE_RATE, true)
  view.setUint32(28, SAMPLE_RATE * BYTES_A_SAMPLE, true)
  view.setUint16(32, BYTES_A_SAMPLE, true)
  view.setUint16(34, 8 * BYTES_A_SAMPLE, true)
  view.setUint32(40, dataBytes, true)
  return header
}

export function humWav(seconds: number): Uint8Array {
  const samples = humSamples(0, seconds)
  const header = wavHeader(samples.length)
  const wav = new Uint8Array(header.length + samples.length)
  wav.set(header)
  wav.set(samples, header.length)
  return wav
}
