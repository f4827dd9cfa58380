import fc from "fast-check";
import { parseDateKey, toDateKey } from "../../dates";
import { detectDate } from "../dateDetection";

// Monday 11 January 2027, 09:00 local time.
const NOW = new Date(2027, 0, 11, 9);
const FILLER = "lorem ipsum ".repeat(800);

describe("detectDate", () => {
  test.each([
    ["bins Saturday", "2027-01-16"],
    ["library books on sat", "2027-01-16"],
    ["post the parcel tomoz", "2027-01-12"],
    ["invoice by the 5th", "2027-02-05"],
    ["recital on the twenty third", "2027-01-23"],
    ["boiler check Tuesday 19th", "2027-01-19"],
    ["concert on the 2nd of April", "2027-04-02"],
    ["chase the refund in a fortnight", "2027-01-25"],
    ["ordered yesterday, collect Thursday", "2027-01-14"],
    ["not tomorrow, friday: vet", "2027-01-15"],
    ["date night 12 Feb", "2027-02-12"],
    ["move money from savings tomorrow to pay rent", "2027-01-12"],
  ])("reads the day in %j", (text, date) => {
    expect(detectDate(text, NOW)).toEqual({ date, time: null, end: null });
  });

  test.each([
    ["ring the school at 4", "2027-01-11", "16:00"],
    ["ring the school at 8", "2027-01-11", "20:00"],
    ["run at 6am", "2027-01-12", "06:00"],
    ["physio Friday at four thirty pm", "2027-01-15", "16:30"],
    ["train tomorrow at quarter to nine", "2027-01-12", "08:45"],
    ["dinner Friday at 8", "2027-01-15", "20:00"],
    ["alarm tomorrow at 6", "2027-01-12", "06:00"],
    ["Thursday see the optician at 2", "2027-01-14", "14:00"],
    ["essay due Friday at midnight", "2027-01-15", "23:59"],
    ["meteor shower tonight at 1", "2027-01-12", "01:00"],
    ["pub Friday 7ish", "2027-01-15", "19:00"],
    ["open evening on the 20th at 6", "2027-01-20", "18:00"],
    ["lunch tomorrow at noon", "2027-01-12", "12:00"],
    ["brunch tomorrow at 11 then dinner", "2027-01-12", "11:00"],
    ["wake the kids, dentist Friday at 4", "2027-01-15", "16:00"],
    ["dentist 21st at 3pm", "2027-01-21", "15:00"],
    ["quiz night 4 Feb 7pm", "2027-02-04", "19:00"],
    ["parents evening Thursday 5:30pm", "2027-01-14", "17:30"],
    ["dentist moved from Tuesday to Friday at 11", "2027-01-15", "11:00"],
    ["Dads 30th at 8pm Saturday", "2027-01-16", "20:00"],
    ["changed my shift Friday from 9 to 5", "2027-01-15", "09:00"],
    ["Saturday morning 10 to 12 yoga", "2027-01-16", "10:00"],
    ["submit the report Jan 15 by 5", "2027-01-15", "17:00"],
    ["why not Friday at 7?", "2027-01-15", "19:00"],
    ["meeting at 2pm to plan next year's budget", "2027-01-11", "14:00"],
    ["swim Monday 7am", "2027-01-18", "07:00"],
    ["check the oven in 45 minutes", "2027-01-11", "09:45"],
  ])("reads the day and time in %j", (text, date, time) => {
    expect(detectDate(text, NOW)).toMatchObject({ date, time });
  });

  test.each([
    "",
    "I may repaint",
    "buy sun cream",
    "Tomatoes need more sun. Try the pots",
    "basil likes full sun",
    "Weekend jobs",
    "the cat sat on my notes",
    "march to the shop",
    "read chapter 3/4",
    "this one may break",
    "flat on the 4th floor",
    "stretch for 10 minutes",
    "aim at 3 pages",
    "flight in March at 6pm",
    "Ali's 21st at 8pm",
    "saw Priya last Friday",
    "we met on Tuesday",
    "lease signed 4 March 2020",
    "https://example.com/2030-01-02/post",
  ])("returns null for %j", (text) => {
    expect(detectDate(text, NOW)).toBeNull();
  });

  test.each([
    ["en-US", "2027-03-04"],
    ["en-GB", "2027-04-03"],
    ["not a locale", "2027-03-04"],
  ])("uses the day-month order of %j", (locale, date) => {
    expect(detectDate("form due 3/4", NOW, locale).date).toBe(date);
  });

  test("reads a month name before the day in a day-first locale", () => {
    expect(detectDate("exam Jan 21", NOW, "en-GB").date).toBe("2027-01-21");
  });

  test("skips a month that lacks the day", () => {
    expect(detectDate("rent on the 31st", new Date(2027, 1, 1)).date).toBe(
      "2027-03-31",
    );
  });

  test("accepts now as milliseconds", () => {
    expect(detectDate("tomorrow", NOW.getTime()).date).toBe("2027-01-12");
  });

  test("does not take a time from another line", () => {
    expect(detectDate("bins Friday\nat 3pm call Al", NOW).time).toBeNull();
  });

  test("reads the start of a long text", () => {
    expect(detectDate(`vet tomorrow ${FILLER}`, NOW).date).toBe("2027-01-12");
  });

  test("reads the end of a long text", () => {
    expect(detectDate(`${FILLER}vet tomorrow`, NOW).date).toBe("2027-01-12");
  });

  test("reads the middle of a long text", () => {
    expect(detectDate(`${FILLER}vet tomorrow ${FILLER}`, NOW).date).toBe(
      "2027-01-12",
    );
  });

  test("returns null or a valid date that is not in the past for any string", () => {
    const token = fc.oneof(
      fc.constantFrom(
        ..."at on in the last next today tonight Friday sat Feb may 31st 2/29 2020 7am 23:59 noon midnight quarter to past days years ago - \n".split(
          " ",
        ),
      ),
      fc.nat(60).map(String),
      fc.nat().map(String),
    );
    const anyText = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.array(token, { maxLength: 8 }).map((tokens) => tokens.join(" ")),
    );
    const anyInstant = fc.date({
      min: new Date(2026, 0),
      max: new Date(2030, 0),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(anyText, anyInstant, (text, now) => {
        const detection = detectDate(text, now);
        if (detection === null) return;
        const time = detection.time ?? "23:59";
        expect(toDateKey(parseDateKey(detection.date))).toBe(detection.date);
        expect(time).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
        expect(
          `${detection.date} ${time}` >=
            `${toDateKey(now)} ${now.toTimeString().slice(0, 5)}`,
        ).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});

describe("the end of a range", () => {
  test.each([
    ["meeting Thursday 10:00 to 12:30", "10:00", "2027-01-14", "12:30"],
    ["meeting Thursday 10:00 to 1:30", "10:00", "2027-01-14", "13:30"],
    ["meeting Thursday 2:00 to 4:30", "14:00", "2027-01-14", "16:30"],
    ["class Thursday 2-4pm", "14:00", "2027-01-14", "16:00"],
    ["class Thursday 10-2pm", "10:00", "2027-01-14", "14:00"],
    ["Thursday workshop from 9am until 5", "09:00", "2027-01-14", "17:00"],
    ["shift Thursday 10pm to 6am", "22:00", "2027-01-15", "06:00"],
    ["class Saturday 10am to noon", "10:00", "2027-01-16", "12:00"],
    ["class Saturday noon to 2pm", "12:00", "2027-01-16", "14:00"],
    ["party tomorrow 9pm to midnight", "21:00", "2027-01-13", "00:00"],
    ["trip Friday 6pm to Sunday 2pm", "18:00", "2027-01-17", "14:00"],
  ])("reads the end of %j", (text, startTime, date, time) => {
    expect(detectDate(text, NOW)).toMatchObject({
      time: startTime,
      end: { date, time },
    });
  });

  test("has no end unless the text states one", () => {
    expect(detectDate("dentist Friday at 3", NOW).end).toBeNull();
  });
});

test("skips a date before minDate", () => {
  const text = "call the bank today\ndentist 20 Jan";

  expect(
    detectDate(text, new Date(2027, 0, 8), "en-GB", toDateKey(NOW)).date,
  ).toBe("2027-01-20");
});
