/** A style for each text variant and for each palette colour, by its name. */
export function createStyles({ typography, colors }) {
  const colorStyles = Object.entries(colors).map(([name, color]) => [
    name,
    { color },
  ]);
  return { ...typography, ...Object.fromEntries(colorStyles) };
}
