import { isEqualData } from "../../utils/isEqualData";
import { getItemError, getTitleError } from "../item/itemRules";
import { omitUndatedTime } from "../item/taskTime";
import { applyReminderDefault } from "../reminders/reminderDefault";
import { extractItems } from "./itemExtraction";

// An offer is `{ body, extractedAt, entries }`. Each entry is `{ extractedItem, item,
// isSelected }`: the result of extraction, and the fields that Save will store.

// The fields of a group are only valid together.
const FIELD_GROUPS = [
  ["title"],
  ["dueDate", "recurrence"],
  ["dueTime"],
  ["reminderTime"],
  ["start", "end"],
  ["reminderLeadMinutes"],
];

/** The index in `baseItems` of the item that became `items[index]`, or -1. */
function findBaseIndex(baseItems, items, index) {
  const hasTitle = (title) => (item) => item.title === title;
  const { title } = items[index];
  const baseTitle = baseItems[index]?.title;
  const isRetitled =
    baseItems.length === items.length && !items.some(hasTitle(baseTitle));
  if (baseTitle === title) return index;
  return isRetitled ? index : baseItems.findIndex(hasTitle(title));
}

/** A three-way merge: `acceptedItem` keeps each field that is equal in `baseItem` and `item`. */
function mergeItem(acceptedItem, baseItem, item) {
  if (acceptedItem.kind !== item.kind) return item;
  const unchangedFields = FIELD_GROUPS.filter((group) =>
    group.every(
      (field) => field in item && isEqualData(baseItem[field], item[field]),
    ),
  ).flat();
  return {
    ...item,
    ...Object.fromEntries(
      unchangedFields.map((field) => [field, acceptedItem[field]]),
    ),
  };
}

function extractOfferItems(body, context) {
  return extractItems(body, context.now, context.locale).map((item) =>
    applyReminderDefault(item, context),
  );
}

/** The items of `offer.body` at `context.now`, so that a difference from them is due to the text, not the clock. */
function extractBaseItems(offer, context) {
  const storedItems = offer.entries.map((entry) => entry.extractedItem);
  if (offer.extractedAt === context.now) return storedItems;
  const items = extractOfferItems(offer.body, context);
  return items.length === storedItems.length ? items : storedItems;
}

/**
 * The offer for the draft `body`. It keeps the selection, edits and resolved dates
 * of `acceptedOffer`, which can be null, except where the text for them has changed.
 * `context` is `{ now, locale, timedReminders }`.
 */
export function buildOffer(body, acceptedOffer, context) {
  if (acceptedOffer?.body === body) return acceptedOffer;
  const items = extractOfferItems(body, context);
  const baseItems = acceptedOffer
    ? extractBaseItems(acceptedOffer, context)
    : [];
  const entries = items.map((item, index) => {
    const baseIndex = findBaseIndex(baseItems, items, index);
    if (baseIndex === -1)
      return { extractedItem: item, item, isSelected: true };
    const entry = acceptedOffer.entries[baseIndex];
    return {
      extractedItem: item,
      item: mergeItem(entry.item, baseItems[baseIndex], item),
      isSelected: entry.isSelected,
    };
  });
  return { body, extractedAt: context.now, entries };
}

export function updateOfferEntry(offer, index, changes) {
  return {
    ...offer,
    entries: offer.entries.map((entry, entryIndex) =>
      entryIndex === index ? { ...entry, ...changes } : entry,
    ),
  };
}

/** An unfinished edit falls back to the extracted value, so that it cannot fail the note's save. */
function getValidItem({ item, extractedItem }) {
  const { title } = getTitleError(item.title) ? extractedItem : item;
  const titledItem = omitUndatedTime({ ...item, title });
  return getItemError(titledItem) ? { ...extractedItem, title } : titledItem;
}

/** The `createItem` fields of the selected entries of `offer`, which can be null. */
export function listSelectedItems(offer) {
  const entries = offer?.entries ?? [];
  return entries.filter((entry) => entry.isSelected).map(getValidItem);
}

export function hasInvalidSelection({ entries }) {
  return entries.some(
    ({ item, isSelected }) => isSelected && getItemError(item),
  );
}

/** Whether `offer`, which can be null, has entries and the user deselected all of them. */
export function isOfferDeclined(offer) {
  return offer?.entries.length > 0 && listSelectedItems(offer).length === 0;
}
