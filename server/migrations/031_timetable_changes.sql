-- Deletes the alerts of deleted rows. A recipient who may have acted on one, because it was read or
-- is older than the collapse window, is told that the change no longer applies.
create function withdraw_timetable_alerts() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    withdrawals alert[];
begin
    with deleted_alerts as (
        delete from notifications where target_id = any(array(select id from deleted_rows)) returning *
    )
    select array(
        select (
            school_id, student_id, profile_id, category, 'timetable_change_withdrawn',
            target_type, target_id, params
        )::alert
        from deleted_alerts
        where (read or created_at < now() - interval '60 seconds')
            and coalesce(params ->> 'endDate', params ->> 'date')::date >= get_school_today(school_id)
    ) into withdrawals;
    perform create_alerts(withdrawals);
    return null;
end $$;

-- Days without school or, with follows_weekday, one day that has another weekday's lessons.
create table day_exceptions (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null default get_default_school_id() references schools,
    name text not null,
    start_date date not null,
    end_date date not null,
    follows_weekday smallint check (follows_weekday between 1 and 6),
    constraint day_exceptions_dates_check check (end_date - start_date between 0 and 365),
    constraint day_exceptions_make_up_check check (
        follows_weekday is null or (start_date = end_date and extract(isodow from start_date) < 7)
    )
);
create index on day_exceptions (school_id, start_date, end_date) include (id, name, follows_weekday);
alter table day_exceptions enable row level security;
grant select, delete, insert (school_id, name, start_date, end_date, follows_weekday),
    update (name, start_date, end_date, follows_weekday) on day_exceptions to public;
create policy select_as_member on day_exceptions for select using (
    school_id = any((select get_member_school_ids())::uuid[])
);
create policy manage_as_admin on day_exceptions
    using (school_id = any((select get_admin_school_ids())::uuid[]));
call track_changes('day_exceptions', 'day-exceptions', 'school');

-- Holidays may overlap, as a feast inside a break does. A make-up day overlaps nothing.
create function check_day_exception() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    overlapping_name text;
begin
    perform lock_timetable(new.school_id);
    select name into overlapping_name from day_exceptions
    where school_id = new.school_id and id <> new.id
        and end_date >= new.start_date and start_date <= new.end_date
        and (follows_weekday is not null or new.follows_weekday is not null);
    if found then
        perform raise_refusal('day_exception_overlap', '', jsonb_build_object('name', overlapping_name));
    end if;
    return null;
end $$;
create trigger check_day_exception after insert or update on day_exceptions
    for each row execute function check_day_exception();

create function create_day_exception_alerts() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    kind constant text := case when new.follows_weekday is null then 'holiday' else 'make_up_day' end;
    params constant jsonb := jsonb_build_object(
        'name', new.name, 'date', new.start_date, 'endDate', new.end_date,
        'followsWeekday', new.follows_weekday
    );
begin
    if new.end_date < get_school_today(new.school_id)
        or (new.start_date, new.end_date, new.follows_weekday)
            is not distinct from (old.start_date, old.end_date, old.follows_weekday) then
        return null;
    end if;
    perform create_alerts(array(
        select (new.school_id, student_id, profile_id, 'news', kind, 'timetable_change', new.id, params)::alert
        from (
            select student_id, null::uuid as profile_id from enrolments
            where school_id = new.school_id and end_date is null
            union all
            select null, profile_id from staff
            where school_id = new.school_id and role = 'teacher' and retired_at is null
        ) recipients
    ));
    return null;
end $$;
create trigger create_alerts after insert or update on day_exceptions
    for each row execute function create_day_exception_alerts();
create trigger withdraw_alerts after delete on day_exceptions
    referencing old table as deleted_rows for each statement execute function withdraw_timetable_alerts();

