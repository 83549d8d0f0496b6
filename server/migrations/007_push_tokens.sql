-- A device's APNs or FCM token. It ends with the session that registered it.
create table push_tokens (
    session_id uuid primary key references sessions on delete cascade,
    platform text not null check (platform in ('ios', 'android')),
    token text not null unique
);
alter table push_tokens enable row level security;

-- Replaces the token of the session. A null device_token only deletes it.
create function set_push_token(session_token_hash bytea, device_platform text, device_token text)
returns void language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    caller_session_id constant uuid := (authenticate_session(session_token_hash)).session_id;
begin
    -- Serialises concurrent registrations of one session.
    perform from sessions where id = caller_session_id for no key update;
    delete from push_tokens where session_id = caller_session_id;
    if device_token is not null then
        -- After an offline sign-out the token still belongs to the device's previous session.
        insert into push_tokens values (caller_session_id, device_platform, device_token)
        on conflict (token) do update set session_id = excluded.session_id, platform = excluded.platform;
    end if;
end $$;

-- One job is one gateway request, so a retry repeats no request that succeeded. A collapsed alert
-- is an update and is not pushed again.
create function enqueue_pushes() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    batch_size constant integer := 100;
begin
    perform enqueue_job('send_pushes', json_build_object(
        'notificationIds', json_agg(notification_id), 'sessionIds', json_agg(session_id)
    ))
    from (
        select n.id as notification_id, t.session_id, (row_number() over () - 1) / batch_size as batch_index
        from new_rows n
        join sessions s on s.profile_id = n.profile_id
        join push_tokens t on t.session_id = s.id
    ) deliveries
    group by batch_index;
    return null;
end $$;
create trigger enqueue_pushes after insert on notifications referencing new table as new_rows
    for each statement execute function enqueue_pushes();
