import { phrases, wordSet } from '../language/phrases'

/** At the start of a sentence, these are nearly always a command. */
export const PLAIN_VERBS = wordSet(`
  accept activate add adjust amend analyse analyze announce annotate apologise
  apologize apply approve arrange arrive ask assemble assess assign attach attend
  authorise authorize bake bathe begin boil borrow brainstorm bring buy calculate
  calibrate cancel carry celebrate choose cite clarify collect come compare compile
  complain complete compose configure confirm congratulate connect consolidate
  consult continue convert coordinate create deactivate debug decide declutter
  decline decorate defrost delegate delete deliver deploy descale develop dig
  disable disconnect discuss disinfect dispose distribute do donate draw eat enable
  enquire enrol enroll ensure enter escalate evaluate explain explore extend fetch
  fertilise fertilize fill finalise finalize find finish fold gather generate get
  give go grab hang hem hire identify implement improve inflate inform inquire
  inspect install introduce investigate invite join keep learn leave lend listen
  locate look make marinate meditate meet memorise memorize mend migrate mow
  negotiate notify nudge obtain organise organize pay pick pray preheat preorder
  prep prepare proofread prune publish put read reapply rearrange reassemble rebook
  reboot rebuild recharge recheck reconcile recycle redeem redo reduce refactor
  refill refinance refresh register rehearse reimburse reinstall remind remove rename
  renew reorder reorganise reorganize repaint repay replace reply repot reread
  reschedule resend reserve reset resolve respond restart restock restore resubmit
  retrieve revise revisit rewrite rinse rotate rsvp sanitise sanitize save say
  scrub see select sell send settle sew sharpen shred skim soak solve speak spend straighten
  submit subscribe summarise summarize sweep take teach tell thank thaw throw tidy
  tighten transcribe translate try unblock unclog uninstall unload unlock unpack
  unplug unsubscribe upload validate verify wake wear weigh wipe withdraw write`)

/** These start a command too, unless they turn out to be a subject. */
export const NOUN_LIKE_VERBS = wordSet(`
  address answer archive audit back backup balance bleach block book brief browse
  brush budget build burn call catch caulk change charge chase chat check chop claim
  clean cleanup clear clip close commit contact cook copy correct count cover cut
  deal deposit design dm document download draft drain drill drink drive drop dry
  dump dust dye edit email empty estimate exchange exercise export facetime fax feed
  figure file fit fix flag flip floss flush follow format forward frame freeze fry glue
  google grade grill groom hand head help hold hook hoover host import invoice iron
  jog label launch let lift list load lock log lookup mail mark measure mention
  merge message mix mop mount move mulch offer oil open order outline pack paint
  patch pause pencil phone photocopy photograph pickup ping pitch place plan plant play
  plug polish post postpone practice practise present price print process pull pump
  purchase push raise rake reach record redesign refund release rent repair report
  request research return review ring roast roll run sand scan schedule seal search
  service set setup shampoo share shave ship shop shovel show shower shut sign
  sketch skip slack sort split spray stain start steam stock stop store stretch study
  swap swim swing switch sync talk tape test text top touch track train transfer
  treat trim tune turn type update upgrade use vacuum visit volunteer vote walk wash
  watch water wax weed whatsapp wire wish work workout wrap`)

/** Errands so common that they start a new one even with no pause before them. */
export const ERRAND_VERBS = wordSet(
  'call email text book clean wash fix return print feed walk order check'
)

/** Commands whose first word alone would not be one. */
export const COMMAND_PHRASES = phrases(`
  think about|of|through, have a look|word|chat|think|go, double|cross|fact|spell check
  circle back, loop in, deep|spring clean, proof read, pre order|book, e mail, be at|ready|home
  re send|book|order|read|write|run|check|schedule|submit|do|upload, wait for`)

/** After a plural, these show that it was a subject: "Oil prices drive inflation". */
export const PLURAL_VERBS = wordSet(`
  take make drive reduce cause help tend need seem feel cost keep improve increase
  affect vary depend matter`)

/** Openings where the first word only looks like a command. */
export const NOT_COMMANDS = phrases(`
  ${[...NOUN_LIKE_VERBS].join('|')} of|number|recommendation|idea|suggestion|tip|quality
  book club|title|recommendations, call|review notes from, plan b, back in|when|home|at|to|door|pain
  work today|wifi|phone|address|laptop, water pressure|temperature|meter|boils|freezes
  train times|station|ticket|fare|platform, test results|score, store|shop hours
  check|pick|drop|sign in|out|up|off time|is|was|starts|closes, open question|source|until
  do i|we|you|they|not, let me|us|there, come to think, say what|you|we, thank god|goodness|you
  keep in mind, turn|turns out that|the|i|it, look i|we|its|at this|that, see i|we|you
  take away from, take home message, love|hate|loving|imagine|suppose|consider|forgot|half
  research shows|suggests|says, read somewhere|that, mark|pat says|said|likes|thinks`)

export const MODALS = wordSet(
  'can cant could couldnt will wont would wouldnt should shouldnt might must didnt doesnt'
)

/** Forms that need a subject before them. */
export const FINITE_VERBS = wordSet(`
  is isnt are arent was wasnt were werent am has hasnt have havent had does doesnt
  did didnt will wont would wouldnt could couldnt cant cannot should shouldnt might
  must seems seemed feels felt looks sounds tastes costs takes took goes went comes
  came gets got makes means says said thinks knows likes loves hates prefers wants
  needs lives works opens closes starts begins ends leaves arrives departs runs
  lasts expires includes contains requires uses keeps helps happens depends belongs
  recommends recommended suggests owes becomes gives allows causes improves reduces
  increases weighs fell rose shows offers serves`)

export const IRREGULAR_PASTS = wordSet(`
  was wasnt were werent had did didnt couldnt went got made took came saw met felt
  ate drank ran swam slept woke spent bought brought caught taught thought told said
  gave found lost won left kept sat stood spoke wrote drove rode flew fell broke
  began built sent paid heard held knew forgot sang drew threw wore hung became
  chose grew sold lent hid used been dreamt died tied lied`)
