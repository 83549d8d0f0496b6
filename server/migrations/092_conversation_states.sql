-- Each conversation's participants, and whether it takes new messages: a member of the family and one
-- of the student's current teachers must still take part. For security definer functions only.
create view conversation_states with (security_invoker) as
select conversation_id,
    (bool_or(is_active_family) and bool_or(is_active_teacher and is_class_teacher is not null)) is true as is_open,
    array_remove(array_agg(coalesce(profile_id, staff_id)), null) as participant_ids,
    json_agg(json_build_object(
        'profileId', profile_id, 'fullName', full_name, 'role', role, 'lastReadNo', last_read_no,
        'isClassTeacher', is_class_teacher is true, 'isActive', (is_active_teacher or is_active_family) is true
    )) as participants
from (
    -- is_class_teacher is null for someone who does not teach the student. The first link decides,
    -- since student_teachers lists the class teacher first.
    select p.*, case when p.staff_id is not null then (
        select link.topic is null from student_teachers link
        where link.student_id = p.student_id and link.staff_id = p.staff_id limit 1
    ) end as is_class_teacher
    from named_participants p order by p.conversation_id, p.sort_key, p.id
) participant
group by conversation_id;
