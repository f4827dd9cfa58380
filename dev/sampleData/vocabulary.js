function splitWords(text) {
  return text.trim().split(/\s+/);
}

function splitLines(text) {
  return text.trim().split(/\s*[|\n]\s*/);
}

export const ACTIONS = splitLines(`
  Call about | Ask about | Book | Pay for | Check | Sort out | Look into | Cancel
  Renew | Pick up | Don’t forget | Reply about | Make a list for | Plan | Move
  Idea for | Still thinking about | Follow-up on | Find the e-mail about | Finish`);

export const SUBJECTS = splitLines(`
  the dentist appointment | the garden beds | the electricity bill | the bike
  the library books | the prescription | the weekend trip | the tax return
  the birthday present | the team meeting | the kitchen shelf | the passport
  the train tickets | the car insurance | the grocery order | the boiler service
  the pottery class | the vet visit | the café booking | the budget | the parcel
  the spare keys | the project draft | the laundry | the eye test | the rent`);

export const TIMES = splitLines(`
  today | tomorrow | before Friday | this weekend | after lunch | next week
  on Monday | at 10:30 | by the end of the month | when there’s a quiet moment`);

export const INTERNATIONAL_SENTENCES = splitLines(`
  Crème fraîche and jalapeños for Sunday. | Llamar al médico mañana.
  Die Straße ist am Montag gesperrt. | Pociąg do Łodzi o ósmej.
  Купить хлеб и чай. | Εισιτήρια για την Αθήνα. | Mua cà phê sữa đá.
  周末去公园散步，顺便买水果。 | 金曜日に図書館で本を返す。 | 주말에 빨래하기
  วันเสาร์ไปซื้อผลไม้`);

export const EMOJI = splitWords("🌱 💡 🎂 ☕ 💊 ⭐ ❤️ 👍🏽 🧑‍🍳 🇵🇹");

export const TAGS = splitWords(`
  home work ideas health garden money family shopping reading travel recipes
  errands friends music admin study pets exercise sleep gifts films repairs car
  journal writing school holiday therapy café someday side-project 旅行`);

// In descending order of frequency.
const COMMON_WORDS = splitWords(`
  the to and a of I it for in is that on with my this but not be have so at if
  about need just maybe was can more before after then when get some time think
  again really should could one out up from day good new next last still too
  feel make take try keep ask call buy check start remember work home week today
  morning evening tomorrow idea list thing better small first later because it’s
  don’t I’m people money water coffee walk sleep lunch dinner milk bread book
  phone message meeting project plan garden kitchen doctor friend family weekend
  tired quiet easy hard early late busy calm happy worried ready finished open
  read write send order clean cook move change finish leave bring return print
  window table paper letter photo music train ticket office school market river
  tomatoes seeds paint shelf laundry recipe soup rice apples batteries charger
  receipt invoice deadline question answer reason habit energy break routine
  birthday holiday neighbour appointment prescription insurance password budget
  chapter podcast sketch notebook blanket jacket umbrella bicycle library parcel`);

const ONSETS = splitWords("b br c ch d f g gr h j k l m n p pl r s st t v w");
const NUCLEI = splitWords("a e i o u ar en il or ow ea");
const ENDINGS = splitWords("n t l ck ns ry ton ley ford ing er ment");
const RARE_WORD_COUNT = 30000;

/** Common English words, then invented names that form the long tail. */
export function createVocabulary(random) {
  const words = new Set(COMMON_WORDS);
  while (words.size < COMMON_WORDS.length + RARE_WORD_COUNT) {
    const syllables = Array.from(
      { length: random.getInteger(1, 2) },
      () => random.pickUniform(ONSETS) + random.pickUniform(NUCLEI),
    );
    words.add(syllables.join("") + random.pickUniform(ENDINGS));
  }
  return [...words];
}
