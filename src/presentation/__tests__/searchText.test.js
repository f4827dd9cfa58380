import { formatSearchNotice } from "../searchText";

test("a substitute for one word of a query is not presented as the whole query", () => {
  const approximation = {
    query: "spare house key",
    isPartial: false,
    substituteWords: ["fridge"],
  };

  expect(formatSearchNotice({ approximation })).toBe(
    "No exact match. Including matches for “fridge”.",
  );
});
