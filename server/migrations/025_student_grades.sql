-- The fields of a StudentGrades besides its records. staff_names covers the subjects' teachers and
-- author_ids. Whoever may read an enrolment may read its class's subjects and its school's staff, so
-- this checks the caller once, which costs less than the policies of those tables.
create function get_student_grades_context(
    target_student_id uuid, target_year_id uuid, author_ids uuid[],
    out year_ids uuid[], out subjects json, out staff_names json
) language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    year_class_ids uuid[];
    last_class_ids uuid[];
    student_school_id uuid;
    staff_ids uuid[];
begin
    select school_id, array_agg(year_id), array_agg(class_id) filter (where year_id = target_year_id),
        array_agg(class_id) filter (where end_reason is distinct from 'moved')
    into student_school_id, year_ids, year_class_ids, last_class_ids
    from enrolments
    where student_id = target_student_id and (
        student_id = any(get_family_student_ids())
        or class_id = any(get_taught_class_ids())
        or school_id = any(get_admin_school_ids())
    )
    group by school_id;
    if year_class_ids is null then
        perform raise_refusal('not_found');
    end if;

    select coalesce(json_agg(item), '[]'), array_agg("teacherId") || author_ids into subjects, staff_ids from (
        select id, name, key, teacher_id as "teacherId",
            class_id = any(last_class_ids) and (whole_class or id = any(array(
                select subject_id from subject_students where student_id = target_student_id
            ))) as "isTaken"
        from subjects where class_id = any(year_class_ids)
    ) item;
    select coalesce(json_object_agg(id, full_name), '{}') into staff_names from staff
    where school_id = student_school_id and id = any(staff_ids);
end $$;
