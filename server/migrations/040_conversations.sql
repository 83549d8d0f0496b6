create table conversations (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    student_id uuid not null,
    subject text not null,
    -- Shared by the conversations that one message to a class's parents started.
    class_message_id uuid,
    -- The name of that class, which the student may later leave.
    class_name text,
    message_count integer not null default 0,
    last_message_at timestamptz not null default now(),
    -- The contract's LastMessage, stored here so that a list of conversations reads no messages.
    last_message json,
    unique (student_id, id),
    foreign key (school_id, student_id) references students (school_id, id)
);
create index on conversations (class_message_id) where class_message_id is not null;
create trigger copy_school_id before insert on conversations
    for each row execute function copy_school_id('students', 'student_id');

-- A teacher takes part as a Staff record, so messages wait for a teacher who has no login yet.
create table conversation_participants (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    conversation_id uuid not null,
    student_id uuid not null,
    role text not null check (role in ('parent', 'student', 'teacher')),
    staff_id uuid,
    profile_id uuid references profiles on delete set null,
    -- Set when the Staff record loses its login, and by remove_former_teachers. profile_id then holds
    -- the login that took part, which alone can get the conversation back.
    is_unlinked boolean not null default false,
    -- Set with is_unlinked while an admin's login holds a Staff record for which the conversation was
    -- waiting. It goes on waiting for another login.
    is_withheld boolean not null default false,
    last_read_no integer not null default 0,
    check ((role = 'teacher') = (staff_id is not null)),
    check (staff_id is null or profile_id is null or is_unlinked),
    check (not is_withheld or (is_unlinked and profile_id is null)),
    unique (conversation_id, staff_id),
    foreign key (conversation_id, student_id) references conversations (id, student_id),
    foreign key (school_id, staff_id) references staff (school_id, id)
);
create index on conversation_participants (profile_id, conversation_id);
create index on conversation_participants (staff_id) include (conversation_id, is_unlinked);
create trigger copy_school_id before insert on conversation_participants
    for each row execute function copy_school_id('conversations', 'conversation_id');

create function has_admin_login(target_staff_id uuid) returns boolean language sql stable
return exists (
    select from staff t join staff a using (profile_id, school_id)
    where t.id = target_staff_id and a.role = 'admin' and a.retired_at is null
);
revoke execute on function has_admin_login from public;

-- Otherwise an admin could read a teacher's conversations by linking their own login to the record.
create function keep_conversations_with_login() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    update conversation_participants
    set is_unlinked = true, profile_id = (select id from profiles where id = old.profile_id)
    where staff_id = new.id and not is_unlinked and old.profile_id is not null;
    if has_admin_login(new.id) then
        update conversation_participants set is_unlinked = true, is_withheld = true
        where staff_id = new.id and not is_unlinked;
    else
        update conversation_participants set is_unlinked = false, is_withheld = false
        where staff_id = new.id and is_withheld;
    end if;
    update conversation_participants set is_unlinked = false, profile_id = null
    where staff_id = new.id and profile_id = new.profile_id;
    return null;
end $$;
create trigger keep_conversations_with_login after update of profile_id on staff
    for each row execute function keep_conversations_with_login();

-- Teachers and students have the name on the school's record, which they cannot change themselves.
-- For security definer functions only.
create view named_participants with (security_invoker) as
select p.id, p.school_id, p.conversation_id, p.student_id, p.role, p.staff_id, p.last_read_no, t.sort_key,
    t.profile_id as teacher_profile_id, p.profile_id as family_profile_id,
    coalesce(p.profile_id, case when not p.is_unlinked then t.profile_id end) as profile_id,
    case p.role
        when 'teacher' then t.full_name
        when 'student' then (select full_name from students where id = p.student_id and p.profile_id is not null)
        else (select full_name from profiles where id = p.profile_id)
    end as full_name,
    -- False or null for a participant who is retired, unlinked or deleted.
    t.retired_at is null and t.role = 'teacher' and not p.is_unlinked as is_active_teacher,
    p.role <> 'teacher' and (
        select true from family_profiles f
        where f.student_id = p.student_id and f.profile_id = p.profile_id limit 1
    ) as is_active_family
from conversation_participants p left join staff t on t.id = p.staff_id;

-- A union, so that a filter on profile_id uses an index. For security definer functions only.
create view active_participants with (security_invoker) as
select id, school_id, conversation_id, student_id, role, staff_id, last_read_no, teacher_profile_id as profile_id
from named_participants where is_active_teacher
union all
select id, school_id, conversation_id, student_id, role, staff_id, last_read_no, family_profile_id
from named_participants where is_active_family;

create function get_conversation_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(select conversation_id from active_participants where profile_id = get_profile_id());
end $$;

alter table conversations enable row level security;
grant select on conversations to public;
create policy select_as_participant on conversations for select using (
    id = any((select get_conversation_ids())::uuid[])
);

alter table conversation_participants enable row level security;

