create table absences (
    id uuid primary key default generate_ordered_id(),
    school_id uuid not null,
    student_id uuid not null,
    class_id uuid not null,
    year_id uuid not null,
    subject_id uuid not null,
    -- A copy, because a student's new class teacher cannot read the subjects of the old class.
    subject_name text not null,
    date date not null,
    lesson_no integer not null check (lesson_no between 1 and 9),
    status text not null default 'pending' check (status in ('pending', 'excused', 'unexcused')),
    decided_by uuid,
    created_by uuid not null,
    created_at timestamptz not null default now(),
    -- In this order, one lesson's absences share an index page.
    constraint absences_lesson_key unique (school_id, date, lesson_no, student_id),
    foreign key (school_id, student_id) references students (school_id, id),
    foreign key (school_id, subject_id) references subjects (school_id, id),
    foreign key (class_id, year_id) references classes (id, year_id),
    foreign key (school_id, created_by) references staff (school_id, id),
    foreign key (school_id, decided_by) references staff (school_id, id)
);
-- Covering, because each of a student's absences is on another heap page.
create index absences_student_idx on absences (student_id, year_id, date desc, lesson_no)
    include (id, school_id, class_id, subject_id, decided_by, status, subject_name);
create index on absences (class_id, status);
create index on absences (school_id, date, subject_id, lesson_no) include (student_id, class_id, year_id);
create index on absences (subject_id);
create index on absences (created_by);
create index on absences (decided_by) where decided_by is not null;

-- The roster of a subject on lesson_date, narrowed to lesson_student_id unless that is null.
-- A student belongs to their first class from the start of the year, so that a school that joins
-- mid-year can record earlier dates. An enrolment that ends on its first day is on no roll: it is
-- a corrected mistake, or the student never came.
create function list_lesson_student_ids(subject subjects, lesson_date date, lesson_student_id uuid)
returns uuid[] language plpgsql stable as $$
begin
    return array(
        select e.student_id from enrolments e
        where e.class_id = subject.class_id and coalesce(e.end_date >= lesson_date, true)
            and e.end_date is distinct from e.start_date
            and coalesce(e.student_id = lesson_student_id, true)
            and (e.start_date <= lesson_date or not exists (
                select from enrolments earlier
                where earlier.student_id = e.student_id and earlier.start_date < e.start_date
                    and earlier.year_id = e.year_id
            ))
            and (subject.whole_class or exists (
                select from subject_students r where r.subject_id = subject.id and r.student_id = e.student_id
            ))
    );
end $$;

-- The lessons that a substitute holds. For security definer functions only.
create view substituted_lessons with (security_invoker) as
select x.substitute_id, s.subject_id, x.date, s.lesson_no, s.student_id
from lesson_changes x join timetable_slots s on s.id = x.slot_id;

-- Returns the caller's staff id if they may record who missed this lesson, and refuses otherwise.
-- lesson_student_id is null for the whole roster.
create function require_roll_taker(
    subject subjects, lesson_date date, target_lesson_no integer, lesson_student_id uuid
) returns uuid language plpgsql stable as $$
declare
    taker_id uuid;
begin
    select t.id into taker_id from caller_staff t
    where t.school_id = subject.school_id
        and (
            t.role = 'admin' or t.id = subject.teacher_id
            or t.id = (select class_teacher_id from classes where id = subject.class_id)
            or exists (
                select from substituted_lessons l
                where (l.substitute_id, l.subject_id, l.date, l.lesson_no)
                        = (t.id, subject.id, lesson_date, target_lesson_no)
                    and (l.student_id is null or l.student_id = lesson_student_id)
            )
        )
    order by t.role = 'admin' limit 1;
    if not found then
        perform raise_refusal(
            case when subject.school_id = any(get_member_school_ids()) then 'forbidden' else 'not_found' end
        );
    end if;
    return taker_id;
end $$;

-- Returns the id of the subject's year. Refuses a closed year, and a date outside it or in the future.
create function require_roll_date(subject subjects, lesson_date date) returns uuid
language plpgsql stable as $$
begin
    if lesson_date > get_school_today(subject.school_id) then
        perform raise_refusal('date_in_future');
    end if;
    return (require_open_year(subject.class_id, lesson_date)).id;
end $$;

revoke execute on function list_lesson_student_ids, require_roll_taker, require_roll_date from public;

