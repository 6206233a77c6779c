import { useSyncExternalStore } from 'react';
import type { PracticeLog } from '../../practice/practiceLog';
import { useServices } from '../../services/services';

function startOf(options: Intl.DateTimeFormatOptions, locale?: string) {
  const { format } = new Intl.DateTimeFormat(locale, options);
  return (log: PracticeLog) => format(Date.parse(log.startedAt));
}

/** Words are in the app's language, and the time is on the phone's 12 or 24 hour clock. */
const createLogDates = (timeZone: string) => ({
  timeZone,
  month: startOf({ month: 'long', year: 'numeric' }, 'en-GB'),
  weekday: startOf({ weekday: 'short' }, 'en-GB'),
  day: startOf({ day: 'numeric' }, 'en-GB'),
  time: startOf({ hour: 'numeric', minute: '2-digit' }),
});

export type LogDates = ReturnType<typeof createLogDates>;

let latest: LogDates | undefined;

/** A formatter keeps the zone that it was made in, and Hermes' Date keeps its first one. */
function currentLogDates(): LogDates {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  if (!latest || latest.timeZone !== timeZone) {
    latest = createLogDates(timeZone);
  }
  return latest;
}

/** Looks at the phone's time zone again at each render, and on each return to the app. */
export const useLogDates = (): LogDates =>
  useSyncExternalStore(useServices().onForegroundChange, currentLogDates);
