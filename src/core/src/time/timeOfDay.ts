export interface TimeOfDay {
  hours: number
  minutes: number
}

/** Reads a time as people type it: "18:00", "6 pm", "6.30p.m.", "0930". */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const parts = /^(\d{1,2}?)[:.h]?(\d{2})?(?:([ap])\.?m?\.?)?$/.exec(
    text.toLowerCase().replace(/\s/g, '')
  )
  if (!parts) return null
  const hour = Number(parts[1])
  const minutes = Number(parts[2] ?? 0)
  const half = parts[3]
  if (minutes > 59 || hour > (half ? 12 : 23)) return null
  return { hours: half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour, minutes }
}
