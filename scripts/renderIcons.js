// Renders every PNG in assets/ from assets/icon.svg.
const fs = require("node:fs");
const path = require("node:path");
const { chromium } = require("@playwright/test");
const { getChromiumLaunchOptions } = require("./chromium");

const ASSETS_DIRECTORY = path.join(__dirname, "../assets");

const TRANSPARENT = "#background { display: none }";
// Android masks an adaptive icon to the central two thirds of its canvas.
const ADAPTIVE = `${TRANSPARENT} #mark { transform: scale(0.667); transform-origin: center }`;

const VARIANTS = [
  { name: "icon", css: "" },
  { name: "favicon", size: 96, css: "#background { rx: 230px }" },
  { name: "adaptive-icon-foreground", css: ADAPTIVE },
  {
    name: "adaptive-icon-monochrome",
    css: `${ADAPTIVE} #sun { fill: white } #waves { stroke: white }`,
  },
  { name: "splash-light", css: `${TRANSPARENT} #waves { stroke: #2C3B4D }` },
  { name: "splash-dark", css: TRANSPARENT },
];

async function renderIcons() {
  const svg = fs.readFileSync(path.join(ASSETS_DIRECTORY, "icon.svg"), "utf8");
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();

  for (const { name, size = 1024, css } of VARIANTS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`,
    );
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
