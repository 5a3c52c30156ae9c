/** How the English and the German name of each month start. */
const MONTH_PATTERNS = 'jan feb m[aä]e?r apr ma[iy] jun jul aug sep o[ck]t nov de[cz]'
  .split(' ')
  .map((prefix) => new RegExp(`\\b${prefix}`, 'i'));

/** A time at the end of a date: `9:30`, `09:30 Uhr`, `9:30:00 AM`, `09:30:00.123+01`, `09:30:00 GMT+0100 (CET)`. */
const TIME_PATTERN =
  /(\d{1,2}):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?\s*(am|pm|uhr)?\s*(?:z|utc|gmt)?(?:([+-]\d\d):?(\d\d)?)?(?: \(.*\))?$/i;

const MAX_TEXT_LENGTH = 100;

/** As seconds, this Unix time is in the year 5138. As milliseconds, it is in 1973. */
const MIN_UNIX_MILLISECONDS = 1e11;

type CalendarDate = [year: number, month: number, day: number];

/**
 * Returns a Unix time, or a date in a German or English spelling, in ISO 8601. A time without a zone counts as
 * UTC. Returns undefined for an invalid date and for an ambiguous one, such as `04/01/2027`.
 */
export function convertToIsoDate(value: string | number): string | undefined {
  const date = new Date(typeof value === 'number' ? convertUnixTime(value) : parseDateText(value.trim()));
  const year = date.getUTCFullYear();
  return year >= 1970 && year <= 9999 ? date.toISOString() : undefined;
}

function convertUnixTime(unixTime: number): number {
  return unixTime < MIN_UNIX_MILLISECONDS ? unixTime * 1000 : unixTime;
}

/** Returns the Unix time in milliseconds, or NaN. */
function parseDateText(text: string): number {
  if (text.length > MAX_TEXT_LENGTH) {
    return NaN;
  }
  const timeMatch = TIME_PATTERN.exec(text);
  const validDates = listDateCandidates(text.slice(0, timeMatch?.index)).filter(isValidDate);
  const [dateMs, otherDateMs] = new Set(validDates.map(getDateMs));
  if (dateMs === undefined || otherDateMs !== undefined) {
    return NaN;
  }
  return dateMs + (timeMatch ? getTimeOfDayMs(timeMatch) : 0);
}

/** Lists each order of year, month and day that the spelling of `text` allows. */
function listDateCandidates(text: string): CalendarDate[] {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first = NaN, second = NaN, third = NaN] = numbers;
  const namedMonth = MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;
  if (numbers.length !== (namedMonth ? 2 : 3)) {
    return [];
  }
  if (namedMonth) {
    return [[expandYear(second), namedMonth, first]];
  }
  const yearFirst: CalendarDate = [expandYear(first), second, third];
  const dayFirst: CalendarDate = [expandYear(third), second, first];
  const monthFirst: CalendarDate = [expandYear(third), first, second];
  const isGermanSpelling = /^\D*\d{1,2}\./.test(text);
  return isGermanSpelling ? [dayFirst] : [yearFirst, dayFirst, monthFirst];
}

function expandYear(year: number): number {
  return year < 100 ? 2000 + year : year;
}

function getDateMs([year, month, day]: CalendarDate): number {
  return Date.UTC(year, month - 1, day);
}

/** `Date.UTC` would turn 31 February into a day in March. */
function isValidDate(calendarDate: CalendarDate): boolean {
  const [, month, day] = calendarDate;
  const date = new Date(getDateMs(calendarDate));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
}

/** Returns the milliseconds since midnight UTC, or NaN. */
function getTimeOfDayMs(timeMatch: RegExpExecArray): number {
  const [, hourText, minute, second = '0', suffix = '', offsetHours = '+00', offsetMinutes = '0'] = timeMatch;
  const hour = convertTo24Hours(Number(hourText), suffix.toLowerCase());
  const offsetSign = offsetHours.startsWith('-') ? -1 : 1;
  const minutes = (hour - Number(offsetHours)) * 60 + Number(minute) - offsetSign * Number(offsetMinutes);
  return hour < 24 ? minutes * 60_000 + Math.round(Number(second) * 1000) : NaN;
}

function convertTo24Hours(hour: number, suffix: string): number {
  if (suffix === 'am' && hour === 12) {
    return 0;
  }
  return suffix === 'pm' && hour < 12 ? hour + 12 : hour;
}
