import { MAX_BODY_LENGTH } from "../../domain/note/noteRules";
import { getLengthError, isBlank } from "../../domain/text";
import { describeWriteError } from "../../presentation/describeWriteError";
import { EMPTY_DRAFT, useDraftStore } from "../../stores/draftStore";

export function setDraftBody(body) {
  useDraftStore.setState(body === "" ? EMPTY_DRAFT : { body });
}

export function setAcceptedOffer(acceptedOffer) {
  useDraftStore.setState({ acceptedOffer });
}

/** Adds `text` to the field as a paragraph. */
export function appendDraftText(text) {
  const { body } = useDraftStore.getState();
  setDraftBody(body ? `${body}\n\n${text}` : text);
}

/** Clears `savedBody` and its offer from the field, keeping what was typed during the write. */
export function removeSavedText(savedBody) {
  const { body } = useDraftStore.getState();
  setAcceptedOffer(null);
  if (body.startsWith(savedBody)) setDraftBody(body.slice(savedBody.length));
}

function describeDraftError(lengthError, writeError) {
  if (lengthError)
    return `${lengthError} Your words are still here. Shorten it to save.`;
  if (writeError)
    return `${describeWriteError(writeError)} Your words are still here.`;
  return null;
}

/** Returns `{ canSave, errorMessage }`. `writeError` is the last failed write, or null. */
export function getDraftStatus(body, writeError) {
  const lengthError = getLengthError(body, MAX_BODY_LENGTH);
  return {
    canSave: !isBlank(body) && !lengthError,
    errorMessage: describeDraftError(lengthError, writeError),
  };
}
