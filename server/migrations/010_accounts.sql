-- 32 random bytes. A browser encrypts the unsent messages of an ended session with them.
alter table profiles add outbox_key bytea not null
    default uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid());

-- The caller's Account. Security definer because requests cannot select profiles.email.
create function get_account() returns json
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    caller_id constant uuid := get_profile_id();
    memberships json;
begin
    select coalesce(json_agg(json_strip_nulls(json_build_object(
        'id', m.id, 'role', m.role, 'fullName', m.full_name, 'staffId', m.staff_id,
        'studentId', m.student_id, 'classId', c.id, 'className', c.name, 'yearId', c.year_id,
        'schoolId', s.id, 'schoolName', s.name, 'schoolType', s.type, 'timeZone', s.time_zone
    )) order by m.staff_id is null, m.full_name collate serbian, s.type desc, m.role desc), '[]')
    into memberships
    from (
        select id, role, full_name, school_id, id as staff_id, null::uuid as student_id
        from staff where profile_id = caller_id and retired_at is null
        union all
        select g.id, 'parent', child.full_name, g.school_id, null, child.id
        from guardianships g join students child on child.id = g.student_id
        where g.parent_profile_id = caller_id
        union all
        select id, 'student', full_name, school_id, null, id from students where profile_id = caller_id
    ) m
    join schools s on s.id = m.school_id
    left join classes c on c.id = (
        select class_id from enrolments where student_id = m.student_id
        order by end_date desc nulls first limit 1
    );

    return (
        select json_build_object(
            'id', id, 'fullName', full_name, 'email', email,
            'emailConfirmed', email_confirmed_at is not null, 'language', language,
            'pushEnabled', push_enabled, 'outboxKey', encode(outbox_key, 'base64'), 'memberships', memberships
        )
        from profiles where id = caller_id
    );
end $$;

-- Null after the owner of the mailbox claimed an address that this login never confirmed.
alter table profiles alter email drop not null;

-- Mailed codes that prove access to a mailbox. Only the owner role reads or writes them.
create table email_codes (
    code_hash bytea not null,
    purpose text not null check (purpose in ('confirm_email', 'reset_password', 'claim_email')),
    email text not null,
    profile_id uuid references profiles on delete cascade,
    expires_at timestamptz not null,
    primary key (email, code_hash)
);
create index on email_codes (profile_id);
alter table email_codes enable row level security;

-- The store of rate-limiter-flexible, which requires these columns in this order.
create table attempt_counters (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
);
alter table attempt_counters enable row level security;

create function require_remaining_admin() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    -- Without the lock, two admins who leave concurrently would each still see the other.
    perform pg_advisory_xact_lock(hashtextextended('admins:' || old.school_id, 0));
    if not exists (
        select from staff
        where school_id = old.school_id and role = 'admin'
            and profile_id is not null and retired_at is null
    ) then
        perform raise_refusal('last_admin', params => jsonb_build_object(
            'schoolName', (select name from schools where id = old.school_id)
        ));
    elsif old.profile_id = get_profile_id() and old.school_id <> all(get_admin_school_ids()) then
        perform raise_refusal('own_admin_record');
    end if;
    return null;
end $$;

-- Also fires when a deleted profile sets staff.profile_id to null.
create trigger require_remaining_admin after update of profile_id, role, retired_at or delete on staff
    for each row when (old.role = 'admin' and old.profile_id is not null and old.retired_at is null)
    execute function require_remaining_admin();