create function prepare_absence() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    subject subjects;
begin
    select * into subject from subjects where id = new.subject_id;
    -- Without a caller this is the database owner, who names the author.
    if get_profile_id() is not null then
        new.created_by := require_roll_taker(subject, new.date, new.lesson_no, new.student_id);
    end if;
    new.year_id := require_roll_date(subject, new.date);
    if new.student_id <> all(list_lesson_student_ids(subject, new.date, new.student_id)) then
        perform raise_refusal('student_not_on_roster');
    end if;
    new.school_id := subject.school_id;
    new.class_id := subject.class_id;
    new.subject_name := subject.name;
    return new;
end $$;
-- Requests cannot write subject_name. save_roll_call does, after the same checks for the whole roll.
create trigger prepare_absence before insert on absences
    for each row when (new.subject_name is null) execute function prepare_absence();

-- pending → excused | unexcused by the class teacher; back to pending by an admin.
create function check_absence_transition() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    if get_profile_id() is null then
        return new;
    end if;
    perform require_open_year(old.class_id);
    if new.status = old.status then
        return new;
    end if;

    if new.status = 'pending' then
        if old.school_id <> all(get_admin_school_ids()) then
            perform raise_refusal('absence_revert_forbidden');
        end if;
        new.decided_by := null;
        return new;
    end if;

    select t.id into new.decided_by from caller_staff t join classes c on c.class_teacher_id = t.id
    where c.id in (
        old.class_id,
        (select class_id from enrolments where student_id = old.student_id and end_date is null)
    );
    if not found then
        perform raise_refusal('absence_decision_forbidden');
    elsif old.status <> 'pending' then
        perform raise_refusal('absence_already_decided');
    end if;
    return new;
end $$;
create trigger check_transition before update of status on absences
    for each row execute function check_absence_transition();

create function check_absence_withdrawal() returns trigger language plpgsql as $$
begin
    perform require_open_year(old.class_id);
    if old.status <> 'pending' and get_profile_id() is not null then
        perform raise_refusal('absence_already_decided');
    end if;
    return old;
end $$;
create trigger check_withdrawal before delete on absences
    for each row execute function check_absence_withdrawal();

create function copy_subject_name_to_absences() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    update absences set subject_name = new.name where subject_id = new.id;
    return null;
end $$;
create trigger copy_name_to_absences after update of name on subjects
    for each row when (old.name <> new.name) execute function copy_subject_name_to_absences();

alter table absences enable row level security;
grant select, delete, insert (student_id, subject_id, date, lesson_no), update (status)
    on absences to public;
create policy select_as_member on absences for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
    or (student_id = any((select get_taught_student_ids())::uuid[])
        and year_id = any((select get_open_year_ids())::uuid[]))
);
-- prepare_absence sets created_by only for a caller who may take this lesson's roll.
create policy insert_as_roll_taker on absences for insert with check (
    created_by = any((select get_staff_ids())::uuid[])
);
create policy update_as_class_teacher_or_admin on absences for update using (
    class_id = any((select get_homeroom_class_ids())::uuid[])
    or student_id = any((select get_homeroom_student_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
);
create policy delete_as_author_or_admin on absences for delete using (
    created_by = any((select get_staff_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
);
call track_changes('absences', 'absences', 'student');

create function alert_new_absences() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform create_alerts(array(
        select (school_id, student_id, null, 'absences', 'absence_new', 'absence', id,
            jsonb_build_object('subjectName', subject_name, 'date', date, 'lessonNo', lesson_no))::alert
        from new_rows
    ));
    return null;
end $$;
create trigger alert_insert after insert on absences referencing new table as new_rows
    for each statement execute function alert_new_absences();

-- One alert per student and decision, on the latest absence: a week of illness is not 35 alerts.
create function alert_decided_absences() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform create_alerts(array(
        select distinct on (n.student_id, n.status)
            (n.school_id, n.student_id, null, 'absences', 'absence_' || n.status, 'absence', n.id,
            jsonb_build_object(
                'subjectName', n.subject_name, 'date', n.date, 'lessonNo', n.lesson_no,
                'firstDate', min(n.date) over decision, 'lessonCount', count(*) over decision
            ))::alert
        from new_rows n join old_rows o on o.id = n.id
        where o.status = 'pending' and n.status <> 'pending'
        window decision as (partition by n.student_id, n.status)
        order by n.student_id, n.status, n.date desc, n.lesson_no desc
    ));
    return null;
end $$;
create trigger alert_update after update on absences
    referencing old table as old_rows new table as new_rows
    for each statement execute function alert_decided_absences();

create trigger delete_alerts after delete on absences referencing old table as deleted_rows
    for each statement execute function delete_target_alerts();
