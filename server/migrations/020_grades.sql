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
-- The students who fail a year.
create index on final_grades (year_id) where period = 'year' and value = 1;

-- Requests insert through add_grades only.
alter table grades enable row level security;
grant select, delete, update (value, kind, date, note) on grades to public;
create policy select_as_member on grades for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
    or (student_id = any((select get_taught_student_ids())::uuid[])
        and year_id = any((select get_open_year_ids())::uuid[]))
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
