-- A membership belongs to one school year. A request to join is a membership that has not started.
create table activity_members (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    activity_id uuid not null,
    student_id uuid not null,
    class_id uuid not null,
    year_id uuid not null,
    status text not null default 'active'
        check (status in ('requested', 'declined', 'active', 'finished')),
    start_date date,
    end_date date,
    created_at timestamptz not null default now(),
    check ((start_date is not null) = (status in ('active', 'finished'))),
    check ((end_date is not null) = (status = 'finished')),
    check (end_date >= start_date),
    foreign key (school_id, activity_id) references activities (school_id, id),
    foreign key (school_id, student_id) references students (school_id, id),
    foreign key (school_id, class_id) references classes (school_id, id),
    foreign key (class_id, year_id) references classes (id, year_id)
);
create unique index activity_members_current_key on activity_members (activity_id, student_id)
    where status <> 'finished';
create index on activity_members (activity_id);
create index on activity_members (student_id) include (activity_id, status);
create index on activity_members (class_id);

alter table activity_members enable row level security;
grant select, delete, insert (activity_id, student_id, status), update (status)
    on activity_members to public;
create policy select_as_member on activity_members for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
    or activity_id = any((select get_managed_activity_ids())::uuid[])
    or (
        student_id = any((select get_taught_student_ids())::uuid[])
        and year_id = any((select get_open_year_ids())::uuid[])
    )
);
create policy request_as_family on activity_members for insert with check (
    status = 'requested' and student_id = any((select get_family_student_ids())::uuid[])
);
create policy withdraw_as_family on activity_members for delete using (
    start_date is null and student_id = any((select get_family_student_ids())::uuid[])
);
-- The student's teachers manage memberships, but only the leader or an admin answers a request.
create policy manage_as_teacher on activity_members using (
    start_date is not null
    and student_id = any((select get_taught_student_ids())::uuid[])
    and year_id = any((select get_open_year_ids())::uuid[])
);
create policy manage_as_leader_or_admin on activity_members
    using (activity_id = any((select get_managed_activity_ids())::uuid[]))
    with check (
        status <> 'requested' and activity_id = any((select get_managed_activity_ids())::uuid[])
    );
call track_changes('activity_members', 'activity-members', 'student');
call track_changes('activity_members', 'activity-members', 'staff');

create function prepare_activity_member() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    activity activities;
begin
    -- The lock orders this insert against a concurrent archiving of the activity.
    select * into activity from activities where id = new.activity_id for share;
    if activity.archived then
        perform raise_refusal('activity_archived');
    elsif new.status = 'requested' and not activity.accepts_requests then
        perform raise_refusal('activity_requests_closed');
    end if;
    if new.class_id is null then
        select class_id into new.class_id from enrolments
        where student_id = new.student_id and school_id = new.school_id and end_date is null;
    end if;
    new.year_id := (require_open_year(new.class_id)).id;

    -- A new request replaces a declined one, and a membership replaces any request.
    delete from activity_members
    where activity_id = new.activity_id and student_id = new.student_id
        and start_date is null and status <> new.status;
    return new;
end $$;

create function apply_activity_member_status() returns trigger language plpgsql as $$
declare
    today constant date := zvono.get_school_today(new.school_id);
begin
    if tg_op = 'UPDATE' and old.status <> new.status and (old.status, new.status) not in (
        ('requested', 'active'), ('requested', 'declined'), ('active', 'finished')
    ) then
        perform zvono.raise_refusal('activity_status_changed');
    end if;
    if old.status = 'requested' and new.status = 'active' then
        perform zvono.require_open_year(new.class_id);
    end if;
    if new.status in ('active', 'finished') then
        new.start_date := coalesce(new.start_date, today);
    end if;
    if new.status = 'finished' then
        new.end_date := greatest(new.start_date, least(new.end_date, today));
    end if;
    return new;
end $$;

-- Triggers of one event fire in the order of their names.
create trigger copy_school_id before insert on activity_members
    for each row execute function copy_school_id('activities', 'activity_id');
