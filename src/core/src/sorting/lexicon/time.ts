import { phrases, wordSet } from '../language/phrases'

function byName(names: string): ReadonlyMap<string, string> {
  return new Map(
    names.split(/,\s*/).flatMap((line) => {
      const forms = line.split(' ')
      return forms.map((form) => [form, forms[0] ?? form] as const)
    })
  )
}

export const WEEKDAYS =
  byName(`monday mon, tuesday tue tues, wednesday wed weds,
  thursday thu thur thurs, friday fri, saturday sat, sunday sun`)

export const MONTHS =
  byName(`january jan, february feb, march mar, april apr, may,
  june jun, july jul, august aug, september sep sept, october oct, november nov,
  december dec`)

/** Words that lead up to a date or a time and leave the title with it. */
export const TIME_PREPOSITIONS = phrases(`
  sometime? on|at|by|before|around|until|till|til|after|for|between|from
  at|by|for around|about|like|approximately|exactly, no|not later than, on or before
  starting|beginning on|from|at?, sometime, some time, early, later`)

export const TIME_AFTERWORDS = phrases(
  'sharp, ish, or so, at the latest, latest, on the dot'
)

/** Verbs that an "on" may complete: "put the heating on". */
export const SWITCHING = wordSet(
  'put turn switch leave keep try pass log sign get move carry work'
)

export const CORRECTIONS = phrases(`
  no, nope, wait, sorry, oops, oh, actually, or? rather, i mean|meant
  lets? make it|that, scratch that, change that to, or actually|no, hang on`)

/** After a number, these show that it counts something other than hours. */
export const COUNTED = wordSet(`
  more other new different extra percent per people quid euro dollar pound grand k
  hundred thousand million each of x star inch foot feet mile hour minute day week
  month year page point`)

export const STREETS = wordSet(
  'street st road rd avenue ave lane boulevard blvd terrace square'
)

/** Names that only contain a day. */
export const NOT_DATES = phrases(`
  black|good|casual friday, cyber monday, ash wednesday, taco|shrove|ruby|super tuesday
  palm|easter|mothering sunday, easter monday
  sunday times|school|roast|paper|best, saturday night live|fever
  friday night lights, monday|thursday|sunday night football, wednesday addams
  usa|psychology today, today|tonight show, tomorrow never, edge of tomorrow`)
