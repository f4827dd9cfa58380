import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createNote } from "../../notes/noteRepository";
import { searchNotes } from "../searchRepository";

async function searchBody(body, query) {
  const database = await createTestDatabase();
  await database.write((transaction) => createNote(transaction, { body }));
  const { results } = await database.read((transaction) =>
    searchNotes(transaction, { query }),
  );
  return results;
}

test.each([
  ["an accented word by plain letters", "buy a piñata", "pinata", "piñata"],
  ["a plain word by accented capitals", "new resume", "RÉSUMÉ", "resume"],
  ["a decomposed accent", "the pure\u0301e", "purée", "pure\u0301e"],
  ["Vietnamese without tone marks", "mua đậu phụ", "dau", "đậu"],
  ["ß by ss", "viele Grüße", "grusse", "Grüße"],
  ["ss by ß", "Fussball heute", "fuß", "Fussball"],
  ["ø by o", "ferry to Tromsø", "tromso", "Tromsø"],
  ["ł by l", "visit Wrocław", "wroclaw", "Wrocław"],
  ["dotless ı by i", "sarı kapı", "kapi", "kapı"],
  ["dotted İ by i", "to İzmir", "izmir", "İzmir"],
  ["Greek capitals by an accent and final sigma", "ΗΛΙΟΣ", "ήλιος", "ΗΛΙΟΣ"],
  ["Cyrillic in another case", "свежий хлеб", "ХЛЕ", "хлеб"],
  ["ё by е", "чай и мёд", "мед", "мёд"],
  ["a word inside Chinese text", "下午去银行取钱", "银行", "银行"],
  ["one Chinese character", "下午去银行取钱", "钱", "钱"],
  ["a Latin word inside Chinese text", "修理Kindle屏幕", "kindle", "Kindle"],
  ["a word inside Japanese text", "土曜に病院へ行く", "病院", "病院"],
  ["halfwidth katakana by fullwidth", "駅でﾊﾟﾝを買う", "パン", "ﾊﾟﾝ"],
  ["a word inside Thai text", "วันนี้กินข้าวที่บ้าน", "ข้าว", "ข้าว"],
  ["Korean before a particle", "오늘 학교에 가기", "학교", "학교"],
  ["Hindi by prefix", "किताबें लौटानी हैं", "किताब", "किताबें"],
  ["Arabic without vowel marks", "هذا كِتَاب", "كتاب", "كِتَاب"],
  ["Hebrew without vowel marks", "שָׁלוֹם לך", "שלום", "שָׁלוֹם"],
  ["an emoji that touches a word", "keys🔑by door", "🔑", "🔑"],
  ["a word that touches an emoji", "keys🔑drawer", "drawer", "drawer"],
  ["an emoji below U+FFFF", "more ☕ please", "☕", "☕"],
  ["an emoji without its variation selector", "so ☀️ out", "☀", "☀️"],
  ["an emoji without its skin tone", "bye 👋🏿", "👋", "👋🏿"],
  ["a curly apostrophe by a straight one", "can’t go", "can't", "can’t"],
  ["a straight apostrophe by a curly one", "can't go", "can’t", "can't"],
  ["a contraction without its apostrophe", "won’t fit", "wont", "won’t"],
  ["a word by an apostrophe that it lacks", "wont fit", "won't", "wont"],
  ["the word after an elision", "près de l’école", "ecole", "école"],
  ["a hyphenated word as written", "blue t-shirt", "t-shirt", "t-shirt"],
  ["a hyphenated word by its joined form", "no wi-fi", "wifi", "wi-fi"],
  ["a joined word by its hyphenated form", "no wifi", "wi-fi", "wifi"],
  ["separate words by their hyphenated form", "go on", "go-on", "go on"],
  ["the last part of a hyphenated word", "blue t-shirt", "shirt", "shirt"],
  ["a word that follows a hyphen", "use sort -r", "sort -r", "sort r"],
  ["a name that ends in ++", "install g++ first", "g++", "g++"],
  ["a name that ends in #", "song in F# minor", "f#", "F#"],
  ["a word after a plus sign", "salt+pepper", "pepper", "pepper"],
  ["a hashtag by prefix", "try #baking", "bak", "baking"],
  ["a lone currency symbol", "lent €20", "€", "€"],
  ["a lone dollar sign", "bring $ along", "$", "$"],
  ["a decimal number", "add 1.5 cups", "1.5", "1.5"],
  ["words around a colon", "idea: paint", "idea: paint", "idea paint"],
  ["a word after an unclosed quote", "perhaps not", '"perhaps', "perhaps"],
  ["operator words as text", "this or not", "OR NOT", "or not"],
  ["words in any order", "oil the gate", "gate oil", "oil gate"],
  ["a word beside NUL", "oil the gate", "\0gate\0", "gate"],
  ["a word beside a lone surrogate", "oil the gate", "gate\uD83D", "gate"],
  ["punctuation when it is the whole query", "went well :)", ":)", ":)"],
  ["an ellipsis by three full stops", "hmm… no", "...", "…"],
])("finds and highlights %s", async (_, body, query, expected) => {
  const [{ snippet }] = await searchBody(body, query);

  const matches = snippet.filter((segment) => segment.isMatch);
  expect(matches.map((segment) => segment.text).join(" ")).toBe(expected);
});

test.each([
  ["the middle of a word", "warm scarf", "car"],
  ["only one of two words", "oil the gate", "oil door"],
  ["only one of two Chinese terms", "苹果", "苹果 香蕉"],
  ["Chinese characters that are apart", "银色的行李", "银行"],
  ["Chinese characters across a full stop", "白银。行李", "银行"],
  ["unvoiced kana for voiced", "てんき", "でんき"],
  ["voiced kana for unvoiced", "かぎ", "かき"],
  ["й for и", "мой", "мои"],
  ["another emoji", "fresh 🍋", "🍊"],
  ["another flag with the same letters", "🇸🇪🇸🇪", "🇪🇸"],
  ["a plain word for a name that ends in ++", "go home", "g++"],
  ["two words for a contraction", "we do laundry, it seems", "it's"],
  ["the digits of a decimal number out of order", "5 eggs, 1 cup", "1.5"],
  ["a range for a number", "wait 2-3 days", "23"],
  ["punctuation marks that are apart", "note: (later)", ":)"],
  ["everything for an asterisk", "plain words", "*"],
])("does not match %s", async (_, body, query) => {
  expect(await searchBody(body, query)).toEqual([]);
});
