import { randomUUID } from 'node:crypto'

/** As if this many recordings had been saved this month, and since deleted. */
export async function useUpRecordings(phone, count) {
  const now = await phone.page.evaluate(() => Date.now())
  for (let index = 0; index < count; index++) {
    await phone.sql(
      `INSERT INTO recordings (id, entryId, deleted, mediaType, durationSec, sizeBytes, createdAt, levels, transcript)
       VALUES (?, ?, 1, 'audio/wav', 2, 0, ?, '[]', '')`,
      [randomUUID(), randomUUID(), now]
    )
  }
  await phone.restart()
}
