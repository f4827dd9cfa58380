import { createWordSet } from "./createWordSet";

const UNAMBIGUOUS = `accept activate add adjust adopt amend analyse analyze announce
apologise apologize apply approve arrange ask assemble assess assign attach attend bake
bathe borrow bring build buy calculate calibrate cancel carry choose clarify collect
compare compile complete configure confirm connect consolidate consult convert create
deactivate decide declutter decorate defrost delete deliver descale develop deworm
disable disconnect discuss disinfect dispose donate dye edit enable enquire enrol enroll
ensure enter evaluate examine explain extend fetch fill finalise finalize find finish
fix follow gather get give hang hire identify implement inform inquire inspect install
investigate invite join launder learn locate make meet memorise memorize mend migrate
modify mow negotiate notify obtain organise organize pay pick prepare proofread prune
publish reapply rearrange reattach rebook rebuild recharge reconcile recycle redeem redo
refinance register rehearse reimburse reinstall remind remove rename renew reorder
reorganise reorganize repaint repay replace repot reschedule resend reserve resolve
respond restock restore resubmit retake retrieve revise rewrite rotate sanitise sanitize
sell send settle sew sharpen shred submit subscribe summarise summarize take teach telephone tell
thaw tidy tighten translate unblock unclog uninstall unload unpack unplug unsubscribe
validate verify volunteer withdraw write`;

const NOUN_LIKE = `address air answer archive audit back backup balance bill bin bleach
bleed block boil book box brief brush budget bump call cash catch caulk change charge
chase check chop chuck circle claim clean clear clip close comb contact cook copy correct count
cover cut debug defer deploy deposit design dig dispute dm do download draft drain draw
drill drive drop dry dump dust email e-mail empty escalate estimate exchange exercise
export facetime fax feed fertilise fertilize figure file film fit flag flip floss flush
fold format forward frame freeze fuel fw fwd glue go grab grade grease grind groom grout
hand haul head heat help hem hoover host hunt import insure interview invoice iron issue
jot label laminate launch leave lend licence license lift line link list listen load lock
lodge log look lube mail map marinate mark measure meditate merge message mix mop mount
move msg mulch nip note nudge offer oil open optimise optimize order outline pack package
paint patch peel phone photocopy photograph ping pitch place plan plant plug polish pop
post pot practice practise pray preheat preorder prep present press price prime print
process program pull pump purchase purge push put quote rake reach read reboot record
refill refresh refund release rent repair reply report request research reset restart
return review ride ring rinse roll rsvp run salt sand save scan schedule scoop scrape
scrub seal search secure see service set shampoo share shave shift ship shop shovel
shower shut sign sketch soak sort source sow speak split spray stain start steam stock
stop store stretch strip study swap sweep swing switch sync tackle talk tape test text
thank throw tie top toss touch track trade train transcribe transfer trim try tune turn
txt type unlock update upgrade upload use vacuum venmo view visit vote walk wash watch
water wax weed weigh whatsapp wind wipe wire work worm wrap zelle`;

/** Verbs that are rarely nouns, so that one can start a clause without a connector. */
export const UNAMBIGUOUS_VERBS = createWordSet(UNAMBIGUOUS);

export const ACTION_VERBS = createWordSet(
  UNAMBIGUOUS,
  NOUN_LIKE,
  "chk deal drink eat",
);

/** Verbs whose past tense has the same spelling. */
export const TENSELESS_VERBS = createWordSet(
  "cut put read reset set shut split",
);

export const MEETING_VERBS = createWordSet("attend meet see visit");

/** Verbs whose object can be a whole clause: "tell Sam I am late". */
export const MESSAGE_VERBS = createWordSet(
  "ask check confirm email ensure let make message msg remind tell text txt",
);

/** Verbs that also name goods: "buy bread and paint brushes". */
export const PRODUCT_VERBS =
  createWordSet(`air bin bleach brush chop cook cut drill dry
dust file glue hand iron light mix mop oil paint phone plant polish salt shampoo spray
tape water wax wipe wrap`);

export const SHOPPING_VERBS = createWordSet(
  "bring buy get grab need order pack pick",
);

/** Verbs that make an obligation a remark: "I must say", "should have been". */
export const STATE_VERBS =
  createWordSet(`accept admit agree appreciate be believe
breathe calm chill confess cope cry die enjoy face feel forgive have hope know laugh lie
like live love mean never not realise realize relax rest say scream seem sleep stay stop
suffer survive pee think trust understand vent wait win wonder worry`);

export const AUXILIARY_VERBS =
  createWordSet(`ain't am are aren't can can't cannot could
couldn't did didn't does doesn't don't had hadn't has hasn't have haven't is isn't may
might must shall should shouldn't was wasn't were weren't will won't would wouldn't`);

/** Present forms that are rarely plural nouns. */
export const PRESENT_VERBS =
  createWordSet(`aches arrives becomes begins believes brings
closes comes costs eats ends equals expires feels finishes gets gives goes happens hates
helps hurts keeps knows leaves likes lives looks loves makes means needs opens reckons
renews runs says seems sleeps smells sounds starts stinks sucks takes tastes tells thinks
turns wants works`);

/** The base form of each irregular past tense and participle. */
export const BASE_FORM_BY_PAST = new Map(
  `ate:eat awoke:awake became:become began:begin been:be bought:buy broke:break
brought:bring built:build came:come caught:catch chose:choose chosen:choose dealt:deal
did:do done:do drank:drink drew:draw drove:drive dug:dig eaten:eat fed:feed fell:fall
felt:feel flew:fly forgot:forget found:find gave:give given:give gone:go got:get
gotten:get grew:grow had:have heard:hear held:hold hid:hide hung:hang stuck:stick kept:keep knew:know
learnt:learn left:leave lent:lend lost:lose made:make met:meet paid:pay ran:run rang:ring
rode:ride rung:ring said:say sang:sing saw:see seen:see sent:send slept:sleep sold:sell
spent:spend spoke:speak spoken:speak stood:stand swam:swim swept:sweep taken:take
taught:teach thought:think threw:throw thrown:throw told:tell took:take was:be went:go
were:be woke:wake won:win wore:wear written:write wrote:write`
    .split(/\s+/)
    .map((pair) => pair.split(":")),
);
