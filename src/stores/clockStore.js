import { getCalendars, getLocales } from "expo-localization";
import { create } from "zustand";
import { toDateKey } from "../domain/dates";
import { createDateFormat } from "../presentation/dateFormat";

function readClock(previous) {
  const now = Date.now();
  const [{ languageTag: locale }] = getLocales();
  const [{ uses24hourClock: is24Hour, timeZone }] = getCalendars();
  const isFormatCurrent =
    previous?.locale === locale &&
    previous.is24Hour === is24Hour &&
    previous.timeZone === timeZone;
  return {
    now,
    today: toDateKey(now),
    locale,
    is24Hour,
    timeZone,
    launchTimeZone: previous?.launchTimeZone ?? timeZone,
    dateFormat: isFormatCurrent
      ? previous.dateFormat
      : createDateFormat({ locale, is24Hour }),
  };
}

/** The time and the phone's date preferences, as of the last `refreshClock`. */
export const useClockStore = create(() => readClock(null));

export function refreshClock() {
  useClockStore.setState(readClock);
}

export const useNow = () => useClockStore((clock) => clock.now);
export const useToday = () => useClockStore((clock) => clock.today);
export const useDateFormat = () => useClockStore((clock) => clock.dateFormat);
