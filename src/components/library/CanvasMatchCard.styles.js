import { createStyles as createNoteCardStyles } from "../note/NoteCard.styles";

export function createStyles(theme) {
  return {
    card: createNoteCardStyles(theme).card,
    details: {
      flexDirection: "row",
      alignItems: "center",
      gap: theme.space.sm,
    },
    canvasTitle: { flex: 1 },
  };
}
