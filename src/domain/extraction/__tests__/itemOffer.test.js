import { buildOffer, listSelectedItems, updateOfferEntry } from "../itemOffer";

const BEFORE_MIDNIGHT = {
  now: new Date(2027, 0, 11, 23, 59).getTime(),
  locale: "en-GB",
};
const AFTER_MIDNIGHT = {
  now: new Date(2027, 0, 12, 0, 1).getTime(),
  locale: "en-GB",
};

const acceptText = (body) => buildOffer(body, null, BEFORE_MIDNIGHT);

function editFirstItem(offer, changes) {
  return updateOfferEntry(offer, 0, {
    item: { ...offer.entries[0].item, ...changes },
  });
}

test.each([
  ["is unchanged", "call the vet tomorrow", "2027-01-12"],
  ["changes elsewhere", "call the dentist tomorrow", "2027-01-12"],
  ["names another day", "call the vet on Friday", "2027-01-15"],
])(
  "after midnight, an accepted text that %s has the expected day",
  (_description, body, dueDate) => {
    const offer = buildOffer(
      body,
      acceptText("call the vet tomorrow"),
      AFTER_MIDNIGHT,
    );

    expect(listSelectedItems(offer)).toMatchObject([{ dueDate }]);
  },
);

test("a deselection follows its item when a line is inserted before it", () => {
  const acceptedOffer = updateOfferEntry(
    acceptText("buy stamps\ncall the vet"),
    0,
    { isSelected: false },
  );

  const offer = buildOffer(
    "pay the rent\nbuy stamps\ncall the vet",
    acceptedOffer,
    BEFORE_MIDNIGHT,
  );

  expect(offer.entries.map((entry) => entry.isSelected)).toEqual([
    true,
    false,
    true,
  ]);
});

test("an edited date is kept when the text of the title changes", () => {
  const acceptedOffer = editFirstItem(acceptText("buy stamps"), {
    dueDate: "2027-02-01",
  });

  const offer = buildOffer("buy envelopes", acceptedOffer, BEFORE_MIDNIGHT);

  expect(listSelectedItems(offer)).toMatchObject([
    { title: "Buy envelopes", dueDate: "2027-02-01" },
  ]);
});

test("a blank title falls back to the extracted title", () => {
  const offer = editFirstItem(acceptText("buy stamps"), { title: " " });

  expect(listSelectedItems(offer)).toMatchObject([{ title: "Buy stamps" }]);
});
