import withoutIntentRedelivery from "../withoutIntentRedelivery";

async function applyPlugin(contents) {
  const { mods } = withoutIntentRedelivery({});
  const { modResults } = await mods.android.mainActivity({
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
}

test("the intent is reset before super.onCreate", async () => {
  expect(await applyPlugin("super.onCreate(null)")).toMatch(
    /LAUNCHED_FROM_HISTORY.*super\.onCreate\(null\)$/s,
  );
});

test("a second prebuild changes nothing", async () => {
  const contents = await applyPlugin("super.onCreate(null)");
  expect(await applyPlugin(contents)).toBe(contents);
});

test("an activity without super.onCreate fails the build", async () => {
  await expect(applyPlugin("")).rejects.toThrow("super.onCreate(");
});
