import { anyOf, phrases, wordSet } from '../language/phrases'

const LIST_NAMES = anyOf(`
  shopping grocery groceries packing supermarket pharmacy hardware costco errand
  errands chore chores`)

export const LIST_HEADINGS = phrases(`
  my|the|new? ${LIST_NAMES} list, checklist, groceries, errands
  things|stuff to buy|get|pack|bring`)
export const BUYING = phrases(`
  buy, purchase, order, reorder, pack, restock, shop|shopping for, stock up on`)
/** These take people and chores too, so what follows must include known goods. */
export const FETCHING = phrases(`
  get, grab, pick up, pickup, bring, take, fetch, collect, need, needs, add, out of, low on
  store|shop|shops|supermarket|market|pharmacy|chemist|stop for, stop|go|pop|swing by|at|to|into * for`)
export const LIST_MENTIONS = phrases(
  `${LIST_NAMES}? list|checklist, groceries, shopping, things|stuff to buy|get|pack|bring`
)
export const ADDING = wordSet('add put stick write include')
export const LIST_TARGETS = phrases(
  `to|on|onto|in my|the|our|a? *? *? list|cart|basket, for my|the|our ${LIST_NAMES} list`
)
export const NAMED_LISTS = phrases(`${LIST_NAMES} list`)
/** These say how or when to get a thing, and are no part of its name. */
export const AFTER_ITEMS = wordSet(
  'too please not online later soon again sometime next asap quickly'
)
/** Each is a whole errand by itself. */
export const ONE_WORD_ERRANDS = wordSet(`
  laundry dishes ironing vacuum vacuuming hoover dust dusting mop sweep bins trash recycling
  groceries gym workout taxes bills emails homework haircut dentist pharmacy bank`)
const TAKING_BACK = 'no wait|sorry, sorry? i mean'
export const RETRACTIONS = phrases(TAKING_BACK)
export const SEPARATORS = phrases(
  `and, also, plus, then, oh, maybe, as well as, ${TAKING_BACK}`
)
