import { createWordSet } from "./createWordSet";

export const HESITATIONS = createWordSet(
  "ah ehm eh em erm er hmm uh uhh uhm um umm ummm",
);

const STRONG_CONNECTOR = `also although anyway anyways because but otherwise oh ok okay
plus so though which wow`;

/** Connectors that always start a clause. */
export const STRONG_CONNECTORS = createWordSet(STRONG_CONNECTOR);

/** Connectors that can also join two objects of one verb. */
export const WEAK_CONNECTORS = createWordSet("and then");

/** Words without meaning at the start or the end of a to-do. */
export const FILLERS = createWordSet(
  STRONG_CONNECTOR,
  `absolutely actually again alright and argh asap aye basically btw crap damn def
definitely desperately eventually finally fuck gah god haha hey honestly important
just kindly lastly like literally lmao lol maybe now oi omg oof ooh oops please pls plz
prob probably prolly quickly really right secondly seriously shit shoot sigh still tbh
then totally ugh urgent urgently well ya yeah yep yes yo`,
);

export const SUBJECTS =
  createWordSet(`he he's i i'd i'll i'm i've it's she she's that's
there's they they'd they'll they're they've we we'd we'll we're we've you're`);

export const OBJECT_PRONOUNS = createWordSet("it that them these this those");

const DETERMINER = `a all an another any both each every her his my our some that the their
these this those your`;

export const DETERMINERS = createWordSet(DETERMINER);

const PREPOSITION = `about across after along around at before behind between by during for from in inside into
near of on onto over per re through til till to under until via with without`;

export const PREPOSITIONS = createWordSet(PREPOSITION);

export const PARTICLES = createWordSet(
  "away back down in off on out over through up",
);

const SUBORDINATOR = `after as before how if once since than that unless until what when
whenever where whether while who why`;

export const SUBORDINATORS = createWordSet(SUBORDINATOR);

/** Words that need a following word, so that neither a clause nor a title ends with one. */
export const INCOMPLETE_WORDS = createWordSet(
  PREPOSITION,
  "a an and as every go gotta help if let me must my not or our should the their your",
);

/** Other words that precede "the" without being an action. */
export const NON_ACTION_WORDS =
  createWordSet(`above against almost among apparently beat
behold below beside beyond blame bloody consider despite embrace except forget half hear
hello hit ignore imagine lose meanwhile nearly notice only outside past quite remember
screw sometimes such throughout toward twice upon welcome within yet`);

export const NEGATIONS =
  createWordSet(`can't cannot couldn't didn't doesn't don't isn't
never no nobody not nothing shouldn't wasn't won't wouldn't`);

/** Words that make a phrase a feeling, an opinion, a record or the weather. */
export const REMARK_WORDS =
  createWordSet(`again alone already always amazing angry annoying
anxiety anxious awesome awful bad beautiful best better big bleh bless boring brilliant brutal
busy calm chaos cold combo cool crazy cute delicious depressed done drained dreading
dream early easy energy enjoying ever everything excited exhausted exhausting fantastic favorite
favourite feel feeling finally fine fog forecast frost fun funny glad good gorgeous grand
grateful great grumpy happiness happy hard hate headache hope hopefully hoping horrible
hot hungry idea joy knackered lazy life lonely long love lovely loving meh mess migraine
miserable miss missing mood much nervous nice nightmare overwhelmed pain panic password
peaceful perfect pin pleasant poor productive proud pw quiet rain raining rainy relaxing
rough sad scared shattered sick sleepy slow snow sore storm stress stressful struggling
such sunny sunrise sunset sunshine surprise tasty terrible thankful thanks thinking tired
too tough unexpected useless very weather weight weird wish woo wonderful worried worse worst
yay yesterday yummy`);

/** Words that name or count days and times. */
export const DATE_WORDS =
  createWordSet(`afternoon am apr april aug august daily day dec
december eod evening feb february fortnight fri friday hour hours jan january jul july jun
june mar march midday midnight mins minutes mon monday month monthly months morning night
noon nov november o'clock oct october pm sat saturday sep sept september sun sunday thu
thur thurs thursday tmr tmrw tmw today tomorrow tomoz tonight tonite tue tues tuesday wed
wednesday weds week weekday weekend weekly weeks days`);

/** Words that belong to a date phrase only beside one of DATE_WORDS or a number. */
export const DATE_LINK_WORDS =
  createWordSet(`a after an and around at before by couple
eight eleven end every few first five for four half in later may mid next nine of on one
past quarter seven six ten the thing thirty this three twelve twenty two`);

/** The standard spelling of abbreviations and of contractions without an apostrophe. */
export const SPELLING_BY_VARIANT = new Map(
  `&:and +:and 2do:todo abt:about b4:before bc:because cant:can't cos:because coz:because
cuz:because didnt:didn't doesnt:doesn't dont:don't gota:gotta hav:have havent:haven't
im:i'm isnt:isn't its:it's ive:i've ned:need neeed:need remeber:remember rember:remember
shld:should shoud:should thats:that's theres:there's theyre:they're tommorow:tomorrow
tommorrow:tomorrow tomorow:tomorrow w:with wasnt:wasn't wont:won't`
    .split(/\s+/)
    .map((pair) => pair.split(":")),
);