create trigger prepare_row before insert on activity_members
    for each row execute function prepare_activity_member();
create trigger set_dates before insert or update on activity_members
    for each row execute function apply_activity_member_status();
create trigger protect_history before delete on activity_members
    for each row when (old.start_date is not null) execute function check_class_year_is_open('class_id');

create function finish_archived_activity_members() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    delete from activity_members where activity_id = new.id and start_date is null;
    update activity_members set status = 'finished' where activity_id = new.id and status = 'active';
    return null;
end $$;
create trigger finish_members after update of archived on activities
    for each row when (new.archived) execute function finish_archived_activity_members();

-- Memberships end with the student's year or when the student leaves; a move keeps them.
create function finish_unenrolled_activity_members() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    delete from activity_members m using changed_rows e
    where m.student_id = e.student_id and m.year_id = e.year_id and e.end_reason <> 'moved'
        and m.start_date is null;
    update activity_members m set status = 'finished', end_date = e.end_date from changed_rows e
    where m.student_id = e.student_id and m.year_id = e.year_id and e.end_reason <> 'moved'
        and m.status = 'active';
    return null;
end $$;
create trigger finish_activity_members after update on enrolments
    referencing new table as changed_rows
    for each statement execute function finish_unenrolled_activity_members();

create function alert_activity_members() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform create_alerts(array(
        -- No student_id: the alert belongs to the recipient's staff role, even for their own child.
        select (
            m.school_id, null, t.profile_id, 'news', 'activity_requested', 'activity', m.id,
            jsonb_build_object('activityId', a.id, 'activityName', a.name, 'requesterName', s.full_name)
        )::alert
        from changed_rows m
        join activities a on a.id = m.activity_id
        join students s on s.id = m.student_id
        left join staff leader
            on leader.id = a.leader_id and leader.retired_at is null and leader.profile_id is not null
        join staff t on t.id = any(case
            when leader.id is not null then array[leader.id]
            else array(select id from staff where school_id = m.school_id and role = 'admin')
        end)
        where m.status = 'requested' and t.retired_at is null and t.profile_id is not null
        union all
        select (
            m.school_id, m.student_id, null, 'news',
            case m.status when 'active' then 'activity_joined' else 'activity_declined' end,
            'activity', m.id, jsonb_build_object('activityId', a.id, 'activityName', a.name)
        )::alert
        from changed_rows m join activities a on a.id = m.activity_id
        where m.status in ('active', 'declined')
    ));
    return null;
end $$;
create trigger alert_on_insert after insert on activity_members
    referencing new table as changed_rows
    for each statement execute function alert_activity_members();
create trigger alert_on_update after update on activity_members
    referencing new table as changed_rows
    for each statement execute function alert_activity_members();
create trigger delete_alerts after delete on activity_members
    referencing old table as deleted_rows
    for each statement execute function delete_target_alerts();

-- The name and current class of student_ids or, by default, of the whole school: all that a leader
-- may know of students they do not teach. Empty unless the caller manages the activity.
create function list_activity_students(target_activity_id uuid, student_ids uuid[] default null)
returns table (id uuid, full_name text, class_name text, sort_key text)
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    managed_school_id constant uuid := (
        select a.school_id from activities a
        where a.id = target_activity_id and a.id = any((select get_managed_activity_ids())::uuid[])
    );
    -- A join would look the class up again for each student.
    class_names_by_id constant jsonb := (
        select jsonb_object_agg(c.id, c.name) from classes c where c.school_id = managed_school_id
    );
begin
    return query
    select s.id, s.full_name, class_names_by_id ->> e.class_id::text, s.sort_key
    from (
        select * from students o where o.school_id = managed_school_id and student_ids is null
        union all
        select * from students o where o.school_id = managed_school_id and o.id = any(student_ids)
    ) s
    join enrolments e on e.school_id = managed_school_id and e.student_id = s.id and e.end_date is null;
end $$;
