export default [
  `create index notifications_by_actor on notifications (actor_id) where actor_id is not null`,
];
