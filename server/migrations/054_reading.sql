create table reading_items (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    class_id uuid not null,
    subject_id uuid not null,
    title text not null,
    author text not null default '',
    mandatory boolean not null default true,
    created_at timestamptz not null default clock_timestamp(),
    unique (class_id, id),
    foreign key (school_id, class_id) references classes (school_id, id),
    foreign key (class_id, subject_id) references subjects (class_id, id)
);
create index on reading_items (subject_id);
create index on reading_items (school_id);

alter table reading_items enable row level security;
grant select, delete, insert (subject_id, title, author, mandatory), update (title, author, mandatory)
    on reading_items to public;
create policy select_as_member on reading_items for select using (
    subject_id = any((select get_rostered_subject_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
);
create policy manage_as_staff on reading_items using (
    subject_id = any((select get_taught_subject_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
);
create trigger enforce_row_limit after insert on reading_items
    for each row execute function enforce_row_limit('subject_id', 100);
call track_changes('reading_items', 'reading-items', 'class');

create trigger copy_school_id before insert on reading_items
    for each row execute function copy_school_id('subjects', 'subject_id');
create trigger prepare_subject_row before insert or update or delete on reading_items
    for each row execute function prepare_subject_row();

-- A mark is the student's own checklist entry, not a school record, so it is deleted with its item.
create table reading_marks (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    class_id uuid not null,
    item_id uuid not null,
    student_id uuid not null,
    read boolean not null default true,
    unique (student_id, item_id),
    foreign key (class_id, item_id) references reading_items (class_id, id) on delete cascade,
    foreign key (school_id, student_id) references students (school_id, id) on delete cascade
);
create index on reading_marks (class_id);
create index on reading_marks (item_id) include (id, school_id, class_id, student_id, read);
create index on reading_marks (school_id);

alter table reading_marks enable row level security;
grant select, delete, insert (item_id, student_id, read), update (read) on reading_marks to public;
create policy select_as_member on reading_marks for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
);
create policy manage_own on reading_marks
    using (student_id = any((select get_own_student_ids())::uuid[]));
call track_changes('reading_marks', 'reading-marks', 'student');

create function prepare_reading_mark() returns trigger
language plpgsql set search_path = zvono, pg_temp as $$
declare
    item reading_items;
    own_student_ids constant uuid[] := get_own_student_ids();
begin
    select * into item from reading_items where id = new.item_id;
    perform require_open_year(item.class_id);
    new.school_id := item.school_id;
    new.class_id := item.class_id;

    -- Without a student_id, the mark is the caller's own.
    select r.student_id into new.student_id from subject_rosters r
    where r.subject_id = item.subject_id
        and coalesce(r.student_id = new.student_id, r.student_id = any(own_student_ids));
    if not found then
        perform raise_refusal('forbidden');
    end if;
    return new;
end $$;
create trigger prepare_reading_mark before insert or update on reading_marks
    for each row execute function prepare_reading_mark();
create trigger check_year_on_delete before delete on reading_marks
    for each row when (old.student_id = any(get_own_student_ids()))
    execute function check_class_year_is_open('class_id');
