export default [
  // Nodes keep the listed meetups in memory, by cell.
  `drop index meetups_by_cell`,
  `drop function cell_of`,

  // The transaction that last changed what a list shows of the meetup. See changed_meetups.sql.
  `alter table meetups add column change_xid xid8`,
  `alter table meetups alter column change_xid set default pg_current_xact_id()`,
  `alter table meetups drop column changed_at`,
  `create index meetups_by_change on meetups (change_xid) where change_xid is not null`,

  // A trigger, so that lists also follow a meetup that an operator hides by hand.
  `create function stamp_change() returns trigger language plpgsql as $$
    begin
      new.change_xid := pg_current_xact_id();
      return new;
    end $$`,
  `create trigger stamp_change before update of version, cancelled_at, hidden_at on meetups
    for each row execute function stamp_change()`,
];
