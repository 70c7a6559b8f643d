export default [
  // One row; see db/identity.js. An unlogged table is empty in a physical backup, on a promoted
  // standby and after a crash, which is how those are noticed.
  `create unlogged table epoch (id text not null, location text not null)`,

  // One row for each sign-in code sent in the last day.
  `create table code_sms (
    id uuid primary key default gen_random_uuid(),
    sent_at timestamptz not null
  )`,
  `create index code_sms_by_age on code_sms (sent_at)`,

  // The attempt that used the code. Only that one may use it again.
  `alter table sign_in_codes add column redeemed_by text`,

  // Set while a deletion has batches left to do.
  `alter table users add column deletion_cursor jsonb`,
  `create index users_being_deleted on users (deleted_at) where deletion_cursor is not null`,

  // Its successors are in db/functions/.
  `drop function store_texts`,
];
