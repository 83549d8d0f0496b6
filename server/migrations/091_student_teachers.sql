-- Each student's class teacher (with a null topic), subject teachers and activity leaders, in that order.
-- For the security definer functions of 040_conversations.sql, which precedes the activity tables.
create view student_teachers with (security_invoker) as
select e.student_id, c.class_teacher_id as staff_id, null::text collate serbian as topic
from enrolments e join classes c on c.id = e.class_id
where e.end_date is null
union all
select student_id, teacher_id, subject_name from subject_rosters where end_date is null
union all
select m.student_id, a.leader_id, a.name
from activity_members m join activities a on a.id = m.activity_id
where m.status = 'active';
