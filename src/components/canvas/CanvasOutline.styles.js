export function createStyles({ contentColumn }) {
  return {
    column: { ...contentColumn, flex: 1 },
    toolbarClearance: { height: 72 },
  };
}
