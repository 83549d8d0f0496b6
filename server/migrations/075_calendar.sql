-- An event of the school, of one class (class_id) or a private reminder (owner_profile_id).
create table calendar_events (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null references schools,
    class_id uuid,
    owner_profile_id uuid references profiles on delete cascade,
    title text not null,
    description text not null default '',
    start_at timestamptz not null,
    end_at timestamptz,
    -- When true, only the school's dates of start_at and end_at count, and both are inclusive.
    all_day boolean not null default false,
    check (class_id is null or owner_profile_id is null),
    constraint calendar_events_order_check check (end_at >= start_at),
    constraint calendar_events_span_check check (end_at - start_at <= interval '366 days'),
    foreign key (school_id, class_id) references classes (school_id, id)
);
create index on calendar_events (school_id, class_id) where owner_profile_id is null;
create index on calendar_events (class_id) where class_id is not null;
create index on calendar_events (owner_profile_id) where owner_profile_id is not null;

alter table calendar_events enable row level security;
grant select, delete,
    insert (school_id, class_id, owner_profile_id, title, description, start_at, end_at, all_day),
    update (class_id, title, description, start_at, end_at, all_day) on calendar_events to public;
create policy select_as_member on calendar_events for select using (
    (owner_profile_id is null and class_id is null
        and school_id = any((select get_member_school_ids())::uuid[]))
    or class_id = any((select get_taught_class_ids())::uuid[])
    or class_id = any((select get_rostered_class_ids())::uuid[])
);
create policy manage_as_admin on calendar_events
    using (owner_profile_id is null and school_id = any((select get_admin_school_ids())::uuid[]));
create policy manage_own on calendar_events
    using (owner_profile_id = (select get_profile_id()));
create policy insert_reminder_as_family on calendar_events as restrictive for insert with check (
    owner_profile_id is null or school_id = any(array(
        select school_id from students where id = any((select get_family_student_ids())::uuid[])
    ))
);

-- Fills a missing school_id from the class, the owner's students or the caller's staff school.
create function fill_calendar_school_id() returns trigger
language plpgsql set search_path = zvono, pg_temp as $$
begin
    if new.class_id is not null then
        select school_id into new.school_id from classes where id = new.class_id;
        if not found then
            perform raise_refusal('not_found');
        end if;
    elsif new.owner_profile_id is not null then
        select school_id into new.school_id from students where id = any(get_family_student_ids());
        if not found then
            perform raise_refusal('forbidden');
        end if;
    else
        new.school_id := get_default_school_id();
    end if;
    return new;
end $$;
create trigger fill_school_id before insert on calendar_events
    for each row when (new.school_id is null) execute function fill_calendar_school_id();

create trigger enforce_row_limit after insert on calendar_events
    for each row when (new.owner_profile_id is not null)
    execute function enforce_row_limit('owner_profile_id', 500, 'too_many_reminders');

-- Replaces track_changes, whose single audience would announce a reminder to the whole school.
create function publish_calendar_change() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    school_ids constant uuid[] := array(select distinct school_id from changed_rows where owner_profile_id is null);
begin
    perform publish_change(array(
        select owner_profile_id from changed_rows
        union all
        select profile_id from staff where school_id = any(school_ids) and retired_at is null
        union all
        select profile_id from family_profiles where school_id = any(school_ids)
    ), 'calendar-events');
    return null;
end $$;
create trigger publish_insert after insert on calendar_events
    referencing new table as changed_rows for each statement execute function publish_calendar_change();
create trigger publish_update after update on calendar_events
    referencing new table as changed_rows for each statement execute function publish_calendar_change();
create trigger publish_delete after delete on calendar_events
    referencing old table as changed_rows for each statement execute function publish_calendar_change();
