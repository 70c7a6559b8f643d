/** The columns of the table. A kind that only a newer version knows has none of them. */
const NO_TRAITS = Object.freeze({
  known: false,
  /** Counts as unread. */
  unread: false,
  /** Is announced as a chat message. Other news has a notification of its own. */
  notifies: false,
  /** Can be replied and reacted to. */
  answerable: false,
  /** Its author can take it back. */
  retractable: false,
  /** The host can make it the note. */
  pinnable: false,
  /** Changes when, where or whether people meet, so it shows even from a blocked host. */
  planNews: false,
  /** Has a file, which is uploaded over HTTP and stored apart. */
  attachment: false,
});

const row = (...traits) => Object.freeze(Object.assign({}, NO_TRAITS, { known: true }, ...traits));
const FROM_A_MEMBER = { unread: true, notifies: true, answerable: true, retractable: true };
const PLAN_NEWS = { unread: true, planNews: true };

const KINDS = {
  text: row(FROM_A_MEMBER, { pinnable: true }),
  photo: row(FROM_A_MEMBER, { attachment: true }),
  proposal: row(FROM_A_MEMBER),
  // A withheld line no longer says which event it was.
  system: row(),
};

const SYSTEM_EVENTS = {
  created: row(),
  joined: row(),
  left: row(),
  plan_changed: row(PLAN_NEWS),
  cancelled: row(PLAN_NEWS),
  note_changed: row({ unread: true, notifies: true, retractable: true }),
  // Release 0.1.0 stored these two in place of `plan_changed`.
  time_changed: row(PLAN_NEWS),
  place_changed: row(PLAN_NEWS),
};

const TYPES = { ...KINDS, ...SYSTEM_EVENTS };

export const MESSAGE_KINDS = Object.keys(KINDS);

/** A message's row in the table: its kind, or for a system line its event. */
export const typeOf = ({ kind, data }) => (kind === 'system' && data?.event) || kind;

export const traitsOf = (message) => TYPES[typeOf(message)] ?? NO_TRAITS;

/** The rows that have `trait`, for SQL to match against. */
export const typesWith = (trait) => Object.keys(TYPES).filter((type) => TYPES[type][trait]);
