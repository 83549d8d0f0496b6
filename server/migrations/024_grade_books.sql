-- A class, and the classes that its students came from in the same year.
create function get_source_class_ids(target_class_id uuid) returns uuid[] language plpgsql stable as $$
begin
    return target_class_id || array(select class_id from list_class_transfers(target_class_id));
end $$;
revoke execute on function get_source_class_ids from public;

-- The subjects of those classes. Security definer because a teacher reads the transferred students'
-- grades but not the other classes' subjects.
create function list_class_subject_keys(target_class_id uuid)
returns table (id uuid, name text, key text) rows 20
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return query
    select s.id, s.name::text, s.key
    from classes c
    join subjects s on s.class_id = any((select get_source_class_ids(c.id))::uuid[])
    where c.id = target_class_id and (
        c.id = any((select get_taught_class_ids())::uuid[])
        or c.school_id = any((select get_admin_school_ids())::uuid[])
    );
end $$;

-- The subject and the students of a GradeBook, and the subjects of the same name whose records it
-- includes. No row unless the caller teaches the class or administers its school.
create function get_grade_book_roster(target_subject_id uuid)
returns table (subject json, students json, student_ids uuid[], subject_ids uuid[]) rows 1
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return query
    select
        json_build_object(
            'id', s.id, 'name', s.name, 'schoolId', s.school_id, 'wholeClass', s.whole_class,
            'yearId', c.year_id, 'classId', c.id, 'className', c.name,
            'teacherId', s.teacher_id, 'teacherName', (select full_name from staff where id = s.teacher_id),
            'studentIds', case when s.whole_class then '{}' else roster.ids end
        ),
        roster.items, roster.ids,
        array(
            select id from subjects
            where key = s.key and class_id = any((select get_source_class_ids(c.id))::uuid[])
        )
    from subjects s
    join classes c on c.id = s.class_id
    cross join lateral (
        select coalesce(json_agg(item), '[]') as items, coalesce(array_agg(id), '{}') as ids from (
            select id, full_name as "fullName", surname from students
            where school_id = s.school_id
                and id = any(array(select student_id from subject_rosters where subject_id = target_subject_id))
            order by sort_key
        ) item
    ) roster
    where s.id = target_subject_id and (
        s.class_id = any((select get_taught_class_ids())::uuid[])
        or s.school_id = any((select get_admin_school_ids())::uuid[])
    );
end $$;
