/** The clause for `readSummaries`. */
export function newestNotes(limit: number): string {
  return `WHERE deleted = 0 AND kind = 'note' ORDER BY createdAt DESC LIMIT ${limit}`
}
