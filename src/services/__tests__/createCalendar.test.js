import { createCalendarStub } from "../../../test/native/stubs/calendarStub";
import { createCalendar } from "../createCalendar";

const MAY = {
  start: new Date(2027, 4, 1).getTime(),
  end: new Date(2027, 4, 15).getTime(),
};
const FOURTH_OF_MAY = {
  start: new Date(2027, 4, 4).getTime(),
  end: new Date(2027, 4, 5).getTime(),
};
const FIELDS = {
  itemId: "item-1",
  title: "Dentist",
  start: MAY.start,
  end: MAY.start + 3600000,
};

function createStubbedCalendar(platform, nativeEvents = []) {
  const stub = createCalendarStub(platform);
  stub.permission = "granted";
  for (const event of nativeEvents) stub.addEvent(event);
  const { api, legacyApi } = stub;
  return { calendar: createCalendar({ api, legacyApi, platform }), stub };
}

test.each([
  ["android", "2027-05-04T00:00:00Z", "2027-05-05T00:00:00Z"],
  [
    "ios",
    new Date(2027, 4, 4).toISOString(),
    new Date(2027, 4, 4, 23, 59, 59).toISOString(),
  ],
])(
  "an all-day event from %s covers exactly its local day",
  async (platform, startDate, endDate) => {
    const { calendar } = createStubbedCalendar(platform, [
      { id: "1", allDay: true, startDate, endDate },
    ]);

    expect(await calendar.listEvents("1", MAY)).toMatchObject([
      { isAllDay: true, ...FOURTH_OF_MAY },
    ]);
  },
);

test("a created event carries its item's id", async () => {
  const { calendar } = createStubbedCalendar("ios");

  const eventId = await calendar.createEvent("1", FIELDS);

  expect(await calendar.getEvent(eventId)).toMatchObject(FIELDS);
});

test("an update keeps the notes, location and alarms that the user added", async () => {
  const userFields = {
    notes: "Bring the form",
    location: "High Street",
    alarms: [{ relativeOffset: -10 }],
  };
  const { calendar, stub } = createStubbedCalendar("ios", [
    { id: "1", timeZone: "GMT+1", ...userFields },
  ]);

  await calendar.updateEvent("1", FIELDS);

  expect(stub.eventById.get("1")).toMatchObject({
    title: "Dentist",
    ...userFields,
  });
});

test.each(["ios", "android"])(
  "a removed event is null on %s",
  async (platform) => {
    expect(
      await createStubbedCalendar(platform).calendar.getEvent("1"),
    ).toBeNull();
  },
);

test("a permission error is not mistaken for a removed event", async () => {
  const { calendar, stub } = createStubbedCalendar("android");
  stub.permission = "denied";

  await expect(calendar.getEvent("1")).rejects.toThrow("permission");
});

test("calendars report whether they are writable", async () => {
  expect(await createStubbedCalendar("ios").calendar.listCalendars()).toEqual([
    { id: "1", title: "Personal", accountName: "Local", isWritable: true },
    {
      id: "2",
      title: "Holidays",
      accountName: "Subscribed",
      isWritable: false,
    },
  ]);
});
