-- Links a login to the target of a consumed invite and returns the id of the new membership.
create function link_login(invite_id uuid, login_id uuid) returns uuid language plpgsql as $$
declare
    invite constant invite_codes := (select i from invite_codes i where id = invite_id);
    membership_id uuid;
begin
    -- This also keeps a student from becoming their own guardian.
    if exists (
        select from family_profiles where student_id = invite.student_id and profile_id = login_id
        union all
        select from staff where profile_id = login_id and school_id = invite.school_id and role = invite.role
    ) then
        perform raise_refusal('already_linked');
    end if;

    case invite.role
    when 'parent' then
        insert into guardianships (school_id, student_id, parent_profile_id)
        values (invite.school_id, invite.student_id, login_id) returning id into membership_id;
        update guardian_contacts set guardianship_id = membership_id where id = invite.contact_id;
    when 'student' then
        update students set profile_id = login_id
        where id = invite.student_id and profile_id is null returning id into membership_id;
    else
        update staff set profile_id = login_id
        where id = invite.staff_id and profile_id is null returning id into membership_id;
    end case;
    if membership_id is null then
        perform raise_refusal('invalid_code');
    end if;

    update profiles set email_confirmed_at = now()
    where id = login_id and email = invite.email and email_confirmed_at is null;
    return membership_id;
end $$;
revoke execute on function link_login from public;

-- Gives another child to a login that is already a guardian at the school. Returns the guardianship's id.
create function link_guardian(target_student_id uuid, login_id uuid) returns uuid
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    student_school_id constant uuid := (
        select school_id from students where id = target_student_id and school_id = any(get_admin_school_ids())
    );
    guardianship_id uuid;
begin
    if student_school_id is null then
        perform raise_refusal('forbidden');
    elsif not exists (
        select from guardianships where parent_profile_id = login_id and school_id = student_school_id
    ) then
        perform raise_refusal('not_found', 'parentProfileId');
    elsif login_id = any(list_family_profile_ids(array[target_student_id])) then
        perform raise_refusal('already_linked', 'parentProfileId');
    end if;
    insert into guardianships (school_id, student_id, parent_profile_id)
    values (student_school_id, target_student_id, login_id) returning id into guardianship_id;
    return guardianship_id;
end $$;

-- person_id is the id of a Student or a Staff row.
create function unlink_login(person_id uuid) returns void
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    school_ids constant uuid[] := get_admin_school_ids();
begin
    update students set profile_id = null where id = person_id and school_id = any(school_ids);
    if not found then
        update staff set profile_id = null where id = person_id and school_id = any(school_ids);
    end if;
    if not found then
        perform raise_refusal('forbidden');
    end if;
end $$;

-- Without this, the next bulk invite would mail a new code to a guardian whom an admin unlinked.
create function mark_unlinked_contacts() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    login constant profiles := (select p from profiles p where id = old.parent_profile_id);
begin
    update guardian_contacts set is_unlinked = true
    where student_id = old.student_id and coalesce(guardianship_id = old.id, lower(email) = login.email);
    if not found then
        insert into guardian_contacts (school_id, student_id, full_name, email, is_unlinked)
        values (old.school_id, old.student_id, login.full_name, login.email, true);
    end if;

    delete from invite_codes
    where student_id = old.student_id and role = 'parent' and used_at is null and (
        email = login.email
        or contact_id in (select id from guardian_contacts where student_id = old.student_id and is_unlinked)
    );
    return old;
end $$;
create trigger mark_unlinked_contacts before delete on guardianships
    for each row when (get_profile_id() is not null) execute function mark_unlinked_contacts();

-- The same for a staff member.
create function clear_unlinked_staff_email() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    update staff_contacts set unlinked_email = email, email = null where staff_id = old.id and email is not null;
    return null;
end $$;
create trigger clear_unlinked_staff_email after update of profile_id on staff
    for each row when (get_profile_id() is not null and old.profile_id is not null and new.profile_id is null)
    execute function clear_unlinked_staff_email();

-- Everyone who has or could have a login for a Student or a Staff row (person_id).
-- For security definer functions only.
create view invitees with (security_invoker) as
select t.id as person_id, t.id, t.role, t.profile_id, t.full_name, c.email,
    null::uuid as contact_id, i.id as invite_id
from staff t
left join staff_contacts c on c.staff_id = t.id
left join invite_codes i on i.staff_id = t.id and i.used_at is null
union all
select s.id, s.id, 'student', s.profile_id, s.full_name, null, null, i.id
from students s
left join invite_codes i on i.student_id = s.id and i.role = 'student' and i.used_at is null
union all
select student_id, id, 'parent', parent_profile_id, null, null, null, null from guardianships
union all
select c.student_id, c.id, 'parent', null, c.full_name, c.email, c.id, i.id
from guardian_contacts c left join invite_codes i on i.contact_id = c.id and i.used_at is null
where not c.is_unlinked and (i.id is not null or not exists (
    select from guardianships g join profiles p on p.id = g.parent_profile_id
    where g.student_id = c.student_id and (g.id = c.guardianship_id or p.email = lower(c.email))
))
union all
select student_id, id, 'parent', null, null, null, null, id from invite_codes
where role = 'parent' and contact_id is null and used_at is null;

-- The invitees of one person as JSON: with addresses for an admin, without them for the
-- student's class teacher.
create function list_invitees(target_person_id uuid) returns json
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
declare
    is_admin constant boolean := get_admin_school_ids() && array(
        select school_id from students where id = target_person_id
        union all
        select school_id from staff where id = target_person_id
    );
begin
    if not is_admin and target_person_id <> all(get_homeroom_student_ids()) then
        perform raise_refusal('forbidden');
    end if;

    return (
        select coalesce(json_agg(json_build_object(
            'id', v.id, 'role', v.role, 'contactId', v.contact_id,
            'inviteId', i.id, 'expiresAt', i.expires_at,
            'fullName', coalesce(p.full_name, nullif(v.full_name, '')),
            'email', case when is_admin then coalesce(p.email, i.email, v.email) end,
            'status', case
                when p.id is not null then 'joined'
                when i.has_mail_failed then 'undelivered'
                when i.expires_at > now() then 'pending'
                when i.id is not null then 'expired'
                else 'uninvited'
            end
        ) order by v.role, p.id is null, coalesce(p.full_name, v.full_name) collate serbian, v.id), '[]')
        from invitees v
        left join profiles p on p.id = v.profile_id
        left join invite_codes i on i.id = v.invite_id
        where v.person_id = target_person_id
    );
end $$;
