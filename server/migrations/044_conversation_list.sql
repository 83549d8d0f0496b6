-- A ConversationPage of the caller's conversations. A null filter matches all. Security definer
-- because a participant may have no other right to read the names, as with an activity leader.
create function list_conversations(
    filter_id uuid default null,
    filter_school_id uuid default null,
    filter_student_id uuid default null,
    filter_role text default null,
    before_time timestamptz default null
) returns table (items json, next timestamptz, "unreadCount" integer)
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    page_size constant integer := 50;
    caller_id constant uuid := get_profile_id();
begin
    return query
    with own as materialized (
        select distinct on (c.id) c.*, p.role,
            case when p.last_read_no = c.message_count then 0 else (
                select count(*) from messages m
                where m.conversation_id = c.id and m.sequence_no > p.last_read_no
                    and m.sender_id is distinct from caller_id
            ) end as unread_count
        from active_participants p join conversations c on (c.student_id, c.id) = (p.student_id, p.conversation_id)
        where p.profile_id = caller_id
            and p.conversation_id = coalesce(filter_id, p.conversation_id)
            and p.school_id = coalesce(filter_school_id, p.school_id)
            and p.student_id = coalesce(filter_student_id, p.student_id)
            and p.role = coalesce(filter_role, p.role)
    ),
    -- Ties keep the conversations of one class message on one page, and make the time a full cursor.
    page as (
        select * from own where last_message_at < coalesce(before_time, 'infinity')
        order by last_message_at desc fetch first (page_size) rows with ties
    )
    select
        coalesce(json_agg(json_build_object(
            'id', c.id, 'schoolId', c.school_id, 'studentId', c.student_id, 'studentName', student.full_name,
            'classId', student.class_id, 'className', coalesce(c.class_name, student.class_name),
            'subject', c.subject, 'role', c.role,
            'participantIds', state.participant_ids, 'participants', state.participants,
            'classMessageId', c.class_message_id, 'unreadCount', c.unread_count,
            'isExcuse', (
                select true from excuses x where (x.student_id, x.conversation_id) = (c.student_id, c.id) limit 1
            ) is true,
            'isClosed', not state.is_open, 'lastMessageAt', c.last_message_at,
            'lastMessage', c.last_message
        ) order by c.last_message_at desc, student.sort_key, c.id), '[]'),
        nullif(min(c.last_message_at), (select min(last_message_at) from own)),
        (select coalesce(sum(unread_count), 0)::integer from own)
    from page c
    cross join lateral (
        select s.full_name, s.sort_key, k.id as class_id, k.name as class_name
        from students s
        left join enrolments e on e.student_id = s.id and e.end_date is null
        left join classes k on k.id = e.class_id
        where s.school_id = c.school_id and s.id = c.student_id limit 1
    ) student
    cross join lateral (select * from conversation_states where conversation_id = c.id limit 1) state;
end $$;
