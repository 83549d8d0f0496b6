create table activities (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null default get_default_school_id() references schools,
    name text collate serbian not null,
    sort_key text collate serbian not null generated always as (build_sort_key(name)) stored,
    leader_id uuid,
    category text not null default 'other' check (category in (
        'music', 'drama', 'art', 'sport', 'science', 'technology', 'language', 'community', 'other'
    )),
    description text not null default '',
    schedule text not null default '',
    -- An array of { weekday, start, end, room }.
    meetings jsonb not null default '[]' check (jsonb_typeof(meetings) = 'array'),
    accepts_requests boolean not null default true,
    archived boolean not null default false,
    unique (school_id, id),
    foreign key (school_id, leader_id) references staff (school_id, id)
);
create index on activities (leader_id);

alter table activities enable row level security;
grant select, delete,
    insert (school_id, name, leader_id, category, description, schedule, meetings, accepts_requests),
    update (name, leader_id, category, description, schedule, meetings, accepts_requests, archived)
    on activities to public;
create policy select_as_member on activities for select using (
    school_id = any((select get_member_school_ids())::uuid[])
);
create policy manage_as_leader_or_admin on activities using (
    leader_id = any((select get_staff_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
);
call track_changes('activities', 'activities', 'school');
create trigger enforce_row_limit after insert on activities
    for each row execute function enforce_row_limit('school_id', 300);

-- A teacher leads the activity they create; only an admin can create one without a leader.
create function set_default_activity_leader() returns trigger language plpgsql as $$
begin
    if new.school_id <> all(zvono.get_admin_school_ids()) then
        new.leader_id := zvono.get_caller_staff_id(new.school_id);
    end if;
    return new;
end $$;
create trigger set_default_leader before insert on activities
    for each row when (new.leader_id is null) execute function set_default_activity_leader();

-- Activities that the caller leads or whose school the caller administers.
create function get_managed_activity_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        select a.id from caller_staff t join activities a on a.school_id = t.school_id
        where t.role = 'admin' or a.leader_id = t.id
    );
end $$;
