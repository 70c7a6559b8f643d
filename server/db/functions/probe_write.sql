-- Fails unless the database can take a write now. It waits for no lock and leaves nothing behind.
create or replace function probe_write() returns void language plpgsql
set client_min_messages = warning
as $$
begin
  -- A commit that must reach the log, and a synchronous standby if there is one.
  update facts set value = value
  where name = (select name from facts limit 1 for no key update skip locked);
  -- That fits in room that is already taken. This needs a new page, which a full disk refuses.
  create temporary table if not exists write_probe (filler integer) on commit delete rows;
  insert into write_probe values (0);
end $$
