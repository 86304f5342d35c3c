-- Whatever changes how a feed reads is noted here, so that no code path can forget to tell catch-up.
create function note_feed_change(change_kind text, ids uuid[]) returns void language sql as $$
  insert into feed_changes (kind, about_id)
  select change_kind, id from unnest(ids) id order by id
  on conflict (about_id, kind) do update set stamp = excluded.stamp
$$;
--> statement-breakpoint
create function note_changed_row() returns trigger language plpgsql as $$
begin
  perform note_feed_change(tg_argv[0], array[new.id]);
  return null;
end $$;
--> statement-breakpoint
create function note_changed_friends() returns trigger language plpgsql as $$
begin
  if 'accepted' in (old.status, new.status) then
    perform note_feed_change('friends', array[
      coalesce(new.requester_id, old.requester_id), coalesce(new.addressee_id, old.addressee_id)]);
  end if;
  return null;
end $$;
--> statement-breakpoint
create function note_renamed_partner() returns trigger language plpgsql as $$
begin
  perform note_feed_change('subject', array(
    select id from opportunities where partner_id = new.id
    union select id from rewards where partner_id = new.id));
  return null;
end $$;
--> statement-breakpoint
create trigger feed_follows_members
after update of handle, display_name, birth_year, role, shared_types, suspended_at, deleted_at on users for each row
when (old.handle is not null and
  (old.handle, old.display_name, old.birth_year, old.role, old.shared_types, old.suspended_at, old.deleted_at) is distinct from
  (new.handle, new.display_name, new.birth_year, new.role, new.shared_types, new.suspended_at, new.deleted_at))
execute function note_changed_row('member');
--> statement-breakpoint
create trigger feed_follows_opportunities
after update of title, tags, start_at, end_at, time_zone, chip_value, status on opportunities for each row
when (old.published_at is not null)
execute function note_changed_row('subject');
--> statement-breakpoint
create trigger feed_follows_rewards after update of title on rewards for each row
when (old.title <> new.title)
execute function note_changed_row('subject');
--> statement-breakpoint
create trigger feed_follows_partners after update of name on partners for each row
when (old.name <> new.name)
execute function note_renamed_partner();
--> statement-breakpoint
create trigger feed_follows_friendships after insert or update or delete on friendships for each row
execute function note_changed_friends();
--> statement-breakpoint
create function restamp_event() returns trigger language plpgsql as $$
begin
  new.stamp := pg_current_xact_id();
  return new;
end $$;
--> statement-breakpoint
create trigger feed_follows_removals before update of removed_at on activity_events for each row
execute function restamp_event();
