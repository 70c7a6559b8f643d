import closeWithGrace from 'close-with-grace';
import { phoneNumber } from '../../rules/schemas/signIn.js';
import { openDatabase } from '../db/database.js';
import { createLog } from '../runtime/log.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { readSettings } from '../runtime/settings.js';

const SHUTDOWN_LIMIT_MS = 25_000;

export function readPhone(typed) {
  const { data: phone } = phoneNumber.safeParse(typed);
  if (!phone) throw new OperatorError(`${typed} is not a Korean mobile number.`);
  return phone;
}

export async function openEnvironment(settings = readSettings()) {
  const log = createLog(settings.logLevel);
  return { settings, log, db: await openDatabase(settings, log) };
}

/** Runs an operator's task with `{ settings, log, db }`, and closes the database after it. */
export async function withEnvironment(task) {
  const environment = await openEnvironment();
  try {
    return await task(environment);
  } finally {
    await environment.db.destroy();
  }
}

export function closeOnSignal(node, { db, log }) {
  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS, logger: log }, async ({ err }) => {
    if (err) log.fatal({ err }, 'stopping on an unexpected error');
    await node.close();
    await db.destroy();
  });
}
