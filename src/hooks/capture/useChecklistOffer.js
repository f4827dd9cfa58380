import { useMemo } from "react";
import { isPlainList } from "../../domain/note/makeChecklist";
import { useDraftStore } from "../../stores/draftStore";

/** The offer to save the draft as a checklist. Once accepted, it stays until the field is empty. */
export function useChecklistOffer() {
  const body = useDraftStore((draft) => draft.body);
  const isAccepted = useDraftStore((draft) => draft.isChecklist);
  const isList = useMemo(() => isPlainList(body), [body]);

  return {
    isOffered: isList || isAccepted,
    isAccepted,
    toggleOffer: () => useDraftStore.setState({ isChecklist: !isAccepted }),
  };
}
