-- Writing a card out once, when it changes, is what keeps a page of fifty cheap.
create function store_cards(ids uuid[]) returns void language sql as $$
  insert into opportunity_cards (id, opening)
  select card.id, left(row_to_json(card)::text, -1) from (
    select o.id, o.title,
      -- A reason on a cancelled one is a moderator's take-down, and its text may be what was unsafe.
      case when o.status = 'cancelled' and o.reject_reason is not null then '' else o.description end as description,
      o.tags, o.lat, o.lng, o.address, o.time_zone as "timeZone",
      to_char(o.start_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "startAt",
      to_char(o.end_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "endAt",
      o.check_in_radius_m as "checkInRadiusM", o.chip_value as "chipValue", o.capacity,
      o.service_hours::float8 as "serviceHours", o.status, o.partner_id as "partnerId", partner
    from opportunities o
    join (select id, name, verified, logo_url as "logoUrl" from partners) partner on partner.id = o.partner_id
    where o.id = any(ids) and o.published_at is not null
  ) card
  on conflict (id) do update set opening = excluded.opening
$$;
--> statement-breakpoint
create function store_changed_card() returns trigger language plpgsql as $$
begin
  -- Waits for a change to the partner, which could not see this one.
  perform from partners where id = new.partner_id for share;
  perform store_cards(array[new.id]);
  return null;
end $$;
--> statement-breakpoint
create trigger cards_follow_opportunities
after insert or update of title, description, tags, lat, lng, address, time_zone, start_at, end_at,
  check_in_radius_m, chip_value, capacity, service_hours, status, partner_id, published_at on opportunities
for each row when (new.published_at is not null) execute function store_changed_card();
--> statement-breakpoint
create function store_partners_cards() returns trigger language plpgsql as $$
begin
  perform store_cards(array(select id from opportunities where partner_id = new.id));
  return null;
end $$;
--> statement-breakpoint
create trigger cards_follow_partners after update of name, verified, logo_url on partners
for each row when (old.* is distinct from new.*) execute function store_partners_cards();
--> statement-breakpoint
create function copy_end_to_swipe() returns trigger language plpgsql as $$
begin
  select end_at into new.end_at from opportunities where id = new.opportunity_id;
  return new;
end $$;
--> statement-breakpoint
create trigger swipes_take_their_end before insert on swipes for each row
when (new.end_at = 'infinity') execute function copy_end_to_swipe();
--> statement-breakpoint
create function move_end_of_swipes() returns trigger language plpgsql as $$
begin
  update swipes set end_at = new.end_at where opportunity_id = new.id;
  return null;
end $$;
--> statement-breakpoint
create trigger swipes_follow_their_end after update of end_at on opportunities for each row
when (old.end_at <> new.end_at) execute function move_end_of_swipes();
--> statement-breakpoint
-- The one writer of swipes and interest counts. The caller has locked the member, then the opportunity.
-- A null `wanted` removes the swipe. `event_source` names the feed event that was made or taken back, if one was.
create function set_swipe(
  member_id uuid, target_id uuid, target_end timestamptz, held swipes, wanted text, decided_at timestamptz, now_at timestamptz,
  out count_change int, out event_source uuid
) language plpgsql as $$
declare
  was text := case when held.removed_at is null then held.direction end;
  swipe_id uuid := case when was = wanted then held.id else gen_random_uuid() end;
begin
  count_change := (wanted is not distinct from 'interest')::int - (was is not distinct from 'interest')::int;
  if wanted is null then
    update swipes set removed_at = decided_at where opportunity_id = target_id and user_id = member_id;
  else
    insert into swipes (id, user_id, opportunity_id, direction, created_at, end_at)
    values (swipe_id, member_id, target_id, wanted, decided_at, target_end)
    on conflict on constraint swipes_one_each do update
    set id = swipe_id, direction = wanted, created_at = decided_at, removed_at = null;
  end if;
  if count_change = 0 then return; end if;

  update opportunities set interest_count = interest_count + count_change where id = target_id;
  if count_change < 0 then
    event_source := held.id;
    update activity_events set removed_at = now_at
    where source_id = event_source and type = 'interested' and removed_at is null;
  elsif target_end > now_at then
    event_source := swipe_id;
    insert into activity_events (user_id, type, ref_id, source_id, created_at)
    values (member_id, 'interested', target_id, event_source, decided_at);
  end if;
end $$;
--> statement-breakpoint
-- Answers a run of swipes and unswipes in order, in one round trip. It gives no rows if the member is gone.
create function apply_swipes(
  member_id uuid, item_ids uuid[], target_ids uuid[], directions text[], made_at timestamptz[],
  now_at timestamptz, clock_slack interval
) returns table (first_answer jsonb, total int, standing text, changed boolean, event_source uuid) language plpgsql as $$
declare
  target record;
  held swipes;
  decided_at timestamptz;
  refusal text;
  outcome record;
  decided_here uuid[] := '{}';
begin
  perform from users where id = member_id and deleted_at is null and suspended_at is null for no key update;
  if not found then return; end if;
  if cardinality(target_ids) > 1 then
    perform from opportunities where id = any(target_ids) order by id for no key update;
  end if;

  for i in 1 .. cardinality(item_ids) loop
    select status, end_at, interest_count into target
    from opportunities where id = target_ids[i] and published_at is not null for no key update;
    select * into held from swipes where opportunity_id = target_ids[i] and user_id = member_id;
    decided_at := least(made_at[i], now_at);
    total := target.interest_count;
    standing := case when held.removed_at is null then held.direction end;
    changed := false;
    event_source := null;
    refusal := case
      when target.status is null then 'invalid'
      when directions[i] is distinct from 'interest' then null
      when target.status <> 'published' then 'cancelled'
      when decided_at > target.end_at then 'outside_window'
    end;
    first_answer := case refusal
      when 'invalid' then '{"status": "rejected", "rejectCode": "invalid", "fields": {"opportunityId": "We could not find that opportunity."}}'
      else jsonb_build_object('status', case when refusal is null then 'accepted' else 'rejected' end, 'rejectCode', refusal)
    end;

    insert into sync_receipts (user_id, id, answer) values (member_id, item_ids[i], first_answer) on conflict do nothing;
    if not found then
      select answer into first_answer from sync_receipts where user_id = member_id and id = item_ids[i];
    -- A device that was long offline must not overturn a later choice. Within one run, order alone decides.
    elsif refusal is null and (target_ids[i] = any(decided_here)
      or decided_at + clock_slack >= coalesce(held.removed_at, held.created_at, '-infinity'))
    then
      outcome := set_swipe(member_id, target_ids[i], target.end_at, held, directions[i], decided_at, now_at);
      changed := standing is distinct from directions[i];
      total := total + outcome.count_change;
      standing := directions[i];
      event_source := outcome.event_source;
      decided_here := decided_here || target_ids[i];
    end if;
    return next;
  end loop;
end $$;
