import fc from "fast-check";
import { createTestDatabase } from "../../../../test/createTestDatabase";
import { addDaysToKey, toDateKey } from "../../../domain/dates";
import { buildAgenda } from "../../../domain/planner/agenda";
import { createItem } from "../../item/itemRepository";
import { getPlannerItems, listFinishedItems } from "../plannerRepository";

const HOUR_MS = 3600000;
const COST_RANKS = { low: 1, medium: 2, high: 3 };
const SPECIFIED_RULES = [
  { energyLevel: 1, maxTaskCount: 1, maxCostRank: 1 },
  { energyLevel: 2, maxTaskCount: 2, maxCostRank: 1 },
  { energyLevel: 3, maxTaskCount: 4, maxCostRank: 2 },
  { energyLevel: 4, maxTaskCount: 7, maxCostRank: 3 },
  { energyLevel: 5, maxTaskCount: Infinity, maxCostRank: 3 },
];

// The days around each clock change in New York and in Auckland.
const nowArbitrary = fc
  .tuple(
    fc.constantFrom("2027-03-14", "2027-04-04", "2027-09-26", "2027-11-07"),
    fc.integer({ min: -48, max: 48 }),
  )
  .map(([dateKey, hourOffset]) => Date.parse(dateKey) + hourOffset * HOUR_MS);

const itemArbitrary = fc.record({
  kind: fc.constantFrom("task", "task", "event"),
  status: fc.constantFrom("open", "open", "snoozed", "done"),
  energyCost: fc.constantFrom("low", "medium", "high"),
  dueOffset: fc.option(fc.integer({ min: -3, max: 17 }), { freq: 3 }),
  dueTime: fc.constantFrom(null, null, "02:30", "20:00"),
  snoozeOffset: fc.integer({ min: -1, max: 2 }),
  startHour: fc.integer({ min: -72, max: 400 }),
  hourCount: fc.integer({ min: 1, max: 60 }),
  manualOrder: fc.integer({ min: -20, max: 20 }),
});

function toItemFields(
  { kind, status, energyCost, manualOrder, dueTime, ...offsets },
  now,
) {
  const start = now + offsets.startHour * HOUR_MS;
  if (kind === "event")
    return {
      kind,
      title: "event",
      start,
      end: start + offsets.hourCount * HOUR_MS,
    };
  const getDate = (offset) => addDaysToKey(toDateKey(now), offset);
  return {
    kind,
    title: "task",
    status,
    energyCost,
    manualOrder,
    dueTime,
    dueDate: offsets.dueOffset === null ? null : getDate(offsets.dueOffset),
    snoozedUntil: status === "snoozed" ? getDate(offsets.snoozeOffset) : null,
    completedAt: status === "done" ? start : null,
  };
}

async function listAllFinishedItems(transaction, cursor = null) {
  const { results, nextCursor } = await listFinishedItems(transaction, {
    cursor,
    limit: 3,
  });
  return nextCursor
    ? [...results, ...(await listAllFinishedItems(transaction, nextCursor))]
    : results;
}

function assertPlannerProperty(checkPlanner) {
  const itemsArbitrary = fc.array(itemArbitrary, {
    maxLength: 30,
    size: "max",
  });
  const property = fc.asyncProperty(
    nowArbitrary,
    itemsArbitrary,
    async (now, specifications) => {
      const database = await createTestDatabase({ getNow: () => now });
      await database.write(async (transaction) => {
        const items = [];
        for (const specification of specifications)
          items.push(
            await createItem(transaction, toItemFields(specification, now)),
          );
        const plannerItems = await getPlannerItems(transaction);
        const finishedItems = await listAllFinishedItems(transaction);
        for (const rule of SPECIFIED_RULES) {
          const agenda = buildAgenda({
            ...plannerItems,
            calendarEvents: [],
            energyLevel: rule.energyLevel,
            now,
          });
          checkPlanner({
            items,
            agenda,
            finishedItems,
            rule,
            today: toDateKey(now),
          });
        }
      });
    },
  );
  return fc.assert(property);
}

const listIds = (items) => items.map((item) => item.id);

test("every item is in exactly one of At a time, Today, hidden, Upcoming, Later and Done", () =>
  assertPlannerProperty(({ items, agenda, finishedItems }) => {
    const timedItems = new Set(
      [
        ...agenda.timedItems,
        ...agenda.upcomingDays.flatMap((day) => day.agendaEntries),
      ].map(({ item }) => item),
    );
    const shownItems = [
      ...agenda.visibleTasks,
      ...agenda.hiddenTasks,
      ...agenda.upcomingDays.flatMap((day) => day.tasks),
      ...timedItems,
      ...agenda.laterItems,
      ...finishedItems,
    ];

    expect(listIds(shownItems).sort()).toEqual(listIds(items).sort());
  }));

test("Today follows the specified eligibility, cost filter, order and limit", () =>
  assertPlannerProperty(({ items, agenda, rule, today }) => {
    const getPlannedDate = ({ dueDate, snoozedUntil }) =>
      dueDate === null ? "9999" : [dueDate, snoozedUntil ?? ""].sort().at(-1);
    const getSortKey = (task) =>
      `${getPlannedDate(task)} ${task.manualOrder + 500}`;
    const expectedTasks = items
      .filter(({ kind, status, dueDate, snoozedUntil }) =>
        status === "snoozed"
          ? snoozedUntil <= today
          : kind === "task" && status === "open" && (dueDate ?? today) <= today,
      )
      .filter((task) => task.dueTime === null || getPlannedDate(task) < today)
      .filter((task) => COST_RANKS[task.energyCost] <= rule.maxCostRank)
      .sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)))
      .slice(0, rule.maxTaskCount);

    expect(listIds(agenda.visibleTasks)).toEqual(listIds(expectedTasks));
  }));
