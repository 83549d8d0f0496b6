-- A grade has no term column: get_term() derives it from the year's term_split.
create table grades (
    id uuid primary key default generate_ordered_id(),
    school_id uuid not null,
    year_id uuid not null,
    class_id uuid not null,
    subject_id uuid not null,
    student_id uuid not null,
    created_by uuid not null,
    created_at timestamptz not null default now(),
    date date not null,
    value smallint not null constraint grades_value_check check (value between 1 and 5),
    kind text not null check (kind in ('oral', 'written', 'test', 'other')),
    note text not null default '',
    foreign key (school_id, subject_id) references subjects (school_id, id),
    foreign key (school_id, student_id) references students (school_id, id),
    foreign key (school_id, created_by) references staff (school_id, id)
);
-- Covering, because a student's or a subject's grades can lie on as many heap pages as there are grades.
create index grades_student_idx on grades (student_id, year_id, subject_id)
    include (id, school_id, class_id, created_by, created_at, date, value, kind, note);
create index grades_subject_idx on grades (subject_id, date, created_at)
    include (id, school_id, year_id, class_id, student_id, created_by, value, kind, note);
create index on grades (class_id);
create index on grades (school_id, created_by);

create table final_grades (
    id uuid primary key default generate_ordered_id(),
    school_id uuid not null,
    year_id uuid not null,
    class_id uuid not null,
    subject_id uuid not null,
    student_id uuid not null,
    created_by uuid not null,
    created_at timestamptz not null default now(),
    value smallint not null check (value between 1 and 5),
    period text not null check (period in ('term1', 'year')),
    constraint final_grades_period_key unique (student_id, subject_id, period)
        include (id, school_id, year_id, class_id, created_at, value),
    foreign key (school_id, subject_id) references subjects (school_id, id),
    foreign key (school_id, student_id) references students (school_id, id),
    foreign key (school_id, created_by) references staff (school_id, id)
);
create index on final_grades (subject_id);
create index on final_grades (class_id);
create index on final_grades (school_id, created_by);

alter table grades enable row level security;
grant select, delete, insert (subject_id, student_id, value, kind, date, note),
    update (value, kind, date, note) on grades to public;
create policy select_as_member on grades for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
    or (student_id = any((select get_taught_student_ids())::uuid[])
        and year_id = any((select get_open_year_ids())::uuid[]))
);
create policy insert_as_teacher_or_admin on grades for insert with check (
    subject_id = any((select get_taught_subject_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
);
create policy update_as_author_or_admin on grades for update using (
    created_by = any((select get_staff_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
);
create policy delete_as_author_or_admin on grades for delete using (
    created_by = any((select get_staff_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
);

alter table final_grades enable row level security;
grant select, delete, insert (subject_id, student_id, period, value), update (value)
    on final_grades to public;
create policy select_as_member on final_grades for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
    or (student_id = any((select get_taught_student_ids())::uuid[])
        and year_id = any((select get_open_year_ids())::uuid[]))
);
create policy manage_as_teacher_or_admin on final_grades using (
    subject_id = any((select get_taught_subject_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
);

call track_changes('grades', 'grades', 'student');
call track_changes('final_grades', 'final-grades', 'student');

-- Fills the columns that requests cannot write. Without a caller the author defaults to the teacher.
create function fill_grade_columns() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    select s.school_id, c.year_id, s.class_id,
        coalesce(new.created_by, get_caller_staff_id(s.school_id, array[s.teacher_id]), s.teacher_id)
    into new.school_id, new.year_id, new.class_id, new.created_by
    from subjects s join classes c on c.id = s.class_id where s.id = new.subject_id;
    return new;
end $$;
create trigger fill_columns before insert on grades
    for each row when (new.year_id is null) execute function fill_grade_columns();
create trigger fill_columns before insert on final_grades
    for each row when (new.year_id is null) execute function fill_grade_columns();

create function check_grade_rosters() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    batch record;
begin
    for batch in
        select class_id, subject_id, array_agg(student_id) as student_ids from new_rows group by 1, 2
    loop
        perform require_open_year(batch.class_id);
        if not batch.student_ids <@ array(
            select student_id from subject_rosters where subject_id = batch.subject_id
        ) then
            perform raise_refusal('student_not_on_roster');
        end if;
    end loop;
    return null;
end $$;

create function check_grade_dates() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    batch record;
begin
    for batch in select distinct school_id, class_id, date from new_rows loop
        if batch.date > get_school_today(batch.school_id) then
            perform raise_refusal('date_in_future');
        end if;
        perform require_open_year(batch.class_id, batch.date);
    end loop;
    return null;
end $$;

-- These check requests only: the database owner may load the records of students who have since left.
create trigger check_rosters after insert on grades referencing new table as new_rows
    for each statement when (get_profile_id() is not null) execute function check_grade_rosters();
create trigger check_rosters after insert on final_grades referencing new table as new_rows
    for each statement when (get_profile_id() is not null) execute function check_grade_rosters();
create trigger check_inserted_dates after insert on grades referencing new table as new_rows
    for each statement when (get_profile_id() is not null) execute function check_grade_dates();
create trigger check_updated_dates after update on grades referencing new table as new_rows
    for each statement when (get_profile_id() is not null) execute function check_grade_dates();

-- The subjects of a class and of the classes that its students came from in the same year. Security
-- definer because a teacher reads those students' grades but not the other classes' subjects.
create function list_class_subject_keys(target_class_id uuid)
returns table (id uuid, name text, key text) rows 20
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return query
    select s.id, s.name::text, s.key
    from classes c
    join subjects s on s.class_id = any(c.id || array(
        select distinct e.class_id from enrolments e
        where e.year_id = c.year_id
            and e.student_id = any(array(select m.student_id from enrolments m where m.class_id = c.id))
    ))
    where c.id = target_class_id and (
        c.id = any((select get_taught_class_ids())::uuid[])
        or c.school_id = any((select get_admin_school_ids())::uuid[])
    );
end $$;

-- A final grade replaces the one that the student got in an earlier subject with the same key.
create function delete_replaced_final_grades() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    delete from final_grades f
    using new_rows n, subjects new_subject, subjects old_subject
    where f.student_id = n.student_id and f.year_id = n.year_id and f.period = n.period
        and f.subject_id <> n.subject_id
        and new_subject.id = n.subject_id and old_subject.id = f.subject_id
        and old_subject.key = new_subject.key;
    return null;
end $$;
create trigger delete_replaced after insert on final_grades referencing new table as new_rows
    for each statement when (get_profile_id() is not null)
    execute function delete_replaced_final_grades();
