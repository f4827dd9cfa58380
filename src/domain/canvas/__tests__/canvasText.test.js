import { getCardText } from "../canvasText";

test("a card shows a note's checklist without its brackets", () => {
  const node = { noteId: "note-1", noteText: "Shop\n- [ ] eggs\n[x] tea" };

  expect(getCardText(node)).toBe("Shop\n• eggs\n✓ tea");
});
