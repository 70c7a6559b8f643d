import { HOUR_MS } from '../../rules/time.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { readStats } from '../stats/stats.js';
import { withEnvironment } from './environment.js';

const MAX_WEEKS = 520;
const HEADINGS = {
  week: 'week of   ',
  signUps: 'sign-ups',
  active: 'active',
  meetups: 'meetups',
  withGuest: 'with a guest',
  attended: 'people came',
  codeSms: 'code texts',
  newsSms: 'news texts',
};

const lineOf = (row) =>
  Object.entries(HEADINGS)
    .map(([name, heading]) => String(row[name]).padStart(heading.length))
    .join('  ');

export async function statsCommand(options) {
  const weekCount = Number(options.weeks);
  if (!Number.isInteger(weekCount) || weekCount < 1 || weekCount > MAX_WEEKS) {
    throw new OperatorError(`--weeks must be a whole number from 1 to ${MAX_WEEKS}.`);
  }
  const now = Date.now();
  const { weeks, openReports } = await withEnvironment(({ db }) => readStats(db, now, weekCount));
  console.log([HEADINGS, ...weeks].map(lineOf).join('\n'));
  const { count, oldestAt } = openReports;
  const age = oldestAt ? `, the oldest ${((now - oldestAt) / HOUR_MS).toFixed(1)} hours old` : '';
  console.log(`\nOpen reports: ${count}${age}.`);
}
