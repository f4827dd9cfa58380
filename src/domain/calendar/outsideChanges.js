import { getTitleError } from "../item/itemRules";

/**
 * The changes that `item` takes from its calendar `event`: the title and the times,
 * each if the user has changed it since `write` in the calendar, and not in the item.
 */
export function getOutsideChanges(item, event, write) {
  const hasWrittenRange = ({ start, end }) =>
    start === write.writtenStart && end === write.writtenEnd;
  const isRenamed =
    item.title === write.writtenTitle &&
    event.title !== item.title &&
    !getTitleError(event.title);
  const isMoved = hasWrittenRange(item) && !hasWrittenRange(event);
  // A calendar allows an event without a duration, and an item does not.
  const end =
    event.end > event.start ? event.end : event.start + item.end - item.start;
  return {
    ...(isRenamed && { title: event.title }),
    ...(isMoved && { start: event.start, end }),
  };
}
