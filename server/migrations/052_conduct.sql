create table conduct_entries (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    student_id uuid not null,
    class_id uuid not null,
    year_id uuid not null,
    kind text not null check (kind in ('behaviourGrade', 'commendation', 'measure')),
    -- A behaviour grade, or the name of the commendation or measure.
    value text not null,
    reason text not null default '',
    date date not null,
    term integer not null check (term in (1, 2)),
    issued_by uuid not null,
    created_at timestamptz not null default now(),
    constraint conduct_entries_value_check check (
        kind <> 'behaviourGrade' or value in ('primjerno', 'vrlo dobro', 'dobro', 'zadovoljava', 'loše')
    ),
    constraint conduct_entries_reason_check check (kind = 'behaviourGrade' or reason <> ''),
    foreign key (school_id, student_id) references students (school_id, id),
    foreign key (school_id, class_id) references classes (school_id, id),
    foreign key (class_id, year_id) references classes (id, year_id),
    foreign key (school_id, issued_by) references staff (school_id, id)
);
create unique index conduct_entries_behaviour_key on conduct_entries (student_id, year_id, term)
    where kind = 'behaviourGrade';
create index on conduct_entries (student_id);
create index on conduct_entries (class_id);
create index on conduct_entries (school_id, issued_by);

alter table conduct_entries enable row level security;
grant select, delete, insert (student_id, kind, value, reason, date, term), update (value, reason, date)
    on conduct_entries to public;
create policy select_as_member on conduct_entries for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
    or (student_id = any((select get_taught_student_ids())::uuid[])
        and year_id = any((select get_open_year_ids())::uuid[]))
);
create policy manage_as_issuer on conduct_entries using (
    kind <> 'behaviourGrade'
    and class_id = any((select get_taught_class_ids())::uuid[])
    and issued_by = any((select get_staff_ids())::uuid[])
);
-- By student rather than by class_id, because after a move the new class teacher takes the grade over.
create policy manage_as_class_teacher on conduct_entries using (
    kind = 'behaviourGrade'
    and year_id = any((select get_open_year_ids())::uuid[])
    and student_id = any((select get_homeroom_student_ids())::uuid[])
);
create policy manage_as_admin on conduct_entries
    using (school_id = any((select get_admin_school_ids())::uuid[]));
call track_changes('conduct_entries', 'conduct-entries', 'student');

create function prepare_conduct_entry() returns trigger
language plpgsql set search_path = zvono, pg_temp as $$
declare
    -- A changed behaviour grade is issued anew: by the caller, in the student's present class.
    is_issued_now constant boolean :=
        get_profile_id() is not null and (tg_op = 'INSERT' or new.kind = 'behaviourGrade');
    year school_years;
begin
    if tg_op <> 'INSERT' then
        perform require_open_year(old.class_id);
    end if;
    if tg_op = 'DELETE' then
        return old;
    end if;

    if is_issued_now or new.class_id is null then
        new.class_id := coalesce((
            select class_id from enrolments
            where student_id = new.student_id and end_date is null
                and (tg_op = 'INSERT' or year_id = old.year_id)
        ), old.class_id);
    end if;
    if is_issued_now then
        new.issued_by := get_caller_staff_id(new.school_id, array(
            select class_teacher_id from classes where id = new.class_id
            union all
            select teacher_id from subjects where class_id = new.class_id and new.kind <> 'behaviourGrade'
        ));
    end if;

    new.date := coalesce(new.date, get_school_today(new.school_id));
    if new.date > get_school_today(new.school_id) then
        perform raise_refusal('date_in_future');
    end if;
    year := require_open_year(new.class_id, new.date);
    new.year_id := year.id;
    -- A term's behaviour grade may be decided after that term has ended.
    if new.kind <> 'behaviourGrade' or new.term is null then
        new.term := get_term(new.date, year.term_split);
    end if;
    return new;
end $$;
create trigger copy_school_id before insert on conduct_entries
    for each row execute function copy_school_id('students', 'student_id');
create trigger prepare_conduct_entry
    before insert or update of value, reason, date or delete on conduct_entries
    for each row execute function prepare_conduct_entry();

create function build_conduct_alert(entry conduct_entries, alert_kind text) returns alert
language sql stable
return (
    entry.school_id, entry.student_id, null, 'grades', alert_kind, 'conduct_entry', entry.id,
    jsonb_build_object('entryKind', entry.kind, 'value', entry.value)
)::alert;

create function create_conduct_alerts() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    if tg_op = 'INSERT' then
        perform create_alerts(array(select build_conduct_alert(e, 'conduct_added') from new_rows e));
    else
        perform create_alerts(array(
            select build_conduct_alert(e, 'conduct_corrected')
            from new_rows e join old_rows previous on previous.id = e.id
            where (e.value, e.reason) <> (previous.value, previous.reason)
        ));
    end if;
    return null;
end $$;
create trigger alert_insert after insert on conduct_entries referencing new table as new_rows
    for each statement execute function create_conduct_alerts();
create trigger alert_update after update on conduct_entries
    referencing old table as old_rows new table as new_rows
    for each statement execute function create_conduct_alerts();
create trigger delete_target_alerts after delete on conduct_entries
    referencing old table as deleted_rows
    for each statement execute function delete_target_alerts();
