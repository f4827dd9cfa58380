/** A node's prompt label and its own text, as search covers them, or null without either. */
export function getSearchableNodeText({ label, text }) {
  return [label, text].filter(Boolean).join(": ") || null;
}
