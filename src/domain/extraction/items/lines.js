const LIST_MARKER = /^\s*(?:[-*•–·>]\s*|\d{1,2}[.)]\s+)?(?:\[ ?\]|[☐□⬜])?\s*/;
const FINISHED =
  /^\s*(?:[-*•–]\s*|\d{1,2}[.)]\s+)?(?:\[[xX]\]|~~|[✅✔✓☑])|(?:[✅✔✓☑]\uFE0F?|[-–(:] ?done\)?|\bDONE)\s*$/;
const TASK_HEADING =
  /^(?:\S+ ){0,3}?(?:to[- ]?dos?|to (?:buy|get|pack|order)|tasks?|(?:stuff|things)(?= for)|jobs|chores|errands|shopping|grocer(?:y|ies)|admin|reminders|actions?|action items|next steps|buy|get|pack|packing|need|don'?t forget)(?: list)?(?: (?:for|from|at|before)(?: \S+){1,3}| today| tomorrow| this week)?$/i;
const OTHER_HEADING =
  /\b(?:ideas?|done|did|finished|wins|grateful|gratitude|recipe|method|ingredients|quotes?|lyrics|poem|dreams?|someday|bucket list|affirmations?|rules|tips|advice|how to|pros|cons|favou?rites?|thoughts?)\b/i;
const QUOTATION = /^["“][^"”]*["”](?: *[-–—~].*)?$/;
const PURCHASE_LABEL = /^(?:buy|get|pack|need|grocer|shopping)/i;
const LABEL = /^([^:]{2,40}):(?:\s+|$)/;
const HEADING_DAY =
  /\b(?:today|tonight|tomorrow|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\b/i;
const MAX_HEADING_WORD_COUNT = 5;

/** Returns "tasks" or "other" for a heading that says what follows it, else null. */
function classifyHeading(text) {
  const heading = text.replace(/[^\w' -]/g, "").trim();
  if (heading.split(" ").length > MAX_HEADING_WORD_COUNT) return null;
  if (TASK_HEADING.test(heading)) return "tasks";
  return OTHER_HEADING.test(
    heading
      .split(" ")
      .filter((_word, index, words) => index < 2 || index === words.length - 1)
      .join(" "),
  )
    ? "other"
    : null;
}

/**
 * Returns `{ text, section, isListEntry }` for each line of `text` that is not blank,
 * finished or a heading. `section` is the class of its heading or label, or null.
 */
export function listLines(text) {
  const lines = [];
  const rawLines = text.trim().split(/\r\n?|\n/);
  let section = null;
  let isSectionEmpty = true;
  for (const [index, rawLine] of rawLines.entries()) {
    const marker = LIST_MARKER.exec(rawLine)[0];
    const content = rawLine.slice(marker.length).trim();
    if (content === "" && !isSectionEmpty) section = null;
    if (content === "" || FINISHED.test(rawLine.trim())) continue;
    const isListEntry = marker.trim() !== "";
    const isFirstOfMany = index === 0 && rawLines.length > 1 && !isListEntry;
    const isHeading = content.endsWith(":") || isFirstOfMany;
    if (isHeading) section = classifyHeading(content);
    isSectionEmpty = isHeading;
    if (isHeading && section === "tasks") {
      // The heading's day stays, as a line that dates those below it.
      const day = HEADING_DAY.exec(content)?.[0];
      if (day) lines.push({ text: day, section: null, isListEntry: false });
      continue;
    }
    const label = LABEL.exec(content);
    const labelSection = label && classifyHeading(label[1]);
    const hasCheckbox = /[\]☐□⬜]/.test(marker);
    lines.push({
      text:
        labelSection === "tasks" && !PURCHASE_LABEL.test(content)
          ? content.slice(label[0].length)
          : content,
      section: hasCheckbox
        ? "tasks"
        : QUOTATION.test(content)
          ? "other"
          : (labelSection ?? section),
      isListEntry,
    });
  }
  return lines;
}
