create table activity_notes (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    activity_id uuid not null,
    kind text not null default 'notice' check (kind in ('notice', 'event', 'result')),
    title text not null,
    body text not null default '',
    created_at timestamptz not null default now(),
    foreign key (school_id, activity_id) references activities (school_id, id)
);
create index on activity_notes (activity_id, created_at desc);
create trigger copy_school_id before insert on activity_notes
    for each row execute function copy_school_id('activities', 'activity_id');
create trigger enforce_row_limit after insert on activity_notes
    for each row execute function enforce_row_limit('activity_id', 500);

-- Notes can name students, so only members read them, and former members only up to their last day.
-- Maps the id of each activity that the caller's family has joined to the time when that access ends.
create function get_activity_note_cutoffs() returns jsonb
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return (select jsonb_object_agg(activity_id, cutoff) from (
        select activity_id, max(case when status = 'active' then 'infinity' else (
            select (m.end_date + 1)::timestamp at time zone time_zone from schools where id = m.school_id
        ) end) as cutoff
        from activity_members m
        where student_id = any((select get_family_student_ids())::uuid[]) and start_date is not null
        group by activity_id
    ) cutoffs);
end $$;

alter table activity_notes enable row level security;
grant select, delete, insert (activity_id, kind, title, body), update (kind, title, body)
    on activity_notes to public;
create policy select_as_family on activity_notes for select using (
    created_at < ((select get_activity_note_cutoffs()) ->> activity_id::text)::timestamptz
);
create policy manage_as_leader_or_admin on activity_notes
    using (activity_id = any((select get_managed_activity_ids())::uuid[]));
call track_changes('activity_notes', 'activity-notes', 'staff');

create function publish_activity_note_change() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform publish_change(list_family_profile_ids(array(
        select student_id from activity_members
        where activity_id = coalesce(new.activity_id, old.activity_id) and status = 'active'
    )), 'activity-notes');
    return null;
end $$;
create trigger publish_to_members after insert or update or delete on activity_notes
    for each row execute function publish_activity_note_change();

create function alert_activity_notes() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform create_alerts(array(
        select (
            n.school_id, m.student_id, null, 'news', 'activity_note', 'activity', n.id,
            jsonb_build_object('activityId', a.id, 'activityName', a.name, 'noteTitle', n.title)
        )::alert
        from inserted_rows n
        join activities a on a.id = n.activity_id
        join activity_members m on m.activity_id = n.activity_id and m.status = 'active'
    ));
    return null;
end $$;
create trigger alert_on_insert after insert on activity_notes
    referencing new table as inserted_rows
    for each statement execute function alert_activity_notes();
create trigger delete_alerts after delete on activity_notes
    referencing old table as deleted_rows
    for each statement execute function delete_target_alerts();
create trigger update_alert_titles after update on activity_notes
    for each row when (new.title <> old.title) execute function update_alert_titles('noteTitle');
