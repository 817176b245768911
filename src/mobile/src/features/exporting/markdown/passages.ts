import { quadrantOf } from '@voice-do-diary/core/matrix'
import type {
  ChecklistItem,
  Entry,
  Recording,
} from '@voice-do-diary/core/model'
import { type Day, dayStart, hasTime } from '@voice-do-diary/core/time'
import type { Draft } from '@/features/drafts'
import { formatClock } from '@/i18n'
import { type Sound, soundOf, zippedAt } from '../audio'
import { isFiled } from '../contents'
import type { ExportJob } from '../job'
import { blockText, inlineText } from './escape'

type Part = string | false | null | undefined

export const paragraphs = (...parts: Part[]) =>
  parts.map((part) => (part ? `${part}\n\n` : '')).join('')

const facts = (...parts: Part[]) => parts.filter(Boolean).join(' · ')

const checklist = (items: Pick<ChecklistItem, 'text' | 'done'>[]) =>
  items
    .map(({ text, done }) => `- [${done ? 'x' : ' '}] ${inlineText(text)}`)
    .join('\n')

/** How each thing reads in Markdown. Dates are whole, since files outlast "today". */
export function createPassages(job: ExportJob) {
  const { t, format } = job
  const date = format.formatter({
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  })
  const day = (value: Day) => date(dayStart(value).getTime())
  const moment = (at: number, offsetMin?: number) =>
    `${date(at, offsetMin)}, ${format.time(at, offsetMin)}`

  const whereabouts = ({ remoteKey }: Sound) =>
    t(remoteKey ? 'exporting.file.inBackup' : 'exporting.file.elsewhere')

  function audioLink(sound: Sound) {
    const label = t('exporting.file.recording', {
      length: formatClock(sound.durationSec),
    })
    const file = zippedAt(job, sound)
    return file ? `[${label}](${file})` : facts(label, whereabouts(sound))
  }

  function taskFacts(task: Entry): Part[] {
    const { deadline, reminderOffsetMin, completedAt } = task
    return [
      task.status === 'done' && completedAt !== null
        ? t('exporting.file.doneAt', { when: moment(completedAt) })
        : t(`exporting.file.${task.status}`),
      deadline &&
        t('exporting.file.due', {
          when: hasTime(deadline)
            ? moment(Date.parse(deadline))
            : day(deadline),
        }),
      deadline &&
        reminderOffsetMin !== null &&
        t('exporting.file.reminder', {
          when: t(`entries.offsets.${reminderOffsetMin}`),
        }),
      task.placed && t(`common.quadrants.${quadrantOf(task)}`),
    ]
  }

  const FACTS: Record<Entry['kind'], (entry: Entry) => Part[]> = {
    task: taskFacts,
    note: () => [],
    diary: ({ mood }) => [
      mood && t('exporting.file.mood', { mood: t(`journal.moods.${mood}`) }),
    ],
    dream: ({ lucid, tags }) => [
      lucid && t('journal.lucid'),
      tags.length > 0 &&
        `${t('exporting.file.tags')} ${inlineText(tags.join(', '))}`,
    ],
  }

  return {
    moment,
    /** The heading that an entry goes under. */
    section: ({ kind, projectId, entryDate }: Entry) =>
      `## ${isFiled(kind) ? inlineText(job.project(projectId).name) : day(entryDate)}`,
    entry: (entry: Entry, items: ChecklistItem[], recordings: Recording[]) =>
      paragraphs(
        `### ${inlineText(entry.title)}`,
        facts(
          ...FACTS[entry.kind](entry),
          entry.conflictOf && t('exporting.file.conflictCopy'),
          t('exporting.file.added', {
            when: moment(entry.createdAt, entry.utcOffsetMin),
          })
        ),
        blockText(entry.body),
        checklist(items),
        ...recordings.flatMap((recording) => [
          audioLink(recording),
          recording.transcript !== entry.body &&
            blockText(recording.transcript, '> '),
        ])
      ),
    draft(draft: Draft) {
      const { title = '', details = '', items = [] } = draft.edits
      const sound = soundOf(draft)
      return paragraphs(
        `## ${facts(moment(draft.startedAt, draft.utcOffsetMin), inlineText(title))}`,
        blockText(draft.transcript),
        blockText(details),
        checklist(items),
        sound && audioLink(sound)
      )
    },
    absence: (sound: Sound, title: string) =>
      `- ${facts(inlineText(title), moment(sound.createdAt), whereabouts(sound))}\n`,
  }
}

export type Passages = ReturnType<typeof createPassages>
