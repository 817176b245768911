const UNSTORABLE =
  // eslint-disable-next-line no-control-regex
  /\u0000|[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g

/** Drops NUL and lone surrogates, which PostgreSQL refuses or alters. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE, '')
}

/** Length in code points, the unit of every limit on text. */
export function textLength(text: string): number {
  return Array.from(text).length
}

export function fitsWithin(text: string, limit: number): boolean {
  return text.length <= limit || textLength(text) <= limit
}

export function cutText(text: string, limit: number): string {
  return text.length <= limit ? text : Array.from(text).slice(0, limit).join('')
}

export function singleLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ').trim()
}
