-- The id sets that policies are written over. Call them as `column = any((select f())::uuid[])`:
-- the inner select evaluates the function once per statement instead of once per row.

-- Each table in a statement evaluates its policy's id sets again, so the most used sets are cached.
-- Only a read-only transaction caches: it is one statement, during which no set can change.
create function cache_ids(set_name text, ids uuid[]) returns uuid[] language plpgsql stable as $$
begin
    if not current_setting('transaction_read_only')::boolean then
        return ids;
    end if;
    return set_config('zvono.' || set_name, ids::text, true);
end $$;

create function get_cached_ids(set_name text) returns uuid[]
language sql stable
return nullif(current_setting('zvono.' || set_name, true), '')::uuid[];

revoke execute on function cache_ids, get_cached_ids from public;

-- The caller's active Staff rows. This view and the next are for security definer functions only.
create view caller_staff with (security_invoker) as
select id, school_id, role from staff where profile_id = get_profile_id() and retired_at is null;

-- The caller's children and the caller's own student records.
create view caller_students with (security_invoker) as
select student_id as id, school_id from guardianships where parent_profile_id = get_profile_id()
union all
select id, school_id from students where profile_id = get_profile_id();

create function get_guarded_student_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        select student_id from guardianships where parent_profile_id = get_profile_id()
    );
end $$;

create function get_own_student_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        select id from students where profile_id = get_profile_id()
    );
end $$;

create function get_family_student_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    cached_ids constant uuid[] := get_cached_ids('family_student_ids');
begin
    if cached_ids is not null then
        return cached_ids;
    end if;
    return cache_ids('family_student_ids', array(select id from caller_students));
end $$;

-- Every class those students are or were enrolled in.
create function get_family_class_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    cached_ids constant uuid[] := get_cached_ids('family_class_ids');
begin
    if cached_ids is not null then
        return cached_ids;
    end if;
    return cache_ids('family_class_ids', array(
        select class_id from enrolments
        where student_id = any((select get_family_student_ids())::uuid[])
    ));
end $$;

-- Unlike get_family_class_ids, this omits the classes that a student has moved out of or left.
create function get_rostered_class_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        select class_id from class_members
        where student_id = any((select get_family_student_ids())::uuid[])
    );
end $$;

-- The subjects whose roster includes one of the caller's children, or the caller.
create function get_rostered_subject_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        select subject_id from subject_rosters
        where student_id = any((select get_family_student_ids())::uuid[])
    );
end $$;

-- The Staff row that the caller writes as. For a login that is both a teacher and an admin at the
-- school, it is the teacher row when teacher_ids holds it, and otherwise the admin row.
create function get_caller_staff_id(target_school_id uuid, teacher_ids uuid[] default '{}') returns uuid
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return (
        select id from caller_staff where school_id = target_school_id
        order by id = any(teacher_ids) is not true, role limit 1
    );
end $$;

create function get_staff_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(select id from caller_staff);
end $$;

create function get_staff_school_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(select distinct school_id from caller_staff);
end $$;

create function get_admin_school_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(select school_id from caller_staff where role = 'admin');
end $$;

-- Schools where the caller has any role.
create function get_member_school_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    cached_ids constant uuid[] := get_cached_ids('member_school_ids');
begin
    if cached_ids is not null then
        return cached_ids;
    end if;
    return cache_ids('member_school_ids', array(
        select school_id from caller_students union all select school_id from caller_staff
    ));
end $$;

-- Classes whose class teacher is the caller.
create function get_homeroom_class_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(select c.id from caller_staff t join classes c on c.class_teacher_id = t.id);
end $$;

-- Students who are now in a class whose class teacher is the caller.
create function get_homeroom_student_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        select student_id from enrolments
        where class_id = any((select get_homeroom_class_ids())::uuid[]) and end_date is null
    );
end $$;

create function get_taught_subject_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(select s.id from caller_staff t join subjects s on s.teacher_id = t.id);
end $$;

-- Classes where the caller teaches a subject or is the class teacher.
create function get_taught_class_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    cached_ids constant uuid[] := get_cached_ids('taught_class_ids');
begin
    if cached_ids is not null then
        return cached_ids;
    end if;
    return cache_ids('taught_class_ids', array(
        select distinct class_id from caller_staff t, lateral (
            select class_id from subjects where teacher_id = t.id
            union all
            select id from classes where class_teacher_id = t.id
        ) taught
    ));
end $$;

-- Every subject of those classes, whoever teaches it.
create function get_taught_class_subject_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(select id from subjects where class_id = any((select get_taught_class_ids())::uuid[]));
end $$;

-- Open years of the schools where the caller is staff.
create function get_open_year_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        select id from school_years y
        where school_id = any((select get_staff_school_ids())::uuid[]) and is_year_open(y)
    );
end $$;

-- Students who are in one of the caller's classes now.
create function get_taught_student_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        select student_id from enrolments
        where class_id = any((select get_taught_class_ids())::uuid[])
            and year_id = any((select get_open_year_ids())::uuid[])
            and end_date is null
    );
end $$;

-- Also those who have moved on: their names stay readable beside their old records.
create function get_ever_taught_student_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        select student_id from enrolments
        where class_id = any((select get_taught_class_ids())::uuid[])
    );
end $$;
