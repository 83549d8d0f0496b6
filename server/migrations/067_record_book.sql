-- One student's records of one year, as YearRecords in the contract. Subjects of one name are merged.
create function build_year_records(
    target_student_id uuid, year school_years, class_ids uuid[], last_class classes, class_teacher_name text
) returns json language plpgsql stable as $$
begin
    return (select json_build_object(
        'className', last_class.name,
        'classTeacherName', class_teacher_name,
        'subjects', (
            with entries (subject_id, term1_values, term2_values, period, value, created_at) as (
                select subject_id,
                    array_agg(value) filter (where get_term(date, year.term_split) = 1),
                    array_agg(value) filter (where get_term(date, year.term_split) = 2),
                    null, null, null
                from grades where student_id = target_student_id and year_id = year.id group by subject_id
                union all
                select subject_id, null, null, period, value, created_at
                from final_grades where student_id = target_student_id and year_id = year.id
            ),
            year_subjects as (
                select id, name, key, class_id = last_class.id and (whole_class or id = any(array(
                    select subject_id from subject_students where student_id = target_student_id
                ))) as is_taken
                from subjects where class_id = any(class_ids)
            )
            select coalesce(json_agg(subject), '[]') from (
                select coalesce(min(s.name) filter (where is_taken), min(s.name)) as name,
                    concat_arrays(term1_values) as "term1Values", concat_arrays(term2_values) as "term2Values",
                    (array_agg(value) filter (where period = 'term1'))[1] as "term1FinalValue",
                    (array_agg(value) filter (where period = 'year'))[1] as "finalValue"
                from (
                    select * from year_subjects left join entries on subject_id = id order by key, created_at desc
                ) s
                group by key having bool_or(is_taken or subject_id is not null)
            ) subject
        ),
        'absences', (
            select json_build_object(
                'excused', count(*) filter (where status = 'excused'),
                'unexcused', count(*) filter (where status = 'unexcused'),
                'pending', count(*) filter (where status = 'pending')
            )
            from absences where student_id = target_student_id and year_id = year.id
        ),
        'behaviourByTerm', coalesce(json_object_agg(term, value) filter (where kind = 'behaviourGrade'), '{}'),
        'commendations', coalesce(
            json_agg(json_build_object('id', id, 'value', value, 'reason', reason, 'date', date) order by date)
                filter (where kind = 'commendation'),
            '[]'
        ),
        'activities', (
            select coalesce(json_agg(membership), '[]') from (
                select m.id, a.name, a.category, m.status, m.start_date as "startDate",
                    m.end_date as "endDate"
                from activity_members m join activities a on a.id = m.activity_id
                where m.student_id = target_student_id and m.year_id = year.id
                    and m.start_date is not null
                order by m.start_date, a.name
            ) membership
        )
    )
    from conduct_entries where student_id = target_student_id and year_id = year.id);
end $$;
revoke execute on function build_year_records from public;

-- Whether the record policies show a teacher all of a student's year, and not just the part that
-- was recorded in their own classes.
create function can_teacher_read_year(target_student_id uuid, target_year_id uuid) returns boolean
language plpgsql stable as $$
begin
    return target_student_id = any(get_taught_student_ids()) and target_year_id = any(get_open_year_ids())
        or get_taught_class_ids() @> array(
            select class_id from enrolments where student_id = target_student_id and year_id = target_year_id
        );
end $$;
revoke execute on function can_teacher_read_year from public;

-- The record books of those student_ids whose family, class teacher or admin the caller is, with
-- every year or with only_year_id. A year's records are null unless the caller may read all of
-- them, since totals over a part would be wrong.
create function list_record_books(student_ids uuid[], only_year_id uuid default null)
returns table (
    "studentId" uuid, "fullName" text, surname text, "birthDate" date, "studentNo" text,
    programme text, "schoolName" text, "timeZone" text, "classTeacherId" uuid,
    "guardianNames" text[], years json
)
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return query
    select s.id, s.full_name, s.surname, s.birth_date, s.student_no, s.programme,
        school.name, school.time_zone, history.class_teacher_id,
        array(
            select p.full_name from guardianships g join profiles p on p.id = g.parent_profile_id
            where g.student_id = s.id order by g.created_at
        ),
        history.years
    from students s
    join schools school on school.id = s.school_id
    -- OFFSET keeps the planner from repeating the expression at each use.
    cross join lateral (
        select s.id = any((select get_family_student_ids())::uuid[])
            or s.school_id = any((select get_admin_school_ids())::uuid[]) as has_every_year
        offset 0
    ) access
    cross join lateral (
        select
            (array_agg(t.id) filter (where e.is_current and t.retired_at is null))[1] as class_teacher_id,
            coalesce(json_agg(json_build_object(
                'yearId', y.id,
                'label', y.label,
                'isInProgress', e.is_current and is_year_open(y),
                'records', case when access.has_every_year or can_teacher_read_year(s.id, y.id)
                    then build_year_records(s.id, y, e.class_ids, c, t.full_name) end
            ) order by y.start_date desc), '[]') as years
        from (
            select year_id, bool_or(end_date is null) as is_current,
                array_agg(class_id order by end_date desc nulls first, end_reason = 'moved') as class_ids
            from enrolments where student_id = s.id and year_id = coalesce(only_year_id, year_id)
            group by year_id
        ) e
        join school_years y on y.id = e.year_id
        join classes c on c.id = e.class_ids[1]
        left join staff t on t.id = c.class_teacher_id
    ) history
    where s.id = any(student_ids)
        and (access.has_every_year or s.id = any((select get_homeroom_student_ids())::uuid[]))
    order by s.sort_key;
end $$;
