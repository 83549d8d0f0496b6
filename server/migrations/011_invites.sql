-- A guardian whom the school knows of, with or without a login.
create table guardian_contacts (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    student_id uuid not null,
    full_name text not null default '',
    email text,
    -- Set when a code issued to this contact is redeemed.
    guardianship_id uuid references guardianships on delete set null,
    -- The row of an unlinked guardian is kept, so that an import does not add them again.
    is_unlinked boolean not null default false,
    unique (student_id, id),
    foreign key (school_id, student_id) references students (school_id, id) on delete cascade
);
create index on guardian_contacts (school_id);
create index on guardian_contacts (guardianship_id);
create trigger copy_school_id before insert on guardian_contacts
    for each row execute function copy_school_id('students', 'student_id');

alter table guardian_contacts enable row level security;
grant select, delete, insert (id, school_id, student_id, full_name, email), update (full_name, email)
    on guardian_contacts to public;
create policy manage_as_admin on guardian_contacts
    using (school_id = any((select get_admin_school_ids())::uuid[]));
call track_changes('guardian_contacts', 'guardian-contacts', 'staff');

-- The address that a staff member's invite goes to. It is not in staff, which the whole school reads.
create table staff_contacts (
    staff_id uuid primary key,
    school_id uuid not null,
    email text,
    -- The value of email when an admin unlinked the login, so that an import does not add it again.
    unlinked_email text,
    foreign key (school_id, staff_id) references staff (school_id, id) on delete cascade
);
create index on staff_contacts (school_id);
create trigger copy_school_id before insert on staff_contacts
    for each row execute function copy_school_id('staff', 'staff_id');

alter table staff_contacts enable row level security;
grant select, insert (staff_id, school_id, email), update (email) on staff_contacts to public;
create policy manage_as_admin on staff_contacts
    using (school_id = any((select get_admin_school_ids())::uuid[]));
call track_changes('staff_contacts', 'staff-contacts', 'staff');

create table invite_codes (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    role text not null check (role in ('parent', 'student', 'teacher', 'admin')),
    student_id uuid,
    staff_id uuid,
    contact_id uuid,
    -- The address the code is mailed to.
    email text,
    -- Null until the mail job has generated the code.
    code_hash bytea unique,
    -- True when the last attempt to mail the code failed.
    has_mail_failed boolean not null default false,
    created_at timestamptz not null default now(),
    expires_at timestamptz not null default now() + interval '14 days',
    used_at timestamptz,
    check ((student_id is not null) = (role in ('parent', 'student'))),
    check ((staff_id is not null) = (role in ('teacher', 'admin'))),
    check (contact_id is null or role = 'parent'),
    foreign key (school_id, student_id) references students (school_id, id) on delete cascade,
    foreign key (school_id, staff_id) references staff (school_id, id) on delete cascade,
    foreign key (student_id, contact_id) references guardian_contacts (student_id, id) on delete cascade
);
create index on invite_codes (school_id);
create index on invite_codes (student_id);
create index on invite_codes (staff_id);
-- One person has at most one unused code.
create unique index on invite_codes (student_id) where used_at is null and role = 'student';
create unique index on invite_codes (staff_id) where used_at is null;
create unique index on invite_codes (contact_id) where used_at is null;

create trigger copy_student_school_id before insert on invite_codes
    for each row when (new.student_id is not null)
    execute function copy_school_id('students', 'student_id');
create trigger copy_staff_school_id before insert on invite_codes
    for each row when (new.staff_id is not null)
    execute function copy_school_id('staff', 'staff_id');

alter table invite_codes enable row level security;
grant select (id, school_id, role, student_id, staff_id, contact_id, email, created_at, expires_at, used_at),
    insert (id, role, student_id, staff_id, contact_id, email, code_hash), delete
    on invite_codes to public;
create policy manage_as_admin on invite_codes
    using (school_id = any((select get_admin_school_ids())::uuid[]));
call track_changes('invite_codes', 'invite-codes', 'staff');

-- An AFTER trigger, so that the policy refuses other callers first.
create function check_invite_target() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    if exists (
        select from staff where id = new.staff_id and profile_id is not null
        union all
        select from students where id = new.student_id and new.role = 'student' and profile_id is not null
    ) then
        perform raise_refusal('invitee_has_login');
    elsif exists (select from staff where id = new.staff_id and retired_at is not null) then
        perform raise_refusal('invitee_retired');
    elsif exists (select from staff where id = new.staff_id and role <> new.role) then
        perform raise_refusal('invalid_value', 'role');
    elsif exists (select from guardian_contacts where id = new.contact_id and is_unlinked) then
        perform raise_refusal('not_found');
    end if;
    return null;
end $$;
create trigger check_invite_target after insert on invite_codes
    for each row execute function check_invite_target();

-- Queues the mail of those invite_ids that the caller administers. The payload is InviteMailPayload.
create function mail_invites(invite_ids uuid[], mail_language text) returns void
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform enqueue_job('send_invite', json_build_object('inviteId', id, 'language', mail_language))
    from invite_codes
    where id = any(invite_ids) and school_id = any((select get_admin_school_ids())::uuid[]);
end $$;

create function revoke_staff_invite() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    delete from invite_codes where staff_id = old.id and used_at is null;
    return null;
end $$;
create trigger revoke_staff_invite after update of role, retired_at on staff
    for each row when (new.role <> old.role or new.retired_at is not null)
    execute function revoke_staff_invite();

-- A corrected address must not leave a valid code in the wrong mailbox.
create function revoke_contact_invite() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    if tg_table_name = 'staff_contacts' then
        delete from invite_codes
        where staff_id = new.staff_id and used_at is null and email <> coalesce(new.email, '');
    else
        delete from invite_codes
        where contact_id = new.id and used_at is null and email <> coalesce(lower(new.email), '');
    end if;
    return null;
end $$;
create trigger revoke_contact_invite after update of email on guardian_contacts
    for each row when (new.email is distinct from old.email)
    execute function revoke_contact_invite();
create trigger revoke_earlier_invite after insert on staff_contacts
    for each row execute function revoke_contact_invite();
create trigger revoke_contact_invite after update of email on staff_contacts
    for each row when (new.email is distinct from old.email)
    execute function revoke_contact_invite();
