create table messages (
    id uuid primary key default gen_random_uuid(),
    conversation_id uuid not null references conversations,
    -- 1, 2, 3… within the conversation, without gaps and in commit order.
    sequence_no integer not null,
    sender_id uuid references profiles on delete set null,
    client_id text not null default gen_random_uuid(),
    body text not null,
    attachments jsonb not null default '[]',
    sent_at timestamptz not null default now(),
    read_by uuid[] not null default '{}',
    unique (conversation_id, sequence_no),
    unique (sender_id, client_id)
);
create index on messages (sender_id, sent_at);
alter table messages enable row level security;
grant select on messages to public;
create policy select_as_participant on messages for select using (
    conversation_id = any((select get_conversation_ids())::uuid[])
);

create function build_last_message(message messages, sequence_no integer) returns json language sql stable
return json_build_object(
    'sequenceNo', sequence_no, 'senderId', message.sender_id, 'preview', left(message.body, 140),
    'attachmentCount', jsonb_array_length(message.attachments)
);

create function append_to_conversation() returns trigger language plpgsql as $$
begin
    update zvono.conversations set message_count = message_count + 1, last_message_at = new.sent_at,
        last_message = zvono.build_last_message(new, message_count + 1)
    where id = new.conversation_id
    returning message_count into new.sequence_no;
    return new;
end $$;
create trigger append_to_conversation before insert on messages
    for each row execute function append_to_conversation();

create function publish_to_participants(target_conversation_id uuid, event jsonb) returns void
language plpgsql as $$
begin
    perform publish_event(array(
        select distinct profile_id from active_participants
        where conversation_id = target_conversation_id and profile_id is not null
    ), event);
end $$;
revoke execute on function publish_to_participants from public;

create function announce_messages() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform publish_to_participants(conversation_id, jsonb_build_object('type', 'message.new', 'messageId', id))
    from new_messages;
    perform create_alerts(array(
        select (
            c.school_id, c.student_id, p.profile_id, 'messages', 'message_received', 'conversation', c.id,
            jsonb_build_object('senderName', sender.full_name, 'subject', c.subject, 'role', p.role)
        )::alert
        from (select distinct conversation_id, sender_id from new_messages) m
        join conversations c on c.id = m.conversation_id
        cross join lateral (
            select full_name from named_participants
            where conversation_id = c.id and profile_id = m.sender_id limit 1
        ) sender
        cross join lateral (
            select distinct profile_id, role from active_participants where conversation_id = c.id
        ) p
        where p.profile_id <> m.sender_id
    ));
    return null;
end $$;
create trigger announce_messages after insert on messages
    referencing new table as new_messages for each statement execute function announce_messages();

-- Alerts quote a sender's name and last_message holds their id. Neither may outlive the account.
create function delete_sender_references() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    conversation_ids constant uuid[] := array(select distinct conversation_id from messages where sender_id = old.id);
begin
    update conversations set last_message = last_message::jsonb || '{"senderId": null}'
    where id = any(conversation_ids) and last_message ->> 'senderId' = old.id::text;
    delete from notifications where target_id = any(conversation_ids);
    return old;
end $$;
create trigger delete_sender_references before delete on profiles
    for each row execute function delete_sender_references();

-- Locks the conversation and returns the caller's participant ids, or refuses with not_found.
create function lock_conversation(target_conversation_id uuid) returns uuid[] language plpgsql as $$
declare
    participant_ids constant uuid[] := array(
        select id from active_participants
        where conversation_id = target_conversation_id and profile_id = get_profile_id()
    );
begin
    if cardinality(participant_ids) = 0 then
        perform raise_refusal('not_found');
    end if;
    perform from conversations where id = target_conversation_id for no key update;
    return participant_ids;
end $$;

-- Shares the caller's uploads with a conversation and returns them as Attachment objects.
create function attach_files(target_conversation_id uuid, file_ids uuid[]) returns jsonb
language plpgsql as $$
declare
    attachments jsonb;
