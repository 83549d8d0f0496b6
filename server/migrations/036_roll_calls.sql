-- That a lesson's roll was taken, which the absences alone do not show when everyone was present.
create table roll_calls (
    id uuid primary key default generate_ordered_id(),
    school_id uuid not null,
    class_id uuid not null,
    subject_id uuid not null,
    -- Set for an individual lesson.
    student_id uuid,
    date date not null,
    lesson_no integer not null check (lesson_no between 1 and 9),
    created_by uuid not null,
    created_at timestamptz not null default now(),
    unique nulls not distinct (subject_id, date, lesson_no, student_id) include (id),
    foreign key (school_id, subject_id) references subjects (school_id, id),
    foreign key (school_id, class_id) references classes (school_id, id),
    foreign key (school_id, student_id) references students (school_id, id),
    foreign key (school_id, created_by) references staff (school_id, id)
);
create index on roll_calls (school_id, date);
create index on roll_calls (class_id, date);
create index on roll_calls (student_id) where student_id is not null;
create index on roll_calls (created_by);

create function get_substituted_roll_call_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        -- As a join, it is planned as a scan of each subject's whole year.
        select unnest(array(
            select r.id from roll_calls r
            where (r.subject_id, r.date, r.lesson_no) = (l.subject_id, l.date, l.lesson_no)
                and coalesce(l.student_id = r.student_id, true)
        ))
        from substituted_lessons l where l.substitute_id = any((select get_staff_ids())::uuid[])
    );
end $$;

-- Requests write through save_roll_call only.
alter table roll_calls enable row level security;
grant select on roll_calls to public;
create policy select_as_staff on roll_calls for select using (
    class_id = any((select get_taught_class_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
    or id = any((select get_substituted_roll_call_ids())::uuid[])
);
call track_changes('roll_calls', 'roll-calls', 'class_staff');

create view counted_roll_calls with (security_invoker) as
select r.*, (
    select count(*)::integer from absences a
    where (a.school_id, a.date, a.subject_id, a.lesson_no) = (r.school_id, r.date, r.subject_id, r.lesson_no)
        and coalesce(a.student_id = r.student_id, true)
) as absent_count
from roll_calls r;
grant select on counted_roll_calls to public;

-- Whether taker_id can withdraw the absence from a roll of roll_subject_id.
create function is_withdrawable(absence absences, roll_subject_id uuid, taker_id uuid, is_admin boolean)
returns boolean language sql immutable
return absence.status = 'pending' and absence.subject_id = roll_subject_id
    and (absence.created_by = taker_id or is_admin);

-- The contract's RollSheet. Security definer because the policies hide the class from a substitute,
-- who learns this lesson's roll and nothing about other lessons.
create function get_roll_sheet(
    target_subject_id uuid, lesson_date date, target_lesson_no integer, lesson_student_id uuid,
    out class_name text, out subject_name text, out is_taken boolean, out students json
) language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    subject constant subjects := (select s from subjects s where id = target_subject_id);
    taker_id constant uuid := require_roll_taker(subject, lesson_date, target_lesson_no, lesson_student_id);
    is_admin constant boolean := subject.school_id = any(get_admin_school_ids());
    can_read_class constant boolean := is_admin or subject.class_id = any(get_taught_class_ids());
    roster_ids constant uuid[] := list_lesson_student_ids(subject, lesson_date, lesson_student_id);
begin
    perform require_roll_date(subject, lesson_date);
    class_name := (select name from classes where id = subject.class_id);
    subject_name := subject.name;
    is_taken := exists (
        select from roll_calls
        where (subject_id, date, lesson_no) = (subject.id, lesson_date, target_lesson_no)
            and (student_id is null or student_id = lesson_student_id)
    );
    students := (select coalesce(json_agg(item), '[]') from (
        select s.id, s.full_name as "fullName", s.surname, a.id is not null as "isAbsent",
            a.id is not null and not is_withdrawable(a, subject.id, taker_id, is_admin) as "isLocked",
            can_read_class and s.id in (
                select student_id from absences
                where (school_id, date, lesson_no) = (subject.school_id, lesson_date, target_lesson_no - 1)
            ) as "missedPreviousLesson"
        from students s
        left join absences a
            on (a.school_id, a.date, a.lesson_no, a.student_id) = (s.school_id, lesson_date, target_lesson_no, s.id)
        where s.school_id = subject.school_id and s.id = any(roster_ids)
        order by s.sort_key
    ) item);
end $$;

-- Records the roll and returns it. An absence that absent_ids omits is withdrawn if the caller
-- may withdraw it, and stays otherwise.
create function save_roll_call(
    target_subject_id uuid, lesson_date date, target_lesson_no integer, lesson_student_id uuid,
    absent_ids uuid[]
) returns counted_roll_calls language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    subject constant subjects := (select s from subjects s where id = target_subject_id);
    taker_id constant uuid := require_roll_taker(subject, lesson_date, target_lesson_no, lesson_student_id);
    roster_ids constant uuid[] := list_lesson_student_ids(subject, lesson_date, lesson_student_id);
    open_year_id constant uuid := require_roll_date(subject, lesson_date);
    roll_call_id uuid;
begin
    if not roster_ids @> array_remove(absent_ids || lesson_student_id, null) then
        perform raise_refusal('student_not_on_roster');
    end if;

    -- The row lock serialises concurrent saves of one roll.
    insert into roll_calls (school_id, class_id, subject_id, student_id, date, lesson_no, created_by)
    values (subject.school_id, subject.class_id, subject.id, lesson_student_id, lesson_date, target_lesson_no, taker_id)
    on conflict (subject_id, date, lesson_no, student_id) do update set created_by = roll_calls.created_by
    returning id into roll_call_id;

    delete from absences a
    where (school_id, date, subject_id, lesson_no) = (subject.school_id, lesson_date, subject.id, target_lesson_no)
        and student_id = any(roster_ids) and student_id <> all(absent_ids)
        and is_withdrawable(a, subject.id, taker_id, (select subject.school_id = any(get_admin_school_ids())));
    insert into absences (
        student_id, school_id, year_id, class_id, subject_id, subject_name, date, lesson_no, created_by
    )
    select unnest(absent_ids), subject.school_id, open_year_id, subject.class_id, subject.id, subject.name,
        lesson_date, target_lesson_no, taker_id
    on conflict on constraint absences_lesson_key do nothing;
    return (select r from counted_roll_calls r where id = roll_call_id);
end $$;
