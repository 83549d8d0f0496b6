-- These functions return the contract's TimetableReply. They are security definer because a substitute
-- needs the names of a class and a subject that the policies hide, so each checks its caller.

create type timetable as (
    year json,
    "teacherId" uuid,
    slots json,
    "subjectsById" json,
    "bellSchedules" json,
    shifts json,
    exceptions json,
    changes json
);

-- Of the changes to substituted_slot_ids, only those that name target_teacher_id are included.
create function build_timetable(
    target_year_id uuid, class_ids uuid[], slots timetable_slots[],
    target_teacher_id uuid default null, substituted_slot_ids uuid[] default '{}'
) returns timetable
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    year school_years;
    result timetable;
begin
    select * into year from school_years where id = target_year_id;
    result.year := case when year.id is not null then
        json_build_object('id', year.id, 'startDate', year.start_date, 'endDate', year.end_date)
    end;
    result."teacherId" := target_teacher_id;
    result.slots := (select to_json(columns) from (
        select coalesce(array_agg(id), '{}') as id, coalesce(array_agg(subject_id), '{}') as "subjectId",
            coalesce(array_agg(weekday), '{}') as weekday, coalesce(array_agg(lesson_no), '{}') as "lessonNo",
            coalesce(array_agg(to_char(start_time, 'HH24:MI')), '{}') as start,
            coalesce(array_agg(to_char(end_time, 'HH24:MI')), '{}') as "end",
            coalesce(array_agg(room), '{}') as room, coalesce(array_agg(student_id), '{}') as "studentId",
            coalesce(array_agg((select full_name from students where id = s.student_id)), '{}') as "studentName"
        from unnest(slots) s
    ) columns);
    result."subjectsById" := (
        select coalesce(json_object_agg(s.id, item), '{}')
        from classes c
        join subjects s on s.class_id = c.id
        cross join lateral (
            select c.id as "classId", c.name as "className", s.name as "subjectName",
                s.whole_class as "wholeClass", s.teacher_id as "teacherId",
                (select full_name from staff where id = s.teacher_id) as "teacherName"
        ) item
        where c.id = any(class_ids) and s.id in (select subject_id from unnest(slots)) is true
    );
    result."bellSchedules" := (select coalesce(json_agg(item), '[]') from (
        select id, name, periods from bell_schedules
        where school_id = year.school_id order by created_at, id
    ) item);
    result.shifts := (select coalesce(json_agg(item), '[]') from (
        select class_id as "classId", week_a_schedule_id as "weekAScheduleId",
            week_b_schedule_id as "weekBScheduleId"
        from effective_class_shifts where class_id = any(class_ids)
    ) item);
    result.exceptions := (select coalesce(json_agg(item), '[]') from (
        select id, name, start_date as "startDate", end_date as "endDate",
            follows_weekday as "followsWeekday"
        from day_exceptions
        where school_id = year.school_id and end_date >= year.start_date
        order by start_date, end_date
    ) item);
    result.changes := (select coalesce(json_agg(item), '[]') from (
        select x.id, x.slot_id as "slotId", x.date, x.cancelled, x.room, x.note,
            x.substitute_id as "substituteId",
            (select full_name from staff where id = x.substitute_id) as "substituteName"
        from lesson_changes x
        -- IS TRUE makes the slots a hashed filter instead of one index look-up each.
        where x.class_id = any(class_ids) and x.slot_id in (select id from unnest(slots)) is true
            and (x.slot_id <> all(substituted_slot_ids) or x.substitute_id = target_teacher_id)
    ) item);
    return result;
end $$;
revoke execute on function build_timetable from public;

-- The student's own lessons in their current or last class.
create function get_student_timetable(target_student_id uuid) returns timetable
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    enrolment enrolments;
begin
    select * into enrolment from enrolments where student_id = target_student_id
    order by end_date desc nulls first limit 1;
    if not found or not (
        enrolment.student_id = any(get_family_student_ids())
        or enrolment.class_id = any(get_taught_class_ids())
        or enrolment.school_id = any(get_admin_school_ids())
    ) then
        perform raise_refusal('not_found');
    end if;
    return build_timetable(enrolment.year_id, array[enrolment.class_id], array(
        select slot from slot_rosters
        where class_id = enrolment.class_id and student_id = target_student_id
    ));
end $$;

-- The teacher's own lessons and substitutions in the current year.
create function get_teacher_timetable(target_staff_id uuid) returns timetable
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    teacher staff;
    current_year_id uuid;
    class_ids uuid[];
    slots timetable_slots[];
    substituted_slot_ids uuid[];
begin
    select * into teacher from staff where id = target_staff_id;
    if not found or not (teacher.id = any(get_staff_ids()) or teacher.school_id = any(get_admin_school_ids())) then
        perform raise_refusal('not_found');
    end if;
    current_year_id := get_current_year_id(teacher.school_id);

    select array_agg(distinct s.class_id), array_agg(s), coalesce(array_agg(s.id) filter (
        where s.subject_id <> all(array(select id from subjects where teacher_id = teacher.id))
    ), '{}')
    into class_ids, slots, substituted_slot_ids
    from timetable_slots s join classes c on c.id = s.class_id
    where c.year_id = current_year_id
        and s.id = any(array(
            select own.id from subjects join timetable_slots own on own.subject_id = subjects.id
            where subjects.teacher_id = teacher.id
            union
            select slot_id from lesson_changes where substitute_id = teacher.id
        ))
        -- An individual lesson lapses when its student leaves the roster.
        and (s.student_id is null or (select true from slot_rosters where slot_id = s.id limit 1));
    return build_timetable(current_year_id, class_ids, slots, teacher.id, substituted_slot_ids);
end $$;

create function get_class_timetable(target_class_id uuid) returns timetable
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    class classes;
begin
    select * into class from classes where id = target_class_id;
    if not found or not (class.id = any(get_taught_class_ids()) or class.school_id = any(get_admin_school_ids())) then
        perform raise_refusal('not_found');
    end if;
    return build_timetable(
        class.year_id, array[class.id], array(select s from timetable_slots s where class_id = class.id)
    );
end $$;

create function get_school_timetable(target_year_id uuid) returns timetable
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    class_ids constant uuid[] := array(select id from classes where year_id = target_year_id);
begin
    perform from school_years where id = target_year_id and school_id = any(get_admin_school_ids());
    if not found then
        perform raise_refusal('not_found');
    end if;
    return build_timetable(
        target_year_id, class_ids, array(select s from timetable_slots s where class_id = any(class_ids))
    );
end $$;
