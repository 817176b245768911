import { z } from 'zod'
import { cleanText, fitsWithin } from '../text'
import { LIMITS, SETTING_RANGES } from './limits'

export const ENTRY_KINDS = ['task', 'note', 'diary', 'dream'] as const
export const KIND_CHOICES = ['auto', ...ENTRY_KINDS] as const
export const REMINDER_OFFSETS = [0, 10, 60, 1440] as const
export const MOODS = [1, 2, 3, 4, 5] as const
export const FOCUS_PHASES = ['work', 'shortBreak', 'longBreak'] as const
export const MEDIA_TYPES = ['audio/aac', 'audio/wav', 'audio/webm'] as const

export type EntryKind = (typeof ENTRY_KINDS)[number]
export type KindChoice = (typeof KIND_CHOICES)[number]
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number]
export type Mood = (typeof MOODS)[number]
export type FocusPhase = (typeof FOCUS_PHASES)[number]
export type MediaType = (typeof MEDIA_TYPES)[number]

const text = (min: number, max: number) =>
  z
    .string()
    .overwrite(cleanText)
    .min(min)
    .refine((value) => fitsWithin(value, max), `At most ${max} characters`)
const within = ({ min, max }: { min: number; max: number }) =>
  z.int().min(min).max(max)
/** Milliseconds since 1970, up to the last that `Date` can hold. */
const moment = z.int().min(0).max(8.64e15)
/** Ids are compared as text, so each has one spelling. */
const id = z.uuid().lowercase()
const common = { id, deleted: z.boolean() }

/** Every table that syncs. What stays on one device is not described here. */
export const rowSchemas = {
  projects: z.object({
    ...common,
    name: text(1, LIMITS.projectName),
    color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
    isInbox: z.boolean(),
    sortOrder: z.int(),
    createdAt: moment,
  }),
  entries: z.object({
    ...common,
    kind: z.enum(ENTRY_KINDS),
    /** Journal kinds keep theirs unseen, so changing kind loses nothing. */
    projectId: id,
    title: text(1, LIMITS.title),
    body: text(0, LIMITS.body),
    status: z.enum(['open', 'done']),
    deadline: z
      .union([z.iso.date(), z.iso.datetime({ precision: 3 })])
      .nullable(),
    reminderOffsetMin: z.literal(REMINDER_OFFSETS).nullable(),
    urgent: z.boolean(),
    important: z.boolean(),
    /** Whether the user has chosen the task's place on the Matrix. */
    placed: z.boolean(),
    mood: z.literal(MOODS).nullable(),
    lucid: z.boolean(),
    tags: z.array(text(1, LIMITS.tagText)).max(LIMITS.tags),
    entryDate: z.iso.date(),
    /** Minutes east of UTC where the entry was made, to show its clock time. */
    utcOffsetMin: within({ min: -1440, max: 1440 }),
    /** Set on a copy that keeps the text which lost a sync conflict. */
    conflictOf: id.nullable(),
    completedAt: moment.nullable(),
    createdAt: moment,
  }),
  checklistItems: z.object({
    ...common,
    entryId: id,
    text: text(1, LIMITS.itemText),
    done: z.boolean(),
    sortOrder: z.int(),
  }),
  recordings: z.object({
    ...common,
    entryId: id,
    /** Only the server sets this, once it holds the audio. */
    remoteKey: z.string().max(64).nullable(),
    mediaType: z.enum(MEDIA_TYPES),
    durationSec: z.number().min(0),
    sizeBytes: z.int().min(0),
    levels: z.array(within({ min: 0, max: 100 })).max(LIMITS.levels),
    transcript: text(0, LIMITS.body),
    createdAt: moment,
  }),
  focusSessions: z.object({
    ...common,
    entryId: id.nullable(),
    phase: z.enum(FOCUS_PHASES),
    plannedMin: within({ min: 1, max: SETTING_RANGES.workMin.max }),
    startedAt: moment,
    pausedAt: moment.nullable(),
    /** Time spent in pauses that have ended. */
    pausedMs: z.int().min(0),
    endedAt: moment.nullable(),
    completed: z.boolean(),
  }),
  settings: z.object({
    ...common,
    workMin: within(SETTING_RANGES.workMin),
    shortBreakMin: within(SETTING_RANGES.shortBreakMin),
    longBreakMin: within(SETTING_RANGES.longBreakMin),
    sessionsBeforeLong: within(SETTING_RANGES.sessionsBeforeLong),
    defaultKind: z.enum(KIND_CHOICES),
  }),
}

export type TableName = keyof typeof rowSchemas
export type Rows = { [T in TableName]: z.infer<(typeof rowSchemas)[T]> }
export const TABLE_NAMES = Object.keys(rowSchemas) as TableName[]

export type Project = Rows['projects']
export type Entry = Rows['entries']
export type ChecklistItem = Rows['checklistItems']
export type Recording = Rows['recordings']
export type FocusSession = Rows['focusSessions']
export type Settings = Rows['settings']

/** The name of a recording's file, on the phone and as its remote key. */
export function audioFileName(id: string, mediaType: MediaType): string {
  return `${id}.${mediaType.slice('audio/'.length)}`
}
