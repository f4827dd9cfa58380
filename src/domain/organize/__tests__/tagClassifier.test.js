import fc from "fast-check";
import { createTagClassifier } from "../tagClassifier";

function createNotes(tags, bodies) {
  return bodies.map((body) => ({ body, tags }));
}

const GARDEN_BODIES = [
  "Water the tomatoes",
  "Stake the tomatoes before the storm",
  "Order compost for the tomatoes",
  "Turn the compost",
  "Spread compost on the rose bed",
  "Prune the roses",
];
const GARDEN_NOTES = createNotes(["garden"], GARDEN_BODIES);
const HEALTH_NOTES = createNotes(
  ["health"],
  [
    "Book the dentist",
    "Ask the dentist about a night guard",
    "Dentist moved to Friday",
    "Collect the prescription",
    "Renew the prescription online",
    "Prescription runs out in May",
  ],
);
const MONEY_NOTES = createNotes(
  ["money"],
  [
    "Pay the rent",
    "Rent goes up in June",
    "Send the invoice",
    "Chase the late invoice",
    "Invoice for the logo",
    "Cancel the old credit card",
  ],
);
const NOTES = [...GARDEN_NOTES, ...HEALTH_NOTES, ...MONEY_NOTES];
const UNTAGGED_NOTES = createNotes(
  [],
  [...HEALTH_NOTES, ...MONEY_NOTES].map(({ body }) => body),
);

async function predictTag(notes, body) {
  const classifier = await createTagClassifier(notes);
  return classifier.predictTag(body);
}

describe("predicts a tag", () => {
  test("from a word that its notes share", async () => {
    expect(await predictTag(NOTES, "Phone the dentist")).toBe("health");
  });

  test("from another inflection of that word", async () => {
    expect(await predictTag(NOTES, "File the invoices")).toBe("money");
  });

  test("from its name, after one tagged note", async () => {
    const notes = createNotes(["garden"], ["Prune the roses"]);
    expect(await predictTag(notes, "Gardening gloves")).toBe("garden");
  });

  test("that is the only tag, when untagged notes differ from its notes", async () => {
    const notes = [...GARDEN_NOTES, ...UNTAGGED_NOTES];
    expect(await predictTag(notes, "Compost for the tomatoes")).toBe("garden");
  });

  test("that is always used together with another tag", async () => {
    const tags = ["garden", "outdoors"];
    const notes = [
      ...createNotes(tags, GARDEN_BODIES),
      ...HEALTH_NOTES,
      ...MONEY_NOTES,
    ];
    expect(tags).toContain(await predictTag(notes, "Compost for the tomatoes"));
  });

  test("in a script without spaces", async () => {
    const notes = [
      ...NOTES,
      ...createNotes(["买菜"], ["买牛奶", "牛奶和鸡蛋", "两瓶牛奶"]),
    ];
    expect(await predictTag(notes, "牛奶没了")).toBe("买菜");
  });
});

describe("returns null", () => {
  test("without tagged notes", async () => {
    expect(await predictTag(UNTAGGED_NOTES, "Book the dentist")).toBeNull();
  });

  test.each(["", "the and of", "Learn the ukulele"])(
    "for %j, which has no known keyword",
    async (body) => {
      expect(await predictTag(NOTES, body)).toBeNull();
    },
  );

  test("for a word that only one tagged note contains", async () => {
    expect(await predictTag(NOTES, "Order a birthday cake")).toBeNull();
  });

  test("when two tags are equally likely", async () => {
    expect(await predictTag(NOTES, "Dentist invoice")).toBeNull();
  });

  test("for the notes of a held-out tag", async () => {
    const classifier = await createTagClassifier([
      ...GARDEN_NOTES,
      ...HEALTH_NOTES,
    ]);
    const tags = MONEY_NOTES.map(({ body }) => classifier.predictTag(body));
    expect(tags.filter(Boolean)).toEqual([]);
  });

  test("when every note has the tag and the text does not name it", async () => {
    expect(
      await predictTag(GARDEN_NOTES, "Compost for the tomatoes"),
    ).toBeNull();
  });

  test("for a word that is as common in untagged notes", async () => {
    const notes = [
      ...createNotes(
        ["garden"],
        GARDEN_BODIES.map((body) => `Today: ${body}`),
      ),
      ...createNotes(
        [],
        UNTAGGED_NOTES.map(({ body }) => `Today: ${body}`),
      ),
    ];
    expect(await predictTag(notes, "Today: haircut")).toBeNull();
  });

  test("for a tag whose notes are beyond the training text limit", async () => {
    const longNotes = createNotes(
      ["journal"],
      Array(400).fill("and ".repeat(60)),
    );
    expect(
      await predictTag([...longNotes, ...NOTES], "Phone the dentist"),
    ).toBeNull();
  });

  test("when the only evidence is beyond the text length limit", async () => {
    expect(await predictTag(NOTES, `${"and ".repeat(5000)}dentist`)).toBeNull();
  });
});

test("returns null or one of the given tags for any input", async () => {
  const word = fc.constantFrom(
    "milk",
    "rent",
    "constructor",
    "__proto__",
    "🌱",
    "牛奶",
  );
  const text = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.array(word).map((words) => words.join(" ")),
  );
  const note = fc.record({
    body: text,
    tags: fc.uniqueArray(word, { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(note, { maxLength: 30 }),
      text,
      async (notes, body) => {
        const expected = [null, ...notes.flatMap(({ tags }) => tags)];
        expect(expected).toContain(await predictTag(notes, body));
      },
    ),
    { seed: 1 },
  );
});
