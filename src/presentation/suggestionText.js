import { SOURCE } from "../domain/organize/sources";

// A topic without an entry is described by its id.
const TOPIC_DESCRIPTIONS = {
  money: "money matters",
  home: "home upkeep",
  travel: "travel plans",
  garden: "gardening",
  pets: "pet care",
  car: "car care",
  reading: "something to read",
  watchlist: "something to watch",
  school: "school or study",
  moving: "moving home",
  ideas: "an idea",
};

function describeReason({ proposed, source, reason }) {
  if (reason) return `Looks like ${TOPIC_DESCRIPTIONS[reason] ?? reason}`;
  return {
    [SOURCE.hashtag]: `You wrote #${proposed}`,
    [SOURCE.classifier]: `Like your other ${proposed} notes`,
    [SOURCE.tagName]: `Mentions ${proposed}, one of your tags`,
    [SOURCE.repeatedWord]: "Comes up in several notes",
    [SOURCE.ai]: "Suggested by on-device AI",
  }[source];
}

/** Returns the one line that explains `suggestions`, which share a tag. */
export function describeSuggestions(suggestions) {
  const descriptions = new Set(suggestions.map(describeReason));
  return descriptions.size === 1
    ? [...descriptions][0]
    : "These seem to belong together";
}
