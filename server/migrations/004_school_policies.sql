-- Grants and policies for the tables of 002_school.sql.

alter table schools enable row level security;
grant select on schools to public;
create policy select_as_member on schools for select using (
    id = any((select get_member_school_ids())::uuid[])
);

alter table staff enable row level security;
grant select, delete, insert (id, school_id, full_name, role), update (full_name, role, retired_at)
    on staff to public;
create policy select_as_member on staff for select using (
    school_id = any((select get_member_school_ids())::uuid[])
);
create policy manage_as_admin on staff
    using (school_id = any((select get_admin_school_ids())::uuid[]));

alter table school_years enable row level security;
grant select, delete, insert (school_id, label, start_date, end_date, term_split),
    update (label, start_date, end_date, term_split, closed_at) on school_years to public;
create policy select_as_member on school_years for select using (
    school_id = any((select get_member_school_ids())::uuid[])
);
create policy manage_as_admin on school_years
    using (school_id = any((select get_admin_school_ids())::uuid[]));

alter table classes enable row level security;
grant select, delete, insert (id, school_id, year_id, name, class_teacher_id),
    update (name, class_teacher_id) on classes to public;
create policy select_as_member on classes for select using (
    id = any((select get_family_class_ids())::uuid[])
    or id = any((select get_taught_class_ids())::uuid[])
);
create policy manage_as_admin on classes
    using (school_id = any((select get_admin_school_ids())::uuid[]));

alter table subjects enable row level security;
grant select, delete, insert (id, school_id, class_id, name, teacher_id, whole_class),
    update (name, teacher_id, whole_class) on subjects to public;
create policy select_as_member on subjects for select using (
    class_id = any((select get_family_class_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
);
create policy manage_as_admin on subjects
    using (school_id = any((select get_admin_school_ids())::uuid[]));

alter table students enable row level security;
grant select, delete, insert (id, school_id, full_name, surname, birth_date, student_no, programme),
    update (full_name, surname, birth_date, student_no, programme) on students to public;
create policy select_as_member on students for select using (
    id = any((select get_family_student_ids())::uuid[])
    or id = any((select get_ever_taught_student_ids())::uuid[])
);
create policy manage_as_admin on students
    using (school_id = any((select get_admin_school_ids())::uuid[]));

alter table enrolments enable row level security;
grant select, delete, insert (school_id, student_id, class_id, year_id, start_date),
    update (start_date, end_date, end_reason) on enrolments to public;
create policy select_as_member on enrolments for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
);
create policy manage_as_admin on enrolments
    using (school_id = any((select get_admin_school_ids())::uuid[]));

alter table subject_students enable row level security;
grant select, delete, insert (school_id, subject_id, student_id) on subject_students to public;
create policy select_as_member on subject_students for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or subject_id = any((select get_taught_class_subject_ids())::uuid[])
);
create policy manage_as_admin on subject_students
    using (school_id = any((select get_admin_school_ids())::uuid[]));

alter table guardianships enable row level security;
grant select, delete on guardianships to public;
create policy select_as_member on guardianships for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or student_id = any((select get_taught_student_ids())::uuid[])
);
create policy manage_as_admin on guardianships
    using (school_id = any((select get_admin_school_ids())::uuid[]));

-- Whoever can read a guardianship can read that guardian's name.
create policy select_guardian on profiles for select using (
    (select true from guardianships g where g.parent_profile_id = profiles.id limit 1)
);

grant select on class_members, subject_rosters to public;

-- The year that findCurrentYear in the contract picks: the earliest open one, or else the latest.
create function get_current_year_id(target_school_id uuid) returns uuid
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return (
        select id from school_years y
        where school_id = target_school_id and school_id = any((select get_member_school_ids())::uuid[])
        order by case when is_year_open(y) then start_date end, start_date desc limit 1
    );
end $$;

-- The other classes that the students of a class were in during its year. Security definer because
-- its teachers read those students' records but not their other enrolments.
create function list_class_transfers(target_class_id uuid)
returns table (student_id uuid, class_id uuid) rows 2
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return query
    select e.student_id, e.class_id
    from classes c join enrolments e on e.year_id = c.year_id and e.class_id <> c.id
    where c.id = target_class_id and e.end_date is not null
        and e.student_id in (select m.student_id from class_members m where m.class_id = target_class_id) is true
        and (
            e.student_id = any((select get_family_student_ids())::uuid[])
            or c.id = any((select get_taught_class_ids())::uuid[])
            or c.school_id = any((select get_admin_school_ids())::uuid[])
        );
end $$;
create index on enrolments (year_id) include (student_id, class_id) where end_date is not null;
