-- A row stores kind and params, not text, so that it is worded in the reader's current language.
create table notifications (
    id uuid primary key default gen_random_uuid(),
    profile_id uuid not null references profiles on delete cascade,
    school_id uuid not null,
    student_id uuid,
    category text not null check (category in ('grades', 'absences', 'messages', 'tests', 'news')),
    kind text not null,
    params jsonb not null,
    target_type text not null,
    target_id uuid not null,
    created_at timestamptz not null default now(),
    read boolean not null default false
);
create index on notifications (profile_id, created_at desc, id desc);
create index on notifications (target_id);
alter table notifications enable row level security;
grant select, update (read) on notifications to public;
create policy manage_own on notifications using (profile_id = (select get_profile_id()));
call track_changes('notifications', 'notifications', 'profile');

create type alert as (
    school_id uuid,
    student_id uuid,
    -- The single recipient, or null for the family of student_id.
    profile_id uuid,
    category text,
    kind text,
    target_type text,
    target_id uuid,
    params jsonb
);

-- The only writer of notifications: resolves recipients, applies their category toggles, adds
-- params.studentName and collapses alerts for one target within 60 seconds. Call it once per
-- statement from a security definer trigger.
create function create_alerts(alerts alert[]) returns void
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    if cardinality(alerts) = 0 or current_setting('zvono.alerts_muted', true) = 'on' then
        return;
    end if;

    -- Serialises concurrent alerts for one target; the fixed order prevents deadlocks.
    perform pg_advisory_xact_lock(lock_key)
    from (select distinct uuid_hash_extended(target_id, 0) as lock_key from unnest(alerts) order by 1) keys;

    with deliveries as (
        select distinct on (p.id, a.target_id)
            p.id as profile_id, a.school_id, a.student_id, a.category, a.kind, a.target_type, a.target_id,
            a.params || jsonb_build_object(
                'studentName', (select full_name from students where id = a.student_id)
            ) as params
        from unnest(alerts) a
        cross join lateral (
            select a.profile_id where a.profile_id is not null
            union all
            select f.profile_id from family_profiles f
            where a.profile_id is null and f.student_id = a.student_id
        ) recipient
        join profiles p on p.id = recipient.profile_id
        where (p.push_enabled -> a.category)::boolean and p.id is distinct from get_profile_id()
    ),
    collapsed as (
        update notifications n set kind = d.kind, params = d.params, read = false
        from deliveries d
        where n.target_id = d.target_id and n.profile_id = d.profile_id
            and n.created_at > now() - interval '60 seconds'
        returning n.profile_id, n.target_id
    )
    insert into notifications (profile_id, school_id, student_id, category, kind, target_type, target_id, params)
    select * from deliveries d
    where (d.profile_id, d.target_id) not in (select profile_id, target_id from collapsed);
end $$;
revoke execute on function create_alerts from public;

-- Suppresses alerts for the rest of the transaction, as imports and year changes require.
create function mute_alerts() returns text
language sql
return set_config('zvono.alerts_muted', 'on', true);

-- Statement trigger for `after delete ... referencing old table as deleted_rows`.
create function delete_target_alerts() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    delete from notifications where target_id = any(array(select id from deleted_rows));
    return null;
end $$;
