const DAY = /^(\d{4})-(\d{2})-(\d{2})$/;
const INSTANT =
  /^(\d{4}-\d{2}-\d{2})[T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]([01]\d|2[0-3]):?[0-5]\d)$/;
const FIRST_YEAR = 1900;
export const DAY_MS = 86_400_000;

const twoDigits = (number) => String(number).padStart(2, '0');
const partsOf = (day) => day.split('-').map(Number);

/** The calendar day on the user's wall at that moment, as YYYY-MM-DD. */
export const localDay = (date) =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

/** The user's wall clock at that moment, as YYYY-MM-DDTHH:MM. */
const localMinute = (date) =>
  `${localDay(date)}T${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;

/** Noon, because some zones skip midnight when their clocks change. */
export function noonOf(day) {
  const [year, month, date] = partsOf(day);
  return new Date(year, month - 1, date, 12);
}

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export function isDay(text) {
  if (!DAY.test(text)) return false;
  const [year, month, date] = partsOf(text);
  const rolled = new Date(Date.UTC(year, month - 1, date));
  return year >= FIRST_YEAR && rolled.getUTCMonth() === month - 1 && rolled.getUTCDate() === date;
}

/** In UTC with milliseconds, so that instants sort as text. */
export const canonicalInstant = (text) =>
  new Date(text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')).toISOString();

export function isInstant(text) {
  const day = INSTANT.exec(text)?.[1];
  return Boolean(day) && isDay(day) && isDay(canonicalInstant(text).slice(0, 10));
}

// Building a formatter is slow on Hermes, so each is kept. It is fixed to UTC and handed
// wall-clock time, which stays right when the phone changes zone.
function wallClockFormatter(options) {
  let formatter;
  return (text) => {
    formatter ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    return formatter.format(new Date(`${text}:00Z`));
  };
}

const DAY_PARTS = { day: 'numeric', month: 'short', year: 'numeric' };
const showDay = wallClockFormatter(DAY_PARTS);
const showWeekday = wallClockFormatter({ ...DAY_PARTS, weekday: 'short' });
const showNearDay = wallClockFormatter({ ...DAY_PARTS, weekday: 'short', year: undefined });
const showMinute = wallClockFormatter({ ...DAY_PARTS, hour: 'numeric', minute: '2-digit' });

export const formatDay = (day) => showDay(`${day}T12:00`);
export const formatWeekday = (day) => showWeekday(`${day}T12:00`);
export const formatDayOf = (instant) => formatDay(localDay(new Date(instant)));
export const formatInstant = (instant) => showMinute(localMinute(new Date(instant)));

const DAYS_WITHOUT_A_YEAR = 120;

export function formatNearDay(day, today) {
  const ahead = daysBetween(today, day);
  if (Math.abs(ahead) > DAYS_WITHOUT_A_YEAR) return formatDay(day);
  return ['Yesterday', 'Today', 'Tomorrow'][ahead + 1] ?? showNearDay(`${day}T12:00`);
}

// What a date field needs to know about the kind of value that it edits.

export const DAY_KIND = {
  mode: 'date',
  toDate: noonOf,
  fromDate: localDay,
  format: formatDay,
  toWallClock: (day) => day,
  fromWallClock: (day) => day,
};

/** When clocks go back an hour comes twice. An edit stays in the one that `saved` is in. */
export function instantKind(saved) {
  function fromDate(date) {
    const minutes = new Date(saved).getTimezoneOffset() - date.getTimezoneOffset();
    const twin = new Date(date.getTime() + minutes * 60_000);
    return (localMinute(twin) === localMinute(date) ? twin : date).toISOString();
  }
  return {
    mode: 'datetime',
    toDate: (instant) => new Date(instant),
    fromDate,
    format: formatInstant,
    toWallClock: (instant) => localMinute(new Date(instant)),
    fromWallClock: (text) => fromDate(new Date(text)),
  };
}
