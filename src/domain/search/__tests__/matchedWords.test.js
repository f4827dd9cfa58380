import { listSubstituteWords } from "../matchedWords";

test("forms of one substitute word are listed once", () => {
  const snippet = ["Sofa", "sofas"].map((text) => ({ text, isMatch: true }));
  const results = [{ section: "nodes", match: { snippet } }];

  expect(listSubstituteWords(results, "couch")).toEqual(["Sofa"]);
});
