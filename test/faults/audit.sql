-- Records each promotion, and each commit that leaves an event's register in a forbidden state.
create schema audit;
create table audit.promotions (user_id uuid);
create table audit.violations (capacity integer, going_count bigint, waitlist_count bigint);

create function audit.record_change() returns trigger language plpgsql as $$
begin
  if old.status = 'waitlist' and new.status = 'going' then
    insert into audit.promotions values (new.user_id);
  end if;
  insert into audit.violations
  select capacity, going_count, waitlist_count
  from events, (
    select
      count(*) filter (where status = 'going') as going_count,
      count(*) filter (where status = 'waitlist') as waitlist_count
    from registrations
    where event_id = new.event_id
  ) as counts
  where events.id = new.event_id
    and (going_count > capacity or (going_count < capacity and waitlist_count > 0));
  return null;
end $$;

create constraint trigger audit_registrations
after insert or update on registrations deferrable initially deferred
for each row execute function audit.record_change();
