import { createTheme } from "../createTheme";
import { PALETTES } from "../palettes";

function createTestTheme(settings, system) {
  return createTheme(
    {
      textSize: "standard",
      theme: "system",
      highContrast: false,
      reduceMotion: false,
      lowStimulation: false,
      ...settings,
    },
    {
      colorScheme: "light",
      fontScale: 1,
      reduceMotion: false,
      windowWidth: 390,
      ...system,
    },
  );
}

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ["text", "highlight"],
  ["textSubtle", "background"],
  ["textSubtle", "surfaceMuted"],
  ["accent", "accentContainer"],
  ["danger", "dangerContainer"],
  ["warning", "warningContainer"],
  ["success", "successContainer"],
  ["onPrimary", "primary"],
];

test.each(Object.keys(PALETTES))(
  "text in %s reaches its minimum contrast",
  (name) => {
    const contrasts = TEXT_PAIRS.map(([text, background]) =>
      getContrast(PALETTES[name][text], PALETTES[name][background]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(
      name.includes("HighContrast") ? 7 : 4.5,
    );
  },
);

test("the system theme follows the system's colour scheme", () => {
  expect(createTestTheme({}, { colorScheme: "dark" }).colors).toBe(
    PALETTES.dark,
  );
});

test("a chosen theme overrides the system's colour scheme", () => {
  expect(
    createTestTheme({ theme: "light" }, { colorScheme: "dark" }).colors,
  ).toBe(PALETTES.light);
});

test("High Contrast wins over Low-stimulation for colour", () => {
  expect(
    createTestTheme({ highContrast: true, lowStimulation: true }).colors,
  ).toBe(PALETTES.lightHighContrast);
});

test("the text size multiplies the system font scale", () => {
  const { typography } = createTestTheme(
    { textSize: "large" },
    { fontScale: 2 },
  );

  expect(typography.editor.fontSize).toBe(48);
});

test.each([
  [{ reduceMotion: true }, {}],
  [{ lowStimulation: true }, {}],
  [{}, { reduceMotion: true }],
])("settings %j with system %j remove motion", (settings, system) => {
  expect(createTestTheme(settings, system).motionDurationMs).toBe(0);
});
