import { phrases, wordSet } from '../language/phrases'

export const DETERMINERS = wordSet(`
  a an the my our your his her their this these those some any all every each
  another both no`)

export const PREPOSITIONS = wordSet(`
  about above across after against along among around as at before behind below
  beside between by despite during for from in inside into like near of on onto
  outside over per re regarding since than through till to toward towards under
  until via with within without`)

export const CONJUNCTIONS = wordSet('and but or so then also plus')

export const CLAUSE_OPENERS = wordSet(`
  that if whether when whenever where which who whose what whats why how because
  cause while whilst once unless although though before after since until so but
  saying`)

export const SUBJECTS = wordSet(`
  i im ive ill id we weve you youre he hes she shes it its they theyre there
  theres thats heres`)

export const OBJECT_PRONOUNS = wordSet('me us him her it them myself')

export const PARTICLES = wordSet('up out off down back away')

export const ADVERBS = wordSet(`
  up out off down back away again please too not now just only even still very
  maybe actually sorry instead latest sharp twice today tonight tomorrow
  yesterday next here thanks dont`)

export const PEOPLE = wordSet(`
  mum mom mummy mommy mother dad daddy father parents grandma grandpa gran granny
  grandad nan nana sister brother wife husband partner son daughter kids children
  aunt auntie uncle cousin boss friend friends family everyone landlord professor
  dr doctor dentist plumber`)

export const HESITATIONS = wordSet('um umm ummm uh uhh uhm er erm hmm hm ah')

/** What people say before they get to the point. */
export const OPENINGS = phrases(`
  ok, okay, so, oh, ugh, wow, phew, omg, good morning, hey, hi, yeah, yes, yep, alright, all right, right now
  and, but, also, then, anyway, actually, basically, honestly, just, please, pls, kindly
  lets see, let me see|think, you know, i mean, by the way, before i forget
  one more thing, another thing, quick one, hey|ok|okay? siri|alexa, hey|ok google
  can|could|would|will you, id|i would? like|want|need you to`)

/** Openings, unless they describe what follows: "right front tyre". */
export const LOOSE_OPENINGS = wordSet('well right now like first')

/** Common words in other languages too, so they do not show that a text is English. */
export const FOREIGN_LOOKALIKES = wordSet(`
  a also am an are as at by come do for had has he her i im in is me no of on over
  per plus post so to via was we will`)

export const CLOSINGS = phrases(`
  please, thanks, thank you, cheers, ok, okay, thats it|all, as well, i think|guess`)