-- One occurrence of a slot that is cancelled, moved to another room or given a substitute.
create table lesson_changes (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    class_id uuid not null,
    slot_id uuid not null,
    date date not null,
    cancelled boolean not null default false,
    -- Empty when the lesson stays in its room.
    room text not null default '',
    substitute_id uuid,
    note text not null default '',
    constraint lesson_changes_lesson_key unique (slot_id, date),
    constraint lesson_changes_effect_check check (cancelled <> (room <> '' or substitute_id is not null)),
    foreign key (school_id, class_id) references classes (school_id, id),
    foreign key (class_id, slot_id) references timetable_slots (class_id, id) on delete cascade,
    foreign key (school_id, substitute_id) references staff (school_id, id)
);
create index on lesson_changes (school_id);
create index on lesson_changes (class_id, date) include (id, slot_id, cancelled, room, substitute_id, note);
create index on lesson_changes (substitute_id, date) where substitute_id is not null;
alter table lesson_changes enable row level security;
grant select, delete, insert (slot_id, date, cancelled, room, substitute_id, note),
    update (cancelled, room, substitute_id, note) on lesson_changes to public;
create policy select_as_member on lesson_changes for select using (
    substitute_id = any((select get_staff_ids())::uuid[])
    or slot_id = any(array(select id from timetable_slots))
);
create policy manage_as_admin on lesson_changes
    using (school_id = any((select get_admin_school_ids())::uuid[]));
call track_changes('lesson_changes', 'lesson-changes', 'class');
-- A substitute need not be one of the class's teachers.
call track_changes('lesson_changes', 'lesson-changes', 'staff');

-- Fills school_id and class_id from a slot that is visible to the caller.
create function copy_slot_keys() returns trigger language plpgsql as $$
begin
    select school_id, class_id into new.school_id, new.class_id
    from zvono.timetable_slots where id = new.slot_id;
    if not found then
        perform zvono.raise_refusal('not_found');
    end if;
    return new;
end $$;
create trigger copy_slot_keys before insert on lesson_changes
    for each row execute function copy_slot_keys();

create function check_lesson_change() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform require_open_year(new.class_id, new.date);
    if new.substitute_id is distinct from old.substitute_id and exists (
        select from staff substitute, timetable_slots s join subjects on subjects.id = s.subject_id
        where substitute.id = new.substitute_id and s.id = new.slot_id and (
            substitute.role <> 'teacher' or substitute.retired_at is not null
            or substitute.id = subjects.teacher_id
        )
    ) then
        perform raise_refusal('substitute_not_eligible');
    end if;
    return null;
end $$;
create trigger check_lesson_change after insert or update on lesson_changes
    for each row execute function check_lesson_change();
create trigger check_year_on_delete before delete on lesson_changes
    for each row execute function check_class_year_is_open('class_id');

create function create_lesson_change_alerts() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    regular_teacher_id uuid;
    params jsonb;
begin
    if new.date < get_school_today(new.school_id) or new is not distinct from old then
        return null;
    end if;
    select subjects.teacher_id, jsonb_build_object(
        'date', new.date, 'lessonNo', s.lesson_no, 'subjectName', subjects.name, 'className', c.name,
        'room', new.room, 'substituteName', (select full_name from staff where id = new.substitute_id)
    ) into regular_teacher_id, params
    from timetable_slots s
    join subjects on subjects.id = s.subject_id
    join classes c on c.id = s.class_id
    where s.id = new.slot_id;

    perform create_alerts(array(
        select (
            new.school_id, student_id, profile_id, 'news',
            case when new.cancelled then 'lesson_cancelled' else 'lesson_changed' end,
            'timetable_change', new.id, params
        )::alert
        from (
            select student_id, null::uuid as profile_id from slot_rosters where slot_id = new.slot_id
            union all
            select null, profile_id from staff
            where id in (regular_teacher_id, new.substitute_id, old.substitute_id) and retired_at is null
        ) recipients
    ));
    return null;
end $$;
create trigger create_alerts after insert or update on lesson_changes
    for each row execute function create_lesson_change_alerts();
create trigger withdraw_alerts after delete on lesson_changes
    referencing old table as deleted_rows for each statement execute function withdraw_timetable_alerts();

-- A slot with another weekday, subject or student is another lesson, which the changes do not describe.
create function delete_slot_changes() returns trigger language plpgsql as $$
begin
    delete from zvono.lesson_changes where slot_id = new.id;
    return null;
end $$;
create trigger delete_slot_changes after update on timetable_slots for each row
    when ((old.weekday, old.subject_id, old.student_id) is distinct from (new.weekday, new.subject_id, new.student_id))
    execute function delete_slot_changes();
