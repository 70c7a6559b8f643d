export default [
  // For statements that check a sender by themselves. PostgreSQL inlines it.
  `create function session_ended(account users, sid text) returns boolean
  language sql immutable as $$ select account.ended_sessions ? sid $$`,
];
