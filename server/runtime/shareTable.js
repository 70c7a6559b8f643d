import { ALERTS_PER_DAY } from '../../rules/limits.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/time.js';

const MB = 2 ** 20;

/**
 * How much of each shared thing one account may use: `size` in `perMs`, or with no `perMs`, at
 * once. A row that is counted by something other than the account says so in its name.
 * `RATE_LIMIT_SCALE` multiplies every size that is not `fixed`.
 */
export const SHARES = {
  // Requests. Address limits are wide, because a carrier puts thousands of phones behind one.
  requests: { size: 1200, perMs: MINUTE_MS },
  requestsPerAddress: { size: 30_000, perMs: MINUTE_MS },
  // Each of the routes in http/exits.js has this to itself, in place of `requests`.
  exits: { size: 120, perMs: MINUTE_MS },
  catchUps: { size: 120, perMs: MINUTE_MS },
  landmarks: { size: 60, perMs: MINUTE_MS },
  exports: { size: 5, perMs: HOUR_MS },

  // Sockets.
  sockets: { size: 10 },
  connections: { size: 120, perMs: MINUTE_MS },
  // For each kind of event that has no row of its own.
  socketEvents: { size: 600, perMs: MINUTE_MS },

  // Other people's attention. `messages` has room for a whole outbox at once, after a tunnel.
  messages: { size: 60, perMs: 20_000 },
  typing: { size: 120, perMs: MINUTE_MS },
  messageChanges: { size: 120, perMs: MINUTE_MS },
  arrivals: { size: 30, perMs: MINUTE_MS },
  proposals: { size: 10, perMs: MINUTE_MS },
  votes: { size: 60, perMs: MINUTE_MS },
  profileEdits: { size: 10, perMs: HOUR_MS },
  meetupsCreated: { size: 30, perMs: HOUR_MS },
  meetupActions: { size: 100, perMs: 10 * MINUTE_MS },
  meetupsLeft: { size: 5, perMs: DAY_MS },
  leavesOfOneMeetup: { size: 3, perMs: DAY_MS },
  reports: { size: 30, perMs: HOUR_MS },

  // Alerts. The fixed rows here and below are promises to the recipient.
  alertsPerRecipient: { size: ALERTS_PER_DAY, perMs: DAY_MS, fixed: true },
  alertsPerRecipientFromHost: { size: 3, perMs: DAY_MS },
  invitationsPerRecipientFromHost: { size: 5, perMs: DAY_MS, fixed: true },

  // Disk and the upload spool.
  uploads: { size: 4 },
  chatPhotos: { size: 30, perMs: MINUTE_MS },
  profilePhotos: { size: 20, perMs: HOUR_MS },
  photoBytes: { size: 100 * MB, perMs: DAY_MS },

  // SMS that carry news. The last two rows hold for each class of SMS apart.
  smsPerRecipient: { size: 6, perMs: DAY_MS, fixed: true },
  smsPerRecipientAndMeetup: { size: 3, perMs: 7 * DAY_MS, fixed: true },
  reportSmsPerModerator: { size: 6, perMs: DAY_MS, fixed: true },
  safetySmsPerRecipient: { size: 6, perMs: DAY_MS },
  cancellationSmsPerRecipient: { size: 6, perMs: DAY_MS },
  smsCaused: { size: 60, perMs: DAY_MS },
  smsCausedPerRecipient: { size: 4, perMs: DAY_MS },

  // SMS that carry a sign-in code. At 5 tries a code, a number can be guessed at 100 times a day.
  codesPerNumberHourly: { size: 5, perMs: HOUR_MS },
  codesPerNumberDaily: { size: 20, perMs: DAY_MS },
  codeRequestsPerAddress: { size: 100, perMs: 10 * MINUTE_MS },
  codesPerAddress: { size: 300, perMs: DAY_MS },
};
