import {
  type SortInput,
  type SortResult,
  sortTranscript,
} from '@voice-do-diary/core/sorting'

export function smartSort(input: SortInput): SortResult {
  return sortTranscript(input)
}
