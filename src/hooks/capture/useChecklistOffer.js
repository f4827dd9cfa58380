import { useMemo, useState } from "react";
import { isPlainList } from "../../domain/note/makeChecklist";
import { useDraftStore } from "../../stores/draftStore";

/** The offer to save the draft as a checklist. Once accepted, it stays until the field is empty. */
export function useChecklistOffer() {
  const body = useDraftStore((draft) => draft.body);
  const [isAccepted, setIsAccepted] = useState(false);
  const isList = useMemo(() => isPlainList(body), [body]);
  if (isAccepted && body === "") setIsAccepted(false);

  return {
    isOffered: isList || isAccepted,
    isAccepted,
    toggleOffer: () => setIsAccepted(!isAccepted),
  };
}
