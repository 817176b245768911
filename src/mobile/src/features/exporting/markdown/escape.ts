import { singleLine } from '@voice-do-diary/core/text'

// Only what Markdown would act on, so that the files read well as plain text.
function escapeLine(line: string): string {
  return line
    .replace(/[\\`*_[\]<>#|~$]|&(?=#?\w+;)/g, '\\$&')
    .replace(/^[-+=:]/, '\\$&')
    .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2')
    .replace(/^\s+/, (indent) => '\u00a0'.repeat(indent.length))
}

/** A user's text for a heading or a list item. */
export const inlineText = (text: string) => escapeLine(singleLine(text))

/** A user's text with its line breaks and indents, each line after `prefix`. */
export function blockText(text: string, prefix = ''): string {
  if (!text.trim()) return ''
  return text
    .trimEnd()
    .split(/\r\n?|\n/)
    .map((line) => escapeLine(line.trimEnd()))
    .map(
      (line, at, lines) => prefix + line + (line && lines[at + 1] ? '  ' : '')
    )
    .join('\n')
}
