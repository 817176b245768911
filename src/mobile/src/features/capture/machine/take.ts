import {
  audioFileName,
  LIMITS,
  resampleLevels,
} from '@voice-do-diary/core/model'
import { SECOND } from '@voice-do-diary/core/time'
import { v7 as uuid } from 'uuid'
import { createStore } from 'zustand'
import type { Session } from '@/features/auth'
import { type DraftStore, newDraft } from '@/features/drafts'
import type { CaptureTarget } from '@/navigation'
import { startTranscriber } from './transcriber'
import { transcriptOf } from './transcript'

const LEVELS_A_CHECKPOINT = 10

export interface Ending {
  /** People let go on their last syllable, so a release records a little longer. */
  tailMs: number
  waitForWords: boolean
}

interface Options {
  target: CaptureTarget
  /** Resolves when the previous take has let go of the microphone. */
  after: Promise<unknown>
  onInterrupted(): void
}

/** One recording, from its draft and the mic turning on to the mic turning off. */
export function startTake(
  { services, audioFolder }: Session,
  drafts: DraftStore,
  { target, after, onInterrupted }: Options
) {
  const { recorder, speech, keepAwake, locale, log } = services
  const id = uuid()
  const mediaType = recorder.mediaType()
  const file = {
    id,
    mediaType,
    path: `${audioFolder}/${audioFileName(id, mediaType)}`,
  }
  const draft = {
    ...newDraft(target, locale.timeZone()),
    audio: { ...file, durationSec: 0, levels: [] },
  }
  const live = createStore(() => ({
    levels: [] as number[],
    listening: null as boolean | null,
  }))
  let end!: (ending: Ending) => void
  const asked = new Promise<Ending>((resolve) => (end = resolve))
  let soundingSince = draft.startedAt

  let cutTail = () => {}

  const tail = (ms: number) =>
    new Promise<void>((resolve) => {
      cutTail = resolve
      setTimeout(resolve, ms)
    })

  function checkpoint() {
    const durationSec =
      Math.min(Math.max(0, Date.now() - soundingSince), LIMITS.maxRecordingMs) /
      SECOND
    drafts.change(draft.id, {
      audio: {
        ...file,
        durationSec,
        levels: resampleLevels(live.getState().levels, LIMITS.levels),
      },
    })
  }

  function onLevel(level: number) {
    const levels = [
      ...live.getState().levels,
      Math.round(100 * Math.min(1, Math.max(0, level || 0))),
    ]
    live.setState({ levels })
    if (levels.length % LEVELS_A_CHECKPOINT === 0) checkpoint()
  }

  async function record() {
    await recorder.start(file.path, { onLevel, onInterrupted })
    soundingSince = Date.now()
    const transcriber = startTranscriber(speech, {
      onListening: (listening) => live.setState({ listening }),
      onWords: (words) =>
        drafts.change(draft.id, { transcript: transcriptOf(words) }),
    })
    const ending = await asked
    if (ending.tailMs > 0) await tail(ending.tailMs)
    checkpoint()
    await transcriber.finish()
    await recorder
      .stop()
      .catch((error: unknown) => log.failure('stop recording', error))
    await transcriber.close(ending)
  }

  const letSleep = keepAwake.hold()
  const recorded = after
    .then(record)
    .then(
      () => true,
      (error: unknown) => {
        log.failure('start recording', error)
        return false
      }
    )
    .finally(letSleep)
  drafts.add(draft)

  return {
    draftId: draft.id,
    startedAt: draft.startedAt,
    live,
    /** Resolves once the mic is off, to whether it ever came on. */
    recorded,
    end,
    /** Timers stall in the background, and the mic must not stay on until they resume. */
    hurry: () => cutTail(),
  }
}

export type Take = ReturnType<typeof startTake>
