-- The days or lessons that a message excuses. They are part of the student's record; the message
-- itself stays with the participants of its conversation.
create table excuses (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    student_id uuid not null,
    class_id uuid not null,
    year_id uuid not null,
    conversation_id uuid not null,
    message_id uuid not null unique references messages,
    from_date date not null,
    to_date date not null check (to_date >= from_date),
    -- Null covers every lesson of those days.
    lesson_nos integer[],
    sent_at timestamptz not null default now(),
    foreign key (conversation_id, student_id) references conversations (id, student_id),
    foreign key (school_id, class_id) references classes (school_id, id),
    foreign key (class_id, year_id) references classes (id, year_id)
);
create index on excuses (student_id, conversation_id);
create index on excuses (class_id);
create trigger copy_school_id before insert on excuses
    for each row execute function copy_school_id('classes', 'class_id');
call track_changes('excuses', 'excuses', 'student');

alter table excuses enable row level security;
grant select on excuses to public;
create policy select_as_member on excuses for select using (
    student_id = any((select get_family_student_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
    or (
        student_id = any((select get_taught_student_ids())::uuid[])
        and year_id = any((select get_open_year_ids())::uuid[])
    )
);

-- Starts a conversation with the student's class teacher and returns the id of its first message.
create function send_excuse(
    new_conversation_id uuid, target_student_id uuid, new_subject text,
    new_client_id text, new_body text, file_ids uuid[],
    new_from_date date, new_to_date date, new_lesson_nos integer[]
) returns uuid
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    class_teacher contact;
    year school_years;
    sent_message_id uuid;
begin
    if target_student_id <> all(get_guarded_student_ids()) then
        perform raise_refusal('excuse_needs_guardian');
    end if;

    perform pg_advisory_xact_lock(uuid_hash_extended(get_profile_id(), 0));
    select m.id into sent_message_id from messages m join excuses x on x.message_id = m.id
    where m.sender_id = get_profile_id() and m.client_id = new_client_id;
    if found then
        return sent_message_id;
    end if;

    -- Orders this excuse against a change of the class teacher, who must end up in its conversation.
    perform from enrolments e join classes c on c.id = e.class_id
    where e.student_id = target_student_id and e.end_date is null for share;
    select * into class_teacher from list_contacts(array[target_student_id])
    where is_class_teacher and own_role = 'parent';
    if not found then
        perform raise_refusal('excuse_needs_class_teacher');
    end if;
    perform require_open_year(class_teacher.class_id, new_from_date);
    year := require_open_year(class_teacher.class_id, new_to_date);

    -- An existing conversation may not include the class teacher.
    if exists (select from conversations where id = new_conversation_id) then
        perform raise_refusal('duplicate', 'conversationId');
    end if;
    perform insert_conversation(new_conversation_id, new_subject, array[class_teacher]);
    sent_message_id := send_message(new_conversation_id, new_client_id, new_body, file_ids);
    insert into excuses (student_id, class_id, year_id, conversation_id, message_id, from_date, to_date, lesson_nos)
    values (
        target_student_id, class_teacher.class_id, year.id, new_conversation_id, sent_message_id,
        new_from_date, new_to_date, new_lesson_nos
    );
    return sent_message_id;
end $$;

-- Takes conversation_ids away from the teachers who no longer teach their student.
create function remove_former_teachers(conversation_ids uuid[]) returns void language plpgsql as $$
begin
    with removed as (
        update conversation_participants p
        set is_unlinked = true, is_withheld = false, profile_id = case when not p.is_withheld then t.profile_id end
        from staff t
        where t.id = p.staff_id and p.conversation_id = any(conversation_ids)
            and (not p.is_unlinked or p.is_withheld)
            and p.staff_id not in (select staff_id from list_student_teachers(array[p.student_id]))
        returning p.conversation_id, p.staff_id
    )
    delete from notifications n using removed
    where n.target_id = removed.conversation_id and n.membership_id = removed.staff_id;
end $$;

-- Adds each student's class teacher to the conversations of excuses that still await a decision.
-- Admins choose the class teacher, so an admin's login only returns to those it took part in.
create function join_pending_excuses(student_ids uuid[]) returns void language plpgsql as $$
declare
    conversation_ids uuid[];
begin
    with joined as (
        insert into conversation_participants (school_id, conversation_id, student_id, role, staff_id)
        select x.school_id, x.conversation_id, x.student_id, 'teacher', c.class_teacher_id
        from excuses x
        join enrolments e on e.student_id = x.student_id and e.year_id = x.year_id and e.end_date is null
        join classes c on c.id = e.class_id
        where x.student_id = any(student_ids) and c.class_teacher_id is not null and (
            x.to_date >= get_school_today(x.school_id) or exists (
                select from absences a
                where a.student_id = x.student_id and a.status = 'pending'
                    and a.date between x.from_date and x.to_date
                    and (x.lesson_nos is null or a.lesson_no = any(x.lesson_nos))
            )
        ) and (
            not has_admin_login(c.class_teacher_id) or exists (
                select from conversation_participants p join staff t on t.id = p.staff_id
                where p.conversation_id = x.conversation_id and t.id = c.class_teacher_id
                    and p.profile_id = t.profile_id
            )
        )
        on conflict (conversation_id, staff_id) do update
            set is_unlinked = false, is_withheld = false, profile_id = null, last_read_no = 0
            where conversation_participants.is_unlinked
        returning conversation_id
    )
    select array_agg(conversation_id) into conversation_ids from joined;
    if conversation_ids is null then
        return;
    end if;
    -- These conversations stay open, so a former teacher would read their later messages.
    perform remove_former_teachers(conversation_ids);
    perform publish_to_participants(id, '{"type": "changed", "resource": "conversations"}')
    from unnest(conversation_ids) id;
end $$;
revoke execute on function remove_former_teachers, join_pending_excuses from public;

create function reassign_excuses() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    case tg_table_name
    when 'classes' then
        perform join_pending_excuses(array(select student_id from class_members where class_id = new.id));
    when 'staff' then
        perform join_pending_excuses(array(
            select m.student_id from classes c join class_members m on m.class_id = c.id
            where c.class_teacher_id = new.id
        ));
    when 'enrolments' then
        perform join_pending_excuses(array(select student_id from new_enrolments));
    when 'absences' then
        perform join_pending_excuses(array[new.student_id]);
    end case;
    return null;
end $$;
create trigger reassign_excuses after update of class_teacher_id on classes
    for each row execute function reassign_excuses();
create trigger reassign_excuses after insert on enrolments
    referencing new table as new_enrolments for each statement execute function reassign_excuses();
create trigger reassign_excuses after update of profile_id on staff
    for each row when (new.profile_id is not null) execute function reassign_excuses();
create trigger reassign_excuses after update of status on absences
    for each row when (old.status <> 'pending' and new.status = 'pending')
    execute function reassign_excuses();
