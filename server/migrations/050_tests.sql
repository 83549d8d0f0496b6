-- BEFORE trigger for rows that belong to a subject: fills class_id and requires an open year.
create function prepare_subject_row() returns trigger language plpgsql as $$
begin
    if tg_op = 'INSERT' and new.class_id is null then
        select class_id into new.class_id from zvono.subjects where id = new.subject_id;
    end if;
    perform zvono.require_open_year(coalesce(new.class_id, old.class_id));
    return coalesce(new, old);
end $$;

create table test_announcements (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    class_id uuid not null,
    subject_id uuid not null,
    date date not null,
    kind text not null check (kind in ('test', 'written', 'exam')),
    topic text not null,
    foreign key (school_id, class_id) references classes (school_id, id),
    foreign key (class_id, subject_id) references subjects (class_id, id)
);
create index on test_announcements (class_id, subject_id) include (id, school_id, date, kind, topic);
create index on test_announcements (subject_id);
create index on test_announcements (school_id);

alter table test_announcements enable row level security;
grant select, delete, insert (class_id, subject_id, date, kind, topic), update (date, kind, topic)
    on test_announcements to public;
create policy select_as_member on test_announcements for select using (
    subject_id = any((select get_rostered_subject_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
);
create policy manage_as_staff on test_announcements using (
    subject_id = any((select get_taught_subject_ids())::uuid[])
    or school_id = any((select get_admin_school_ids())::uuid[])
);
call track_changes('test_announcements', 'test-announcements', 'class');

create trigger copy_school_id before insert on test_announcements
    for each row execute function copy_school_id('subjects', 'subject_id');
create trigger prepare_subject_row before insert or update or delete on test_announcements
    for each row execute function prepare_subject_row();

-- An AFTER trigger, so that the policy refuses first. The counts include the new row.
-- The limits equal MAX_TESTS_PER_DAY and MAX_TESTS_PER_WEEK in the contract.
create function check_test_limits() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    max_per_day constant integer := 2;
    max_per_week constant integer := 5;
    week_start constant date := date_trunc('week', new.date::timestamp);
    day_count integer;
    week_count integer;
begin
    perform require_open_year(new.class_id, new.date);
    -- Held until commit; under READ COMMITTED the count below then sees every earlier writer's row.
    perform pg_advisory_xact_lock(hashtext('test_announcements'), uuid_hash(new.class_id));
    select count(*) filter (where date = new.date), count(*) into day_count, week_count
    from test_announcements
    where class_id = new.class_id and date between week_start and week_start + 6;

    if day_count > max_per_day then
        perform raise_refusal('test_day_limit');
    elsif week_count > max_per_week then
        perform raise_refusal('test_week_limit');
    end if;
    return null;
end $$;
create trigger check_test_limits after insert or update of date on test_announcements
    for each row execute function check_test_limits();

-- One alert for each student on the roster of the test's subject.
create function build_test_alerts(test test_announcements, alert_kind text) returns setof alert
language sql stable
begin atomic
    select test.school_id, r.student_id, null::uuid, 'tests', alert_kind, 'test', test.id,
        jsonb_build_object('subjectName', s.name, 'testKind', test.kind, 'date', test.date)
    from subjects s join subject_rosters r on r.subject_id = s.id
    where s.id = test.subject_id;
end;

create function create_test_alerts() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    case tg_op
    when 'INSERT' then
        perform create_alerts(array(select build_test_alerts(t, 'test_announced') from new_rows t));
    when 'UPDATE' then
        perform create_alerts(array(
            select build_test_alerts(t, 'test_moved')
            from new_rows t join old_rows previous on previous.id = t.id
            where t.date <> previous.date
        ));
    when 'DELETE' then
        -- Deleting an upcoming test cancels it, and that alert replaces the test's earlier ones.
        perform create_alerts(array(
            select build_test_alerts(t, 'test_cancelled') from old_rows t
            where t.date >= get_school_today(t.school_id)
        ));
        delete from notifications
        where target_id = any(array(select id from old_rows)) and kind <> 'test_cancelled';
    end case;
    return null;
end $$;
create trigger alert_insert after insert on test_announcements referencing new table as new_rows
    for each statement execute function create_test_alerts();
create trigger alert_update after update on test_announcements
    referencing old table as old_rows new table as new_rows
    for each statement execute function create_test_alerts();
create trigger alert_delete after delete on test_announcements referencing old table as old_rows
    for each statement execute function create_test_alerts();
