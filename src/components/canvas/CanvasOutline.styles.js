export function createStyles({ contentColumn }) {
  return {
    column: { ...contentColumn, flex: 1 },
  };
}
