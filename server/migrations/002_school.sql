-- The tables every area depends on. Their policies depend on each other and follow in
-- 004_school_policies.sql. Foreign keys include school_id, because a plain foreign key would accept
-- a hidden row of another school.

create table schools (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    type text not null check (type in ('secondary', 'art')),
    time_zone text not null default 'Europe/Sarajevo'
);

create function get_school_today(target_school_id uuid) returns date
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return (select (now() at time zone time_zone)::date from schools where id = target_school_id);
end $$;

-- Column default for requests without schoolId: the caller's only staff school.
create function get_default_school_id() returns uuid
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    school_ids uuid[] := get_staff_school_ids();
begin
    if cardinality(school_ids) = 0 then
        perform raise_refusal('forbidden');
    elsif cardinality(school_ids) > 1 then
        perform raise_refusal('required', 'schoolId');
    end if;
    return school_ids[1];
end $$;

-- BEFORE INSERT trigger that fills school_id from a parent row visible to the caller.
-- Arguments: the parent table and the column that references it.
create function copy_school_id() returns trigger language plpgsql as $$
begin
    if new.school_id is null then
        execute format('select school_id from zvono.%I where id = ($1).%I', tg_argv[0], tg_argv[1])
        into new.school_id using new;
    end if;
    if new.school_id is null then
        perform zvono.raise_refusal('not_found');
    end if;
    return new;
end $$;

create table staff (
    id uuid not null default gen_random_uuid(),
    school_id uuid not null default get_default_school_id() references schools,
    profile_id uuid references profiles on delete set null,
    full_name text not null,
    sort_key text collate serbian not null generated always as (
        build_sort_key(substring(full_name from '\S*$') || ' ' || full_name)
    ) stored,
    role text not null check (role in ('teacher', 'admin')),
    retired_at timestamptz,
    primary key (id) include (school_id, profile_id, full_name, role, retired_at),
    unique (school_id, id) include (full_name),
    unique (profile_id, school_id, role)
);

create table school_years (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null default get_default_school_id() references schools,
    label text not null,
    start_date date not null,
    end_date date not null,
    term_split date not null,
    closed_at timestamptz,
    unique (school_id, id),
    constraint school_years_label_key unique (school_id, label),
    constraint school_years_dates_check check (start_date < end_date),
    constraint school_years_term_split_check check (term_split > start_date and term_split <= end_date)
);

-- Whether the year's records can still be written.
create function is_year_open(year school_years) returns boolean
language sql stable
return year.closed_at is null and year.end_date >= get_school_today(year.school_id);

create function get_term(record_date date, term_split date) returns integer
language sql immutable parallel safe
return case when record_date < term_split then 1 else 2 end;

create table classes (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    year_id uuid not null,
    name text collate serbian not null,
    class_teacher_id uuid,
    unique (school_id, id),
    unique (id, year_id),
    foreign key (school_id, year_id) references school_years (school_id, id),
    foreign key (school_id, class_teacher_id) references staff (school_id, id)
);
create unique index classes_name_key on classes (year_id, build_sort_key(name));
create index on classes (class_teacher_id);
create trigger copy_school_id before insert on classes
    for each row execute function copy_school_id('school_years', 'year_id');

-- Returns the year of a class. Refuses when it is closed or does not contain record_date.
create function require_open_year(target_class_id uuid, record_date date default null)
returns school_years
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    year school_years;
begin
    select y.* into year from classes c join school_years y on y.id = c.year_id
    where c.id = target_class_id;
    if not found then
        perform raise_refusal('not_found');
    -- Without a caller this is the database owner, who may load earlier years.
    elsif not is_year_open(year) and get_profile_id() is not null then
        perform raise_refusal('year_closed');
    elsif record_date not between year.start_date and year.end_date then
        perform raise_refusal('date_outside_year');
    end if;
    return year;
end $$;

-- Row trigger whose argument is the column that holds the class id.
create function check_class_year_is_open() returns trigger language plpgsql as $$
begin
    perform zvono.require_open_year((to_jsonb(coalesce(new, old)) ->> tg_argv[0])::uuid);
    return coalesce(new, old);
