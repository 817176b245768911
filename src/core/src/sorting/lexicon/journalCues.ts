import { anyOf, phrases, wordSet } from '../language/phrases'

const DREAM = 'dream|dreams|nightmare|nightmares'
const DREAMT = 'dreamt|dreamed|dremt|drempt|dreampt'
const VERY = 'really|very|so|super|pretty|quite|such|most|bit|totally|just?'
const DREAMLIKE = anyOf(`
  weird weirdest strange strangest odd oddest bizarre crazy craziest wild vivid
  lucid bad worst scary horrible awful terrible terrifying creepy funny lovely nice
  beautiful amazing intense recurring same long short anxiety stress fever flying
  falling another second first last sad`)
const DAYLIKE = anyOf(`
  good great nice lovely wonderful amazing fantastic perfect beautiful brilliant fun
  best bad rough tough hard long awful terrible horrible worst busy hectic crazy
  quiet slow lazy relaxing calm peaceful productive unproductive stressful
  exhausting tiring frustrating boring weird strange emotional mixed decent`)
const MOODS = anyOf(`
  happy sad tired exhausted drained anxious nervous worried stressed overwhelmed
  grateful thankful blessed proud excited lonely angry upset frustrated annoyed
  disappointed relieved calm content hopeful homesick heartbroken depressed
  miserable motivated unmotivated restless guilty burnt burned glad`)
const DAY_PART = 'day|morning|afternoon|evening|night|week|weekend'

export const DREAM_LABELS = phrases(`
  dream journal|diary|log|entry|report|note entry?, log|record a|my dream, new dream
  last nights ${DREAM}, ${DREAM} from? last night`)

/** These tell a dream only as the first words. */
export const DREAM_OPENINGS = phrases(`
  ${DREAMT}, i? woke up ${DREAMT}, dream|nightmare about|where|that|of|in|again|with|i|we|my, i dream i|im|that|we|my
  a|an|the|that? ${VERY} ${DREAMLIKE} ${DREAMLIKE}? ${DREAM}, false awakening, sleep paralysis again|last`)

export const DREAM_TELLINGS = phrases(`
  i|ive have|had? just|also|once|recently|then? ${DREAMT}, night|and|then ${DREAMT}
  i was|kept|keep|am dreaming, im dreaming, i dream that|i|im
  i|ive? just|keep? had|having|have a|an|the|this|that|another|some|two? ${VERY} ${DREAMLIKE}? ${DREAMLIKE}? ${DREAM}
  i? had a|an|this *? *? dream, in my|the|this|that|one ${DREAMLIKE}? dream|nightmare
  i? woke|woken|awoke up? from a|an|the|this|my *? ${DREAM}
  ${DREAM} where, ${DREAM} in which, ${DREAM} i had, ${DREAM} last night, last nights ${DREAM}
  the|this|my last|recent? dream was|started|began|ended|changed|shifted|involved|took
  the|my dream last night was, i? remember a|the|my|one dream, it was all|just|only? a dream, became|went|got fully? lucid
  remember|recall from|of|about the|my|that dream`)

/** Dreams and nightmares that nobody had while asleep. */
export const WAKING_DREAMS = phrases(`
  dream job|house|home|car|holiday|vacation|team|wedding|school|come|role|trip|kitchen|catcher|client|big
  nightmare day|week|commute|journey|time|client|scenario|shift|morning|parking|getting|trying|finding
  nightmare of a, always|never|long ${DREAMT}, ${DREAMT}|dream|dreaming of becoming|owning|opening
  dream was|is to, ${DREAM} in|about colour|color`)

/** What comes between the mention of a dream and what happened in it. */
export const DREAM_LINKS = phrases(`
  that, where, about, of, in which, again, and, last night, lastnight, tonight, today
  this morning, the other night, it was about, dream, nightmare`)

export const DIARY_LABELS = phrases(`
  dear diary|journal,  diary|journal entry, for my|the diary|journal, gratitude journal|list|log`)

/** These tell one's day only as the first words. */
export const DIARY_OPENINGS = phrases(`
  today|yesterday|tonight was|wasnt|felt|went|started|sucked|flew|dragged, today has been, todays been
  this ${DAY_PART} was|felt, this ${DAY_PART} has been, last night was, what a|an *? ${DAY_PART}
  its|it has? been|was a|an|one ${VERY} *? ${DAY_PART}, one of those days, not a|my ${DAYLIKE} ${DAY_PART}
  such? a|an|another? ${VERY} ${DAYLIKE} ${DAY_PART}|sunday|saturday, first|last day at|back
  i|we? spent the|all|most|today, im|ive? been? feeling, i? felt, grateful|thankful for
  im|i am|feel? ${VERY} ${VERY} ${MOODS}, i feel a? ${VERY} good|great|better|awful|low|down|lost|like
  i? got back|home from, i? didnt|couldnt|barely sleep|slept
  i ${VERY} miss, proud of myself, cant sleep, i? cant stop thinking|crying|smiling
  a? bit of a|an * day
  three|3 good things, highlight|best part? of my|the day, today im|i am|feel|feeling? ${VERY} ${MOODS}`)

export const DAY_TELLINGS = phrases(`
  had such? a|an|the ${VERY} ${DAYLIKE} ${DAY_PART}|time|chat|talk|walk|dinner|lunch|workout|run|conversation|catch
  had so|a much|lot of? fun, made my day, made me feel? ${VERY} ${MOODS}, i felt|feel ${VERY} ${MOODS}|awful|terrible
  i cried, i|we had a|an big|huge? argument|fight|row, work|school|class was a? ${VERY} * today`)

export const RECENT_TIMES = phrases(`
  earlier? today, tonight, yesterday, last night|weekend, this morning|afternoon|evening|weekend
  all day|afternoon|evening|morning, after work|school|dinner|class`)

export const FIRST_PERSON = wordSet('i ive im we me my us our myself')

/** Things done that are said for the record, and not to tell one's day. */
export const RECORD_VERBS = wordSet(`
  parked lent loaned borrowed paid left hid stored weighed measured ordered changed
  said mentioned recommended suggested quoted agreed decided learned learnt`)

export const NOTE_LABELS = phrases(`
  a? quick|new|mental? note to my? self|myself that?, a? quick|new|mental? note that?
  make|take|add a quick? note that|of|to?, jot|write|note this? down that, write this down
  fyi, for the record, for future? reference, remember that, keep in mind that?`)

/** These open a note and belong in its title. */
export const NOTE_OPENINGS = phrases(`
  a|an|another|random|quick? idea|ideas, a|another|random|quick|shower thought, thought|thoughts on|for
  app|gift|business|story|blog|product|book|song|startup|essay|feature|podcast|video|dinner idea|ideas
  i had|have an idea, what if, i wonder, fun fact, recipe, quote|tip|question for|from
  notes from|on|for, meeting|lecture|class|interview|standup notes`)
