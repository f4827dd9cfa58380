export function createStyles({ space }) {
  return { errorBanner: { paddingHorizontal: space.screen } };
}
