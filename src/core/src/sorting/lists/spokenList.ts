import type { Word } from '../language/words'

export interface SpokenList {
  items: Word[][]
  /** The list's own name, such as "shopping list", which titles the task. */
  heading?: Word[]
  /** Words that only hold the list together: "put … on my". */
  framing?: Word[]
}
