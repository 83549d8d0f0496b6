-- The caller's Account. Security definer because requests cannot select profiles.email.
create function get_account() returns json
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    caller_id constant uuid := get_profile_id();
    memberships json;
begin
    select coalesce(json_agg(json_strip_nulls(json_build_object(
        'id', m.id, 'role', m.role, 'fullName', m.full_name, 'staffId', m.staff_id,
        'studentId', m.student_id, 'classId', c.id, 'className', c.name, 'yearId', c.year_id,
        'schoolId', s.id, 'schoolName', s.name, 'schoolType', s.type, 'timeZone', s.time_zone
    )) order by m.staff_id is null, m.full_name collate serbian, s.type desc, m.role desc), '[]')
    into memberships
    from (
        select id, role, full_name, school_id, id as staff_id, null::uuid as student_id
        from staff where profile_id = caller_id and retired_at is null
        union all
        select g.id, 'parent', child.full_name, g.school_id, null, child.id
        from guardianships g join students child on child.id = g.student_id
        where g.parent_profile_id = caller_id
        union all
        select id, 'student', full_name, school_id, null, id from students where profile_id = caller_id
    ) m
    join schools s on s.id = m.school_id
    left join classes c on c.id = (
        select class_id from enrolments where student_id = m.student_id
        order by end_date desc nulls first limit 1
    );

    return (
        select json_build_object(
            'id', id, 'fullName', full_name, 'email', email,
            'emailConfirmed', email_confirmed_at is not null, 'language', language,
            'pushEnabled', push_enabled, 'memberships', memberships
        )
        from profiles where id = caller_id
    );
end $$;
