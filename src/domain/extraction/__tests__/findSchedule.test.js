import { detectDate, findSchedule } from "../dateDetection";

// Monday 11 January 2027, 09:00 local time.
const NOW = new Date(2027, 0, 11, 9);

test("returns null for a clause without date words", () => {
  expect(findSchedule("buy stamps", NOW)).toBeNull();
});

test.each([
  ["remind me tomorrow at 4 to test the smoke alarm", "16:00"],
  ["remind me tomorrow at 10 to buy party supplies", "10:00"],
  ["buy party supplies tomorrow at 10", "10:00"],
  ["check the fire alarm tomorrow at 4", "16:00"],
  ["tomorrow at 10 book date night", "10:00"],
  ["dinner Friday with Al at 8", "20:00"],
  ["tomorrow morning call the bank at 7", "07:00"],
  ["remind me about the 3pm meeting at 2:30pm", "14:30"],
  ["tea in an hour and a half", "10:30"],
  ["tea in two and a half hours", "11:30"],
  ["dentist moved from 2pm to 4pm", "16:00"],
  ["meeting pushed back from 2 to 4", "16:00"],
  ["dentist Tuesday at 3 moved to Friday at 4", "16:00"],
  ["taxi Friday night at 1", "01:00"],
  ["call Al at ten oh five", "10:05"],
  ["stir in 1h30", "10:30"],
  ["call Al tomorrow after 5", "17:00"],
  ["call Al half 3", "15:30"],
  ["call Al at 1530", "15:30"],
  ["vet Friday 4p", "16:00"],
  ["sweep tomorrow between 9 and 12", "09:00"],
  ["call Al Friday lunchtime", "12:00"],
])("reads the time in %j", (clause, time) => {
  expect(findSchedule(clause, NOW).time).toBe(time);
});

test("a changed time is not a range", () => {
  expect(findSchedule("dentist moved from 2pm to 4pm", NOW).end).toBeNull();
});

test.each([
  ["vet a week on Friday", "2027-01-22"],
  ["vet two weeks from tomorrow", "2027-01-26"],
  ["bday 4/2", "2027-04-02"],
  ["bday 3/4", "2027-03-04"],
  ["dentist 3/8", "2027-03-08"],
  ["trial ends 3/14", "2027-03-14"],
  ["renew next month", "2027-02-11"],
  ["call mum next week", "2027-01-18"],
  ["boiler mid March", "2027-03-15"],
  ["invoice end of Feb", "2027-02-28"],
  ["report by the end of the week", "2027-01-15"],
  ["report early next week", "2027-01-18"],
  ["rent eom", "2027-01-31"],
  ["call Al this arvo", "2027-01-11"],
  ["vet on the 3rd of next month", "2027-02-03"],
  ["vet Friday week", "2027-01-22"],
  ["rent due 15th", "2027-01-15"],
  ["report eod Friday", "2027-01-15"],
  ["report by end of day tomorrow", "2027-01-12"],
  ["gym weds", "2027-01-13"],
])("reads the day in %j", (clause, date) => {
  expect(findSchedule(clause, NOW).date).toBe(date);
});

test("reads a numeric date in the order of the locale", () => {
  expect(findSchedule("bday 4/2", NOW, "en-GB").date).toBe("2027-02-04");
});

test.each([
  "mood 7/10",
  "cut it in half 2 times",
  "I had a lovely time with the boys during the long basketball game today",
  "tank is 3/4",
  "watch episode 2/6",
  "visit flat 2a",
])("returns null for %j", (clause) => {
  expect(findSchedule(clause, NOW)).toBeNull();
});

test.each([
  [
    "call Siobhán tmrw at half ten about two keys",
    "call Siobhán about two keys",
  ],
  ["On Friday, pay Al by 5", "pay Al"],
  ["call Jo at 3 p.m. about keys", "call Jo about keys"],
  ["put the heating on at 5", "put the heating on"],
  ["put the heating on tomorrow", "put the heating on"],
  ["finish this tomorrow", "finish this"],
  ["book the 3pm train", "book the train"],
  ["pack for the weekend", "pack"],
  ["permit expires April 30, renew it", "permit expires, renew it"],
  ["dentist moved from 2pm to 4pm", "dentist moved"],
  ["pay rent on the 1st of every month", "pay rent"],
  ["choir on Thursdays at 7", "choir"],
  ["call Al first thing tomorrow", "call Al"],
  ["call Al later today", "call Al"],
  ["be there for half 7", "be there"],
  ["call Al at 9 on Friday morning", "call Al"],
  ["prepare for tomorrow's meeting", "prepare for meeting"],
  ["Tomorrow at 3pm", ""],
])("removes the schedule from %j", (clause, remainder) => {
  expect(findSchedule(clause, NOW).remainder).toBe(remainder);
});

test.each([
  ["remind me tomorrow morning to book date night", "morning"],
  ["call Al tomorrow am", "morning"],
  ["call Al this arvo", "afternoon"],
  ["bins tonight", "evening"],
  ["book date night tomorrow", null],
  ["buy the morning paper tomorrow", null],
])("reads the part of the day in %j", (clause, dayPart) => {
  expect(findSchedule(clause, NOW).dayPart).toBe(dayPart);
});

test.each([
  ["pay council tax by 5pm Friday", true],
  ["essay due Friday at noon", true],
  ["collect the prescription today before 5", true],
  ["stop by Friday at 3", false],
  ["Sam is coming by tomorrow at 3", false],
  ["due diligence meeting Friday at 3", false],
  ["haircut before holiday, Friday at 3pm", false],
  ["lunch by the river tomorrow at 1", false],
])("%j has isDeadline %s", (clause, isDeadline) => {
  expect(findSchedule(clause, NOW).isDeadline).toBe(isDeadline);
});

test("ignores a run of date words that is too long to be a phrase", () => {
  expect(detectDate("Friday ".repeat(100), NOW)).toBeNull();
});

describe("repeats", () => {
  test.each([
    ["take pills every day at 9", "daily", "2027-01-11"],
    ["water the plants every day", "daily", "2027-01-11"],
    ["stretch every day starting tomorrow", "daily", "2027-01-12"],
    ["pack lunch every weekday", "weekdays", "2027-01-11"],
    ["bins every Tuesday", "weekly", "2027-01-12"],
    ["choir on Thursdays at 7", "weekly", "2027-01-14"],
    ["check the meter every month", "monthly", "2027-01-11"],
    ["rent on the 1st of every month", "monthly", "2027-02-01"],
  ])("reads the repeat in %j", (text, frequency, date) => {
    expect(findSchedule(text, NOW)).toMatchObject({
      date,
      recurrence: { frequency },
    });
  });

  test.each([
    "drops twice a day at 9",
    "pills every day until Friday",
    "water it every few days",
    "water it every 0 days",
    "we walked every day",
    "buy the daily paper",
  ])("returns null for %j", (text) => {
    expect(findSchedule(text, NOW)).toBeNull();
  });

  test("ignores a repeat that is not part of the date phrase", () => {
    expect(
      findSchedule("ask tomorrow about the pills I take every day", NOW),
    ).toMatchObject({ date: "2027-01-12", recurrence: null });
  });
});
