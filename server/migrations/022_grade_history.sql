-- Every edit and deletion of a grade or a final grade. Only record_grade_change() writes it, in the
-- statement that publishes the change of the grade itself.
create table grade_changes (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    year_id uuid not null,
    class_id uuid not null,
    subject_id uuid not null,
    student_id uuid not null,
    -- A row of grades or final_grades. Not a foreign key, since the history outlives that row.
    grade_id uuid not null,
    changed_by uuid not null,
    changed_at timestamptz not null default clock_timestamp(),
    before jsonb not null,
    -- Null for a deletion.
    after jsonb,
    foreign key (school_id, subject_id) references subjects (school_id, id),
    foreign key (school_id, student_id) references students (school_id, id),
    foreign key (school_id, changed_by) references staff (school_id, id)
);
create index on grade_changes (student_id, year_id);
create index on grade_changes (subject_id);
create index on grade_changes (school_id, changed_by);

alter table grade_changes enable row level security;
grant select on grade_changes to public;
create policy select_as_member on grade_changes for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
    or (student_id = any((select get_taught_student_ids())::uuid[])
        and year_id = any((select get_open_year_ids())::uuid[]))
);

create function build_grade_snapshot(grade jsonb) returns jsonb
language sql immutable parallel safe
return (
    select jsonb_object_agg(key, value) from jsonb_each(grade)
    where key in ('value', 'kind', 'date', 'note', 'period')
);

create function record_grade_change() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform require_open_year(old.class_id);
    insert into grade_changes (
        school_id, year_id, class_id, subject_id, student_id, grade_id, changed_by, before, after
    ) values (
        old.school_id, old.year_id, old.class_id, old.subject_id, old.student_id, old.id,
        coalesce(get_caller_staff_id(old.school_id, array[old.created_by]), old.created_by),
        build_grade_snapshot(to_jsonb(old)), build_grade_snapshot(to_jsonb(new))
    );
    return null;
end $$;
create trigger record_update after update on grades
    for each row when (old is distinct from new) execute function record_grade_change();
create trigger record_delete after delete on grades
    for each row execute function record_grade_change();
create trigger record_update after update on final_grades
    for each row when (old is distinct from new) execute function record_grade_change();
create trigger record_delete after delete on final_grades
    for each row execute function record_grade_change();

-- How far a login has seen a student's grades in a subject. Later ones are marked "New".
create table grade_views (
    profile_id uuid not null default get_profile_id() references profiles on delete cascade,
    school_id uuid not null,
    student_id uuid not null,
    subject_id uuid not null,
    seen_until timestamptz not null,
    primary key (profile_id, student_id, subject_id) include (seen_until),
    foreign key (school_id, student_id) references students (school_id, id) on delete cascade,
    foreign key (school_id, subject_id) references subjects (school_id, id) on delete cascade
);
create index on grade_views (student_id);
create index on grade_views (subject_id);
create trigger copy_school_id before insert on grade_views
    for each row execute function copy_school_id('subjects', 'subject_id');

alter table grade_views enable row level security;
grant select, insert (student_id, subject_id, seen_until), update (seen_until) on grade_views to public;
create policy manage_own on grade_views using (profile_id = (select get_profile_id()))
    with check (student_id = any((select get_family_student_ids())::uuid[]));
call track_changes('grade_views', 'grade-views', 'profile');
