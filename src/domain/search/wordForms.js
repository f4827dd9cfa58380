import { stem } from "porter2";

const ENGLISH_WORD = /^[a-z]{3,24}$/;
const SUFFIXES =
  `e s es ed ing y ies ied ying ly al ic ion ions ation ations ate ates ated ating
  ment ments ance ence er ers ity ive ness ful`.split(/\s+/);
const DOUBLING_SUFFIXES = ["ed", "ing", "ation"];

// Forms that no suffix rule connects.
const IRREGULAR_GROUPS =
  `begin began begun; bite bit bitten; blow blew blown; break broke broken; bring brought; build built; burn burnt
  buy bought; catch caught; choose chose chosen; dig dug; draw drew drawn; drink drank drunk; drive drove driven
  eat ate eaten; fall fell fallen; feed fed; feel felt; find found; fly flew flown; forget forgot forgotten
  freeze froze frozen; give gave given; grow grew grown; hang hung; hear heard; hide hid hidden; hold held
  keep kept; learn learnt; leave left; lend lent; lose lost; meet met; pay paid; ride rode ridden; run ran
  sell sold; send sent; sing sang sung; sleep slept; speak spoke spoken; spend spent; steal stole stolen
  swim swam; take took taken; teach taught; tell told; throw threw thrown; wake woke; wear wore worn
  write wrote written; good better best; bad worse worst; child children; foot feet; half halves; knife knives
  leaf leaves; loaf loaves; man men; mouse mice; person people; scarf scarves; shelf shelves; tooth teeth
  wife wives; woman women; bus buses; apply application`
    .split(/[;\n]/)
    .map((group) => group.trim().split(" "));

// A query needs each word's forms several times, and stemming them is slow.
const formsByTerm = new Map();
const MAX_CACHED_TERM_COUNT = 32;

/** Generates spellings from the stem of `term`, and keeps those with the same stem. */
function listRegularForms(term) {
  const termStem = stem(term);
  // "batteries" has the stem "batteri", and "hoping" has "hope".
  const root = termStem.replace(/[ei]$/, "");
  const spellings = [
    term,
    termStem,
    ...SUFFIXES.map((suffix) => root + suffix),
    ...DOUBLING_SUFFIXES.map((suffix) => root + root.at(-1) + suffix),
  ];
  return spellings.filter((spelling) => stem(spelling) === termStem);
}

function generateWordForms(term) {
  if (!ENGLISH_WORD.test(term)) return [term];
  const forms = listRegularForms(term);
  const irregularForms = IRREGULAR_GROUPS.filter((group) =>
    group.some((word) => forms.includes(word)),
  ).flatMap((group) => [...group, ...listRegularForms(group[0])]);
  return [...new Set([...forms, ...irregularForms])];
}

/**
 * Returns `term` and its other English forms: "tax" and "taxed" for "taxes".
 * Some are not real words, which is harmless because they match nothing.
 */
export function listWordForms(term) {
  if (formsByTerm.size > MAX_CACHED_TERM_COUNT) formsByTerm.clear();
  if (!formsByTerm.has(term)) formsByTerm.set(term, generateWordForms(term));
  return formsByTerm.get(term);
}

/** Returns "plumber" for "plumbing", and the reverse. Other words have none. */
export function listAgentForms(term) {
  const [, root, suffix] = term.match(/^([a-z]{5,})(ing|ers?)$/) ?? [];
  if (!root) return [];
  return [root + (suffix === "ing" ? "er" : "ing")];
}

/** Returns `term` with its plural, or with its singular if it ends in "s". */
export function listSingularAndPlural(term) {
  if (term.endsWith("s")) return [term, term.slice(0, -1), `${term}es`];
  return [term, term.replace(/([^aeiou])y$/, "$1ie") + "s"];
}
