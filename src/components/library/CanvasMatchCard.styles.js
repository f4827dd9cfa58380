import { createStyles as createNoteCardStyles } from "../note/NoteCard.styles";

export function createStyles(theme) {
  const { frame, content } = createNoteCardStyles(theme);
  return {
    card: { ...frame, ...content },
    details: {
      flexDirection: "row",
      alignItems: "center",
      gap: theme.space.sm,
    },
    canvasTitle: { flex: 1 },
  };
}
