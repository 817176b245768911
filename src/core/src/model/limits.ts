import { DAY, MINUTE, SECOND } from '../time'

export const LIMITS = {
  projectName: 40,
  title: 120,
  suggestedTitle: 60,
  body: 20_000,
  itemText: 200,
  items: 100,
  tags: 10,
  tagText: 30,
  levels: 64,
  minRecordingMs: SECOND,
  maxRecordingMs: 5 * MINUTE,
  freeRecordingsAMonth: 20,
  uploadBytes: 12 * 1024 * 1024,
  purgeAfterMs: 30 * DAY,
} as const

export const SETTING_RANGES = {
  workMin: { min: 5, max: 90 },
  shortBreakMin: { min: 1, max: 30 },
  longBreakMin: { min: 5, max: 60 },
  sessionsBeforeLong: { min: 2, max: 8 },
} as const
