-- Sends an event to every open socket of profile_ids, on any server, when the transaction commits.
-- A NOTIFY payload is limited to 8000 bytes, so recipients go in batches and events carry only ids.
create function publish_event(profile_ids uuid[], event jsonb) returns void
language plpgsql as $$
declare
    batch_size constant integer := 150;
begin
    for first_index in 1..cardinality(profile_ids) by batch_size loop
        perform pg_notify('zvono_events', json_build_object(
            'profileIds', profile_ids[first_index:first_index + batch_size - 1],
            'event', event
        )::text);
    end loop;
end $$;

-- Tells clients to refetch the queries that depend on resource.
create function publish_change(profile_ids uuid[], resource text) returns void
language plpgsql as $$
begin
    perform zvono.publish_event(
        array(select distinct id from unnest(profile_ids) id where id is not null),
        jsonb_build_object('type', 'changed', 'resource', resource)
    );
end $$;

-- The logins of each student's family. For security definer functions only.
create view family_profiles with (security_invoker) as
select school_id, student_id, parent_profile_id as profile_id from guardianships
union all
select school_id, id, profile_id from students where profile_id is not null;

create function list_family_profile_ids(student_ids uuid[]) returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(select profile_id from family_profiles where student_id = any(student_ids));
end $$;

-- The teachers of class_ids and the admins of their schools.
create function list_class_staff_profile_ids(class_ids uuid[]) returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        select profile_id from staff
        where retired_at is null and id = any(array(
            select teacher_id from subjects where class_id = any(class_ids)
            union all
            select class_teacher_id from classes where id = any(class_ids)
        ))
        union all
        select profile_id from staff
        where retired_at is null and role = 'admin'
            and school_id = any(array(select school_id from classes where id = any(class_ids)))
    );
end $$;
create index on staff (school_id) where role = 'admin';

revoke execute on function list_family_profile_ids, list_class_staff_profile_ids from public;

create function publish_table_change() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    resource constant text := tg_argv[0];
    audience constant text := tg_argv[1];
    ids uuid[];
    profile_ids uuid[];
begin
    if not exists (select from changed_rows) then
        return null;
    end if;
    case audience
    when 'profile' then
        profile_ids := array(select profile_id from changed_rows);
    when 'student' then
        ids := array(select distinct student_id from changed_rows);
        profile_ids := list_family_profile_ids(ids) || list_class_staff_profile_ids(
            array(select distinct class_id from enrolments where student_id = any(ids) and end_date is null)
        );
    when 'class' then
        ids := array(select distinct class_id from changed_rows);
        profile_ids := list_class_staff_profile_ids(ids) || list_family_profile_ids(
            array(select student_id from class_members where class_id = any(ids))
        );
    when 'class_staff' then
        profile_ids := list_class_staff_profile_ids(array(select distinct class_id from changed_rows));
    when 'staff', 'school' then
        ids := array(select distinct school_id from changed_rows);
        profile_ids := array(
            select profile_id from staff where school_id = any(ids) and retired_at is null
            union all
            select profile_id from family_profiles where audience = 'school' and school_id = any(ids)
        );
    end case;
    perform publish_change(profile_ids, resource);
    return null;
end $$;

-- Publishes every write to table_name as a change of resource. The audience is one of:
--   profile      the row's profile_id
--   student      the family of the row's student_id, that student's teachers and the admins
--   class        the families and teachers of the row's class_id, and the admins
--   class_staff  the same without the families
--   staff        the staff of the row's school_id
--   school       everyone at the row's school_id
create procedure track_changes(table_name regclass, resource text, audience text)
language plpgsql as $$
declare
    operation text;
begin
    foreach operation in array array['insert', 'update', 'delete'] loop
        execute format(
            'create trigger %I after %s on %s referencing %s table as changed_rows
             for each statement execute function publish_table_change(%L, %L)',
            concat_ws('_', 'publish', operation, resource, audience), operation, table_name,
            case operation when 'delete' then 'old' else 'new' end, resource, audience
        );
    end loop;
end $$;

call track_changes('school_years', 'school-years', 'school');
call track_changes('staff', 'staff', 'staff');
call track_changes('classes', 'classes', 'staff');
call track_changes('subjects', 'subjects', 'class');
call track_changes('subject_students', 'subjects', 'student');
call track_changes('students', 'students', 'staff');
call track_changes('enrolments', 'students', 'staff');
call track_changes('enrolments', 'students', 'student');
call track_changes('guardianships', 'guardianships', 'student');

-- A change of the "access" resource makes a client refetch everything, its account included.
create function publish_access_change() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    profile_ids uuid[];
begin
    case tg_table_name
    when 'guardianships' then
        profile_ids := array[old.parent_profile_id, new.parent_profile_id];
    when 'staff' then
        profile_ids := array[old.profile_id, new.profile_id];
    when 'students' then
        profile_ids := old.profile_id || list_family_profile_ids(array[old.id]);
    when 'subjects' then
        profile_ids := array(select profile_id from staff where id in (old.teacher_id, new.teacher_id));
    when 'classes' then
        profile_ids := array(
            select profile_id from staff where id in (old.class_teacher_id, new.class_teacher_id)
        ) || list_family_profile_ids(array(select student_id from class_members where class_id = old.id));
    end case;
    perform publish_change(profile_ids, 'access');
    return null;
end $$;

create trigger publish_access_change after insert or delete on guardianships
    for each row execute function publish_access_change();
create trigger publish_access_change after update or delete on staff
    for each row execute function publish_access_change();
create trigger publish_access_change after update or delete on students
    for each row execute function publish_access_change();
create trigger publish_access_change after update of teacher_id or delete on subjects
    for each row execute function publish_access_change();
create trigger publish_access_change after update on classes
    for each row execute function publish_access_change();

create function publish_session_end() returns trigger language plpgsql as $$
begin
    perform zvono.publish_event(
        array[old.profile_id], jsonb_build_object('type', 'session.ended', 'sessionId', old.id)
    );
    return null;
end $$;
create trigger publish_session_end after delete on sessions
    for each row execute function publish_session_end();