begin
    with attached as (
        update files set status = 'attached'
        where id = any(file_ids) and owner_id = get_profile_id() and status in ('uploaded', 'attached')
        returning id, jsonb_build_object('fileId', id, 'name', name, 'mime', mime, 'size', size) as item
    )
    select coalesce(jsonb_agg(item order by array_position(file_ids, id)), '[]') into attachments from attached;
    if jsonb_array_length(attachments) < cardinality(file_ids) then
        perform raise_refusal('attachment_missing');
    end if;
    insert into conversation_files select unnest(file_ids), target_conversation_id on conflict do nothing;
    return attachments;
end $$;
revoke execute on function lock_conversation, attach_files from public;

-- Returns the id of the new message, or of the earlier one with the same new_client_id.
create function send_message(target_conversation_id uuid, new_client_id text, new_body text, file_ids uuid[])
returns uuid
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    max_messages_per_ten_minutes constant integer := 1000;
    caller_id constant uuid := get_profile_id();
    own_participant_ids constant uuid[] := lock_conversation(target_conversation_id);
    message messages;
begin
    select * into message from messages where sender_id = caller_id and client_id = new_client_id;
    if message.conversation_id = target_conversation_id then
        return message.id;
    elsif (select is_open from conversation_states where conversation_id = target_conversation_id) is not true then
        perform raise_refusal('conversation_closed');
    elsif max_messages_per_ten_minutes <= (
        select count(*) from messages where sender_id = caller_id and sent_at > now() - interval '10 minutes'
    ) then
        perform raise_refusal('too_many_requests');
    end if;

    insert into messages (conversation_id, sender_id, client_id, body, attachments)
    values (target_conversation_id, caller_id, new_client_id, new_body, attach_files(target_conversation_id, file_ids))
    returning * into message;
    -- A queued message can go out before its sender has seen earlier replies; those stay unread.
    update conversation_participants set last_read_no = message.sequence_no
    where id = any(own_participant_ids) and last_read_no = message.sequence_no - 1;
    return message.id;
end $$;

-- Starts a private conversation with each guardian in the class and returns their number.
create function send_class_message(
    new_id uuid, target_class_id uuid, new_subject text, new_body text, file_ids uuid[]
) returns integer
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    recipients constant contact[] := array(
        select c from list_contacts(array(
            select student_id from enrolments where class_id = target_class_id and end_date is null
        )) c
        where c.role = 'parent'
    );
    recipient contact;
    conversation_id uuid;
begin
    if cardinality(recipients) = 0 then
        perform raise_refusal(
            case when target_class_id = any(get_taught_class_ids()) then 'class_has_no_parents' else 'forbidden' end
        );
    end if;
    perform pg_advisory_xact_lock(uuid_hash_extended(new_id, 0));
    if not exists (select from conversations where class_message_id = new_id) then
        foreach recipient in array recipients loop
            conversation_id := gen_random_uuid();
            perform insert_conversation(conversation_id, new_subject, array[recipient], new_id);
            perform send_message(conversation_id, conversation_id::text, new_body, file_ids);
        end loop;
    end if;
    return (select count(*) from conversations where class_message_id = new_id);
end $$;

-- Marks messages up to max_sequence_no as read by the caller; null means all of them.
create function mark_conversation_read(target_conversation_id uuid, max_sequence_no integer) returns void
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    caller_id constant uuid := get_profile_id();
    own_participant_ids constant uuid[] := lock_conversation(target_conversation_id);
    previous_no constant integer := (
        select min(last_read_no) from conversation_participants where id = any(own_participant_ids)
    );
    last_no constant integer := (select message_count from conversations where id = target_conversation_id);
    read_no constant integer := least(max_sequence_no, last_no);
begin
    if read_no <= previous_no then
        return;
    end if;
    update conversation_participants set last_read_no = read_no where id = any(own_participant_ids);
    update messages set read_by = read_by || caller_id
    where conversation_id = target_conversation_id and sequence_no > previous_no and sequence_no <= read_no
        and sender_id is distinct from caller_id;
    update notifications set read = true
    where target_id = target_conversation_id and profile_id = caller_id and not read and read_no = last_no;
    perform publish_to_participants(target_conversation_id, jsonb_build_object(
        'type', 'message.read', 'conversationId', target_conversation_id,
        'profileId', caller_id, 'sequenceNo', read_no
    ));
end $$;
