import { stem } from "porter2";
import { TOPICS } from "../organize/topicVocabulary";
import { STOP_WORDS } from "./stopWords";
import { SYNONYM_TABLE } from "./synonymTable";
import { listWordForms } from "./wordForms";

// An entry is an array of terms: ["sofa"] or ["flash", "drive"].
function parseEntries(text) {
  return (text.match(/\S+/g) ?? []).map((entry) => entry.split("_"));
}

// Built on first use, so that it does not delay the launch.
let entriesByText = null;

function getEntriesByText() {
  if (entriesByText) return entriesByText;
  entriesByText = new Map();
  for (const group of SYNONYM_TABLE.split(/[;\n]/).map(parseEntries)) {
    for (const entry of group) {
      const text = entry.join(" ");
      const others = group.filter((other) => other !== entry);
      entriesByText.set(text, [...(entriesByText.get(text) ?? []), ...others]);
    }
  }
  return entriesByText;
}

/** Returns the synonym entries of `terms`, whose last term may be inflected. */
export function listSynonyms(terms) {
  const table = getEntriesByText();
  const lookUpEntries = (lastTerm) =>
    table.get([...terms.slice(0, -1), lastTerm].join(" ")) ?? [];
  const entries = lookUpEntries(terms.at(-1));
  return entries.length > 0
    ? entries
    : listWordForms(terms.at(-1)).flatMap(lookUpEntries);
}

let topicsByStem = null;

function getTopicsByStem() {
  if (topicsByStem) return topicsByStem;
  topicsByStem = new Map();
  for (const topic of TOPICS) {
    for (const tagStem of new Set(topic.tags.map((tag) => stem(tag))))
      topicsByStem.set(tagStem, [...(topicsByStem.get(tagStem) ?? []), topic]);
  }
  return topicsByStem;
}

/** Returns the entries of the topics that `term` names. `strength` is "strong" or "weak". */
export function listTopicEntries(term, strength) {
  return (getTopicsByStem().get(stem(term)) ?? [])
    .flatMap((topic) => parseEntries(topic[strength] ?? ""))
    .filter(([first]) => /^[a-z]+$/.test(first) && !STOP_WORDS.has(first));
}
