// A believable week. `hoursAgo` and the day offsets count from the time of seeding.
export const DEMO_NOTES = [
  {
    hoursAgo: 0.01,
    body: "Buy stamps",
    task: { dayOffset: 0, energyCost: "low" },
  },
  {
    hoursAgo: 2.15,
    body: "Tomatoes need more sun. Try the pots by the back step? They get about five hours there in the afternoon.",
    tags: ["garden"],
    task: { title: "Move the tomato pots", dayOffset: 5, energyCost: "medium" },
  },
  {
    hoursAgo: 11.5,
    body: "Podcast idea: the things people keep in their junk drawer",
    tags: ["ideas"],
  },
  {
    hoursAgo: 15,
    body: "Spare key is in the blue tin on top of the fridge",
    tags: ["home"],
  },
  {
    hoursAgo: 19,
    body: "Email the landlord about the boiler",
    tags: ["home"],
    task: { dayOffset: 0, energyCost: "medium" },
  },
  { hoursAgo: 22, body: "Get boxes from the corner shop" },
  {
    hoursAgo: 40,
    body: "Dentist, ask about the crown",
    tags: ["health"],
    event: { title: "Dentist", dayOffset: 1, hour: 15 },
  },
  {
    hoursAgo: 44,
    body: "Van hire is cheaper on weekdays, and they sell boxes",
  },
  {
    hoursAgo: 47,
    body: "Water the tomatoes",
    tags: ["garden"],
    task: { dayOffset: -2, energyCost: "low" },
  },
  { hoursAgo: 66, body: "Label boxes by room before the van comes" },
  {
    hoursAgo: 70,
    body: "Sort the recycling",
    task: { dayOffset: 0, energyCost: "medium", frequency: "weekly" },
  },
  {
    hoursAgo: 72,
    body: "Book a haircut",
    task: {
      energyCost: "low",
      subtasks: [
        { id: "number", title: "Find the number", isDone: true },
        { id: "days", title: "Pick two days that work", isDone: false },
        { id: "call", title: "Call them", isDone: false },
      ],
    },
  },
  {
    hoursAgo: 90,
    body: "Fill in the tax return",
    tags: ["money"],
    task: { dayOffset: 20, energyCost: "high" },
  },
  {
    hoursAgo: 93,
    body: "Clear out the hall cupboard",
    tags: ["home"],
    task: { energyCost: "high" },
  },
  {
    hoursAgo: 96,
    body: "Walking after lunch really does help the afternoon slump",
    tags: ["health"],
  },
  {
    hoursAgo: 112,
    body: "Pay for the garden bin",
    task: { dayOffset: 4, energyCost: "low" },
  },
  {
    hoursAgo: 118,
    body: "Return the library books",
    task: { dayOffset: -3, energyCost: "low", isDone: true },
  },
  {
    hoursAgo: 140,
    body: "Garden centre trip for compost and seeds",
    event: { title: "Garden centre trip", dayOffset: 5, hour: 14 },
  },
  {
    hoursAgo: 165,
    body: "Ran into the neighbour from number nine at the bus stop, who said the community garden has free plots from March, ask at the library",
  },
  {
    hoursAgo: 190,
    body: "Repot the basil and the tomatoes, roots are showing through the pots",
  },
  {
    hoursAgo: 720,
    body: "Gift idea: gardening gloves, size S",
    tags: ["ideas"],
  },
  {
    hoursAgo: 120,
    body: "Old shopping list: rice, lemons, washing-up liquid",
    deletedHoursAgo: 48,
  },
  { hoursAgo: 700, body: "Parcel pick-up code 4471", deletedHoursAgo: 650 },
  { hoursAgo: 240, body: "Passport is in the blue shoebox", isPinned: true },
  {
    hoursAgo: 2.5,
    body: "Shopping\n- [ ] Oat milk\n- [ ] Eggs\n- [x] Bread\n- [ ] Bin bags\n- [x] Apples\n- [ ] Cat litter",
  },
  {
    hoursAgo: 3,
    body: "2 bed, allows cats, near the park\nhttps://example.com/flats/12",
  },
];