end $$;

-- The same check as a statement trigger over the transition table changed_rows.
create function check_class_years_are_open() returns trigger language plpgsql as $$
begin
    perform zvono.require_open_year(class_id) from (select distinct class_id from changed_rows) classes;
    return null;
end $$;

create table subjects (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    class_id uuid not null,
    name text collate serbian not null,
    -- Within a year, a student's subjects with the same key count as one subject.
    key text collate "C" not null generated always as (build_sort_key(name)) stored,
    teacher_id uuid,
    -- When false, the roster is the rows of subject_students.
    whole_class boolean not null default true,
    unique (school_id, id),
    unique (class_id, id) include (school_id, name, key, teacher_id, whole_class),
    foreign key (school_id, class_id) references classes (school_id, id),
    foreign key (school_id, teacher_id) references staff (school_id, id)
);
create index on subjects (teacher_id) include (class_id);
create trigger copy_school_id before insert on subjects
    for each row execute function copy_school_id('classes', 'class_id');

create table students (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null references schools,
    profile_id uuid references profiles on delete set null,
    full_name text not null,
    surname text not null,
    sort_key text collate serbian not null generated always as (
        build_sort_key(surname || ' ' || full_name)
    ) stored,
    birth_date date not null,
    student_no text not null,
    programme text not null default '',
    unique (school_id, id) include (profile_id, full_name, sort_key),
    constraint students_student_no_key unique (school_id, student_no)
);
create index on students (profile_id) include (id, school_id);

create table enrolments (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    student_id uuid not null,
    class_id uuid not null,
    year_id uuid not null,
    start_date date not null,
    -- The last day in the class; null for the student's current enrolment.
    end_date date,
    end_reason text check (
        end_reason in ('moved', 'left', 'promoted', 'repeated', 'graduated', 'left_after_year')
    ),
    check ((end_date is null) = (end_reason is null)),
    constraint enrolments_dates_check check (end_date >= start_date),
    foreign key (school_id, student_id) references students (school_id, id) on delete cascade,
    foreign key (school_id, class_id) references classes (school_id, id),
    foreign key (class_id, year_id) references classes (id, year_id)
);
create unique index enrolments_current_key on enrolments (student_id) include (class_id, end_reason)
    where end_date is null;
create index enrolments_student_idx on enrolments (student_id)
    include (class_id, year_id, school_id, start_date, end_date, end_reason);
create index enrolments_class_idx on enrolments (class_id)
    include (student_id, year_id, school_id, start_date, end_date, end_reason);
create index on enrolments (school_id, student_id) include (class_id, year_id, end_date);

create table subject_students (
    school_id uuid not null,
    subject_id uuid not null,
    student_id uuid not null,
    primary key (subject_id, student_id) include (school_id),
    foreign key (school_id, subject_id) references subjects (school_id, id) on delete cascade,
    foreign key (school_id, student_id) references students (school_id, id) on delete cascade
);
create index on subject_students (student_id);
create index on subject_students (school_id);
create trigger copy_school_id before insert on subject_students
    for each row execute function copy_school_id('subjects', 'subject_id');

-- The students in a class now or, for a finished year, at its end.
create view class_members with (security_invoker) as
select school_id, year_id, class_id, student_id, end_date from enrolments
where end_reason is null or end_reason not in ('moved', 'left');

create view subject_rosters with (security_invoker) as
select m.school_id, m.year_id, m.class_id, s.id as subject_id, m.student_id, m.end_date,
    s.name as subject_name, s.teacher_id, s.whole_class
from subjects s join class_members m on m.class_id = s.class_id
where s.whole_class or exists (
    select from subject_students r where r.subject_id = s.id and r.student_id = m.student_id
);

create table guardianships (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    student_id uuid not null,
    parent_profile_id uuid not null references profiles on delete cascade,
    created_at timestamptz not null default now(),
    unique (parent_profile_id, student_id) include (school_id),
    foreign key (school_id, student_id) references students (school_id, id)
);
create index on guardianships (student_id) include (parent_profile_id, id);
create index on guardianships (school_id) include (parent_profile_id, student_id);
