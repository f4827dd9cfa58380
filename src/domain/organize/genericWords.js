const VERBS = `add answer arrange ask begin believe book bought bring brought buy call cancel change charge check choose clean
  clear close collect confirm cut decide drop eat email end feel felt figure fill find finish fix follow forget forgot found
  gave give grab guess happen hate hear heard help hold hope kept learn leave left lend listen live look lose lost love mean
  meet mention message met mind miss move open order organise organize paid pay phone pick plan play post prepare print pull
  push reach read remember remind remove renew replace reply return ring run running sat save saw schedule seem seen sell
  send sent set share show sign sit sort sound speak spend spent stand start stay stop talk text thank thought told took
  turn update use visit wait walk wash watch wear wish wonder work write wrote`;

const TIME_WORDS = `afternoon annual autumn daily date day due early earlier evening hour late later midday minute moment
  month morning night noon overdue season second spring summer time today tomorrow tonight week weekday weekend winter year
  yesterday monday tuesday wednesday thursday friday saturday sunday mon tue wed thu thur fri sun january february march
  april june july august september october november december jan feb mar apr jun jul aug sep sept oct nov dec`;

const MODIFIERS = `able actual ahead already anyway asap bad best better big bigger black blue bright broken brown cheap cheaper
  cold cool dark different easy empty extra favorite favourite final fine first free fresh front full funny good great green
  grey half happy hard heavy high hot huge important inside instead large light little long loud low main new nice old orange
  outside past pink possible pretty proper purple quick quiet ready real red right short simple slow small soft spare sure
  third tiny together top urgent usual warm weird white whole wrong yellow two three four five six seven eight nine ten`;

const NOUNS = `app appointment area bag bit bottom box boxes card case chance code copy corner couple detail door everyone fact
  floor form guy hand head home idea info issue item job key kind letter life line link list man middle name note number
  option page pair paper part people person photo piece place point price problem question reason reminder rest room round
  service shop side size spot step store story stuff table task test ticket todo top type version wall water window woman word
  world`;

/** English words that recur in unrelated notes, so that they never name a tag. */
export const GENERIC_WORDS = new Set(
  [VERBS, TIME_WORDS, MODIFIERS, NOUNS].join(" ").split(/\s+/),
);
