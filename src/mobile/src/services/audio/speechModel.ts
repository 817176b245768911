import type { SpeechAvailability } from '@/ports'
import type { Languages } from '../../../specs/NativeVoiceCapture'

export interface SpeechModel {
  language: string
  availability: SpeechAvailability
}

const languageOf = (tag: string) => tag.replace(/-.*/, '')

/** Few regions have a model of their own, so any of the same language will do. */
export function chooseSpeechModel(tag: string, lists: Languages): SpeechModel {
  const wanted = languageOf(tag)
  const usual = wanted === 'en' ? 'en-US' : `${wanted}-${wanted.toUpperCase()}`
  const shelves = [
    ['ready', lists.installed],
    ['downloading', lists.pending],
    ['downloadable', lists.downloadable],
  ] as const

  for (const [availability, tags] of shelves) {
    const language =
      [tag, usual].find((best) => tags.includes(best)) ??
      tags.find((other) => languageOf(other) === wanted)
    if (language) return { language, availability }
  }
  return { language: tag, availability: 'unavailable' }
}
