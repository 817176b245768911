import { phrases, wordSet } from '../language/phrases'

const REALLY = 'really|still|also|just|definitely|probably|urgently|absolutely?'
const LINK = 'to|that|about|of|for?'
const MAKE = 'set|create|add|make|schedule|put|send|give|get|need|want'

export const REMINDER_REQUESTS = phrases(`
  remind me|us again? ${LINK}, remind to, alert|notify me ${LINK}, be reminded ${LINK}
  can? i? ${MAKE} up|me|in? a|an|the? new|daily|weekly|monthly|recurring|repeating? reminder|reminders ${LINK}
  can? i? ${MAKE} up|me? a|an? reminder|alert|alarm|notification for me ${LINK}
  set|create up? a|an? alert|alarm|notification to|that|about
  help me to? remember to|that|about?, tell|remember me to`)

/** Ways of asking for a task that say nothing about what it is. */
export const TASK_LABELS = phrases(`
  todo|todos list?, to do list?, new? task to?, a? reminder ${LINK}, action item|items
  add|create|make a? new? task|todo to|for|called?, add a? to do to?
  add to my|the? todo|task list, add to my|the? to do list, things to do
  i? dont|mustnt|cant forget to|about|that?, i? do|must|lets not forget to|about|that?
  i ${REALLY} dont want to forget to|about|that?
  dont let me forget|miss to|about|that?, remember to, make|be sure to|i|we|you`)

export const TASK_LIST_TARGETS = phrases(`
  to|on|onto my|the todo|task|tasks list, to|on|onto my|the to do list, to my tasks|todos
  and? put|add it|that|this in|on|to my|the calendar|list
  and? add|put in|on|to my|the? calendar|schedule, in|on|to my calendar, to calendar`)

export const OBLIGATIONS = phrases(`
  i|we? ${REALLY} need|have|got|ought to, i|we|ive? ${REALLY} gotta
  ive|weve ${REALLY} got to, i|we have ${REALLY} got to, ill need|have to, i will need|have to
  i? ${REALLY} must|should ${REALLY}, i think|guess i need|have to, i think|guess i should
  id|i had? better, im|i am? supposed|meant to, im going|gonna to? need|have to
  i keep forgetting|meaning to, its? time to`)

/** An obligation in form only: "I have to say", "must have been". */
export const FIGURES_OF_SPEECH = phrases(`
  i|we|you|it|there|the, say, admit, confess, wonder, agree, be careful|aware|honest|nice|fine|the|a|an|about|around|enough|ok|okay
  have been|known|gone|done|left|said|seen|had|taken|fallen|dropped|slept`)

/** Here "got to" tells what happened, not what must be done. */
export const TREATS = phrases(
  'i|we? got to see|spend|meet|work|hang|play|sleep|bed|watch|talk|visit|enjoy|relax|eat'
)

/** These make a task only when a command follows. */
export const INTENTIONS = phrases(`
  i? ${REALLY} want|plan|promised to, i? wanna, someone|somebody needs|has to, id like to, i would like to, maybe, quickly, better`)

/** These make a task only when a date is named too. */
export const PLANS = phrases(
  'ill, i|we will, im|i am? going to, im? gonna, lets, we should|must'
)

/** Work taken on for someone else. */
export const PROMISES = phrases(`
  asked|asks|wants|needs|told|expects me to, i said|promised *? id, i told * id
  i said|told|promised *? i would, i promised *? to`)

/** These say when to do the command that follows them. */
export const OCCASIONS = phrases(`
  after, before, during, when|once|while|if i|im|we|it|its, once the, next time i|im
  on the|my way, at lunch|work|home`)

/** These say where, or what for, before a command. */
export const SETTINGS = phrases('at|from|for the|my? *')

export const NEEDS = phrases(`
  i|we? ${REALLY} need, were|im|are|am? almost|nearly|all? out of
  we|i|were|im|weve|ive? are|am|have? running|run|ran out|low of|on, we are out of, were? low on`)

export const THINGS_DUE = phrases(`
  is|are due|overdue, needs|need to be, has to be, have to be in|done|paid|back|sent|submitted|returned
  needs a|an? new, deadline is|for
  needs|need fixing|cleaning|washing|replacing|renewing|paying|doing|changing|cutting|mowing|watering|servicing|signing|booking`)

/** Left over when the date is taken from "essay due on Friday". */
export const DUE_ASIDES = phrases(
  'its|thats|theyre? due, it|that|which is due, the? deadline is'
)

export const DUE_WORDS = wordSet('due deadline overdue')

export const HAVING = phrases(
  'i|we have got? a|an, ive|weve got a|an, theres a|an, there is a|an'
)

export const APPOINTMENTS = wordSet(`
  appointment appt meeting meet interview exam exams test quiz midterm final finals
  presentation lecture seminar tutorial class lesson session workshop webinar
  conference call standup review demo dentist doctor doctors vet physio therapy
  haircut checkup flight lunch dinner breakfast brunch coffee drinks party wedding
  funeral concert game match practice rehearsal recital reservation viewing
  inspection delivery coming seeing visit shift calendar`)

/** A few words ending in one of these name a chore: "car tax renewal". */
export const CHORES = wordSet(`
  payment payments renewal appointment appt bill bills registration application
  repair repairs cleaning cleanup pickup shopping homework laundry dishes paperwork
  reservation reservations refill taxes`)
