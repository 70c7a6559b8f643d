const SEPARATED = /^(\d{4}|\d{2})\D+(\d{1,2})\D+(\d{1,2})\D*$/;
const RUN_TOGETHER = /^(\d{4}|\d{2})(\d{2})(\d{2})$/;

/**
 * Reads a date typed year first (19950302, 950302, 1995. 3. 2., 1995년 3월 2일) as YYYY-MM-DD, or
 * gives null. A two-digit year is the latest one that is not after `thisYear`.
 */
export function parseBirthDate(typed, thisYear) {
  const text = typed.normalize('NFKC').trim();
  const [, year, month, day] = text.match(RUN_TOGETHER) ?? text.match(SEPARATED) ?? [];
  if (!year) return null;
  const fullYear = year.length === 4 ? year : thisYear - ((thisYear - Number(year)) % 100);
  return `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
