-- That a lesson's roll was taken, which the absences alone do not show when everyone was present.
create table roll_calls (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    class_id uuid not null,
    subject_id uuid not null,
    -- Set for an individual lesson.
    student_id uuid,
    date date not null,
    lesson_no integer not null check (lesson_no between 1 and 9),
    created_by uuid not null,
    created_at timestamptz not null default now(),
    unique nulls not distinct (subject_id, date, lesson_no, student_id),
    foreign key (school_id, subject_id) references subjects (school_id, id),
    foreign key (school_id, class_id) references classes (school_id, id),
    foreign key (school_id, student_id) references students (school_id, id),
    foreign key (school_id, created_by) references staff (school_id, id)
);
create index on roll_calls (school_id, date);
create index on roll_calls (class_id, date);
create index on roll_calls (student_id) where student_id is not null;
create index on roll_calls (created_by);

create function prepare_roll_call() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    subject subjects;
begin
    select * into subject from subjects where id = new.subject_id;
    if get_profile_id() is not null then
        new.created_by := require_roll_taker(subject, new.date, new.lesson_no, new.student_id);
    end if;
    perform require_roll_date(subject, new.date);
    new.school_id := subject.school_id;
    new.class_id := subject.class_id;
    return new;
end $$;
create trigger prepare_roll_call before insert on roll_calls
    for each row execute function prepare_roll_call();

alter table roll_calls enable row level security;
grant select, insert (subject_id, student_id, date, lesson_no) on roll_calls to public;
create policy select_as_staff on roll_calls for select using (
    class_id = any((select get_taught_class_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
    or created_by = any((select get_staff_ids())::uuid[])
);
create policy insert_as_roll_taker on roll_calls for insert with check (
    created_by = any((select get_staff_ids())::uuid[])
);
call track_changes('roll_calls', 'roll-calls', 'class');