-- The current teachers and activity leaders of student_ids, narrowed to staff_ids unless that is null.
-- topics holds subject and activity names.
create function list_student_teachers(student_ids uuid[], staff_ids uuid[] default null)
returns table (student_id uuid, staff_id uuid, is_class_teacher boolean, topics text[])
language plpgsql stable rows 20 as $$
begin
    return query
    select link.student_id, link.staff_id, bool_or(link.topic is null),
        array_remove(array_agg(distinct link.topic), null)
    from student_teachers link
    join staff t on t.id = link.staff_id and t.retired_at is null and t.role = 'teacher'
    where link.student_id = any(student_ids) and (staff_ids is null or link.staff_id = any(staff_ids))
    group by link.student_id, link.staff_id;
end $$;
revoke execute on function list_student_teachers from public;

-- The students about whom the caller may be able to start a conversation.
create function get_contact_student_ids() returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return get_family_student_ids() || array(
        select student_id from enrolments
        where class_id = any((select get_taught_class_ids())::uuid[]) and end_date is null
        union
        select m.student_id from activities a join activity_members m on m.activity_id = a.id
        where a.leader_id = any((select get_staff_ids())::uuid[])
    );
end $$;

-- Someone the caller may write to about one student. own_role and own_staff_id describe the caller.
create type contact as (
    school_id uuid,
    student_id uuid,
    student_name text,
    class_id uuid,
    class_name text,
    own_role text,
    own_staff_id uuid,
    role text,
    staff_id uuid,
    profile_id uuid,
    full_name text,
    is_class_teacher boolean,
    topics text[]
);

-- A family writes to the student's teachers and activity leaders, and they write to that family.
create function list_contacts(student_ids uuid[]) returns setof contact
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    caller_id constant uuid := get_profile_id();
    -- Other teachers matter only to a student's family.
    only_staff_ids constant uuid[] := case when not student_ids && get_family_student_ids() then get_staff_ids() end;
begin
    return query
    select s.school_id, s.id, s.full_name, c.id, c.name collate "default", person.*
    from list_student_teachers(student_ids, only_staff_ids) link
    join staff t on t.id = link.staff_id
    join students s on s.school_id = t.school_id and s.id = link.student_id
    left join enrolments e on e.student_id = s.id and e.end_date is null
    left join classes c on c.id = e.class_id
    cross join lateral (
        select 'parent' as role, p.id as profile_id, p.full_name
        from guardianships g join profiles p on p.id = g.parent_profile_id where g.student_id = s.id
        union all
        select 'student', s.profile_id, s.full_name where s.profile_id is not null
    ) family
    cross join lateral (
        select family.role, null::uuid, 'teacher', t.id, t.profile_id, t.full_name,
            link.is_class_teacher, link.topics
        where family.profile_id = caller_id
        union all
        select 'teacher', t.id, family.role, null, family.profile_id, family.full_name, false, '{}'
        where t.profile_id = caller_id
    ) person
    where t.profile_id is distinct from family.profile_id;
end $$;

-- Inserts a conversation between the caller and recipients, which are contacts about one student.
-- Does nothing when the caller already takes part in new_id, so a repeated request is harmless.
create function insert_conversation(
    new_id uuid, new_subject text, recipients contact[], new_class_message_id uuid default null
) returns void language plpgsql as $$
declare
    recipient constant contact := recipients[1];
begin
    insert into conversations (id, school_id, student_id, subject, class_message_id, class_name)
    values (
        new_id, recipient.school_id, recipient.student_id, new_subject, new_class_message_id,
        case when new_class_message_id is not null then recipient.class_name end
    )
    on conflict do nothing;
    if found then
        insert into conversation_participants (school_id, conversation_id, student_id, role, staff_id, profile_id)
        select recipient.school_id, new_id, recipient.student_id, role, staff_id,
            case when staff_id is null then profile_id end
        from (
            select role, staff_id, profile_id from unnest(recipients)
            union all
            select recipient.own_role, recipient.own_staff_id, get_profile_id()
        ) participant;
    elsif not exists (
        select from active_participants
        where conversation_id = new_id and student_id = recipient.student_id and profile_id = get_profile_id()
    ) then
        perform raise_refusal('duplicate', 'id');
    end if;
end $$;
revoke execute on function insert_conversation from public;

-- participant_ids holds Profile ids or, for teachers, Staff ids. The caller's own id is ignored.
create function start_conversation(
    new_id uuid, target_student_id uuid, participant_ids uuid[], new_subject text
) returns void
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    recipient_ids constant uuid[] := array(
        select unnest(participant_ids) except select unnest(get_staff_ids() || get_profile_id())
    );
    recipients constant contact[] := array(
        select c from list_contacts(array[target_student_id]) c
        where array[c.staff_id, c.profile_id] && recipient_ids
    );
begin
    if cardinality(recipients) = 0
        or not recipient_ids <@ array(select unnest(array[staff_id, profile_id]) from unnest(recipients))
    then
        perform raise_refusal('recipient_not_allowed');
    end if;
    perform insert_conversation(new_id, new_subject, recipients);
end $$;
