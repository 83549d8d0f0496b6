-- Rules for editing years, staff, classes and subjects. Triggers with a WHEN clause on
-- get_profile_id() skip the database owner, who may load earlier years.

-- GiST cannot compare uuids without an extension, but it can compare ranges of them.
create type uuid_range as range (subtype = uuid);
alter table school_years add constraint school_years_overlap_excl exclude using gist (
    uuid_range(school_id, school_id, '[]') with &&, daterange(start_date, end_date, '[]') with &&
);

-- A year stays editable after its end date until it is closed or a later one begins, so that a
-- mistyped end date can be corrected.
create function check_year_is_editable() returns trigger language plpgsql as $$
begin
    if old.closed_at is not null or (not is_year_open(old) and exists (
        select from school_years
        where school_id = old.school_id
            and start_date > old.start_date and start_date <= get_school_today(school_id)
    )) then
        perform raise_refusal('year_closed');
    end if;
    return new;
end $$;
create trigger check_year_is_editable before update on school_years for each row
    when (get_profile_id() is not null and (
        (old.label, old.start_date, old.end_date, old.term_split)
            <> (new.label, new.start_date, new.end_date, new.term_split)
        or (old.closed_at is not null and new.closed_at is null)
    ))
    execute function check_year_is_editable();

-- Refuses dates that leave a record outside the year or change its term, and moves the enrolments
-- that start with the year.
create function apply_year_dates() returns trigger language plpgsql as $$
declare
    class_ids constant uuid[] := array(select id from classes where year_id = new.id);
    first_date date;
    last_date date;
    other_term_date date;
begin
    select min(date), max(date), min(date) filter (
        where has_term and get_term(date, old.term_split) <> get_term(date, new.term_split)
    ) into first_date, last_date, other_term_date
    from (
        select date, true as has_term from grades where class_id = any(class_ids)
        union all
        select date, true from conduct_entries where class_id = any(class_ids)
        union all
        select date, false from absences where class_id = any(class_ids)
        union all
        select date, false from roll_calls where class_id = any(class_ids)
        union all
        select date, false from test_announcements where class_id = any(class_ids)
        union all
        select date, false from lesson_changes where class_id = any(class_ids)
    ) records;

    if first_date < new.start_date then
        perform raise_refusal('year_excludes_records', 'startDate', jsonb_build_object('date', first_date));
    elsif last_date > new.end_date then
        perform raise_refusal('year_excludes_records', 'endDate', jsonb_build_object('date', last_date));
    elsif other_term_date is not null then
        perform raise_refusal('term_split_moves_records', '', jsonb_build_object('date', other_term_date));
    end if;

    update enrolments set start_date = new.start_date
    where class_id = any(class_ids) and end_date is null and start_date <> new.start_date
        and (start_date = old.start_date or start_date < new.start_date);
    return null;
end $$;
create trigger apply_year_dates after update on school_years for each row
    when (get_profile_id() is not null
        and (old.start_date, old.end_date, old.term_split) <> (new.start_date, new.end_date, new.term_split))
    execute function apply_year_dates();

-- The check runs after an insert so that the policy goes first.
create trigger check_year_on_insert after insert on classes
    for each row execute function check_class_year_is_open('id');
create trigger check_year_on_change before update or delete on classes
    for each row execute function check_class_year_is_open('id');
create trigger check_year_on_insert after insert on subjects
    for each row execute function check_class_year_is_open('class_id');
create trigger check_year_on_change before update or delete on subjects
    for each row execute function check_class_year_is_open('class_id');

-- Arguments: the column that holds the staff id, and its field name in the API.
create function check_teacher_is_active() returns trigger language plpgsql as $$
declare
    staff_id constant uuid := to_jsonb(new) ->> tg_argv[0];
    previous_staff_id constant uuid := to_jsonb(old) ->> tg_argv[0];
begin
    -- FOR SHARE waits for a concurrent retirement.
    if staff_id is distinct from previous_staff_id
        and (select retired_at is not null from staff where id = staff_id for share)
    then
        perform raise_refusal('teacher_retired', tg_argv[1]);
    end if;
    return null;
end $$;
create trigger check_teacher_is_active after insert or update of class_teacher_id on classes
    for each row when (get_profile_id() is not null)
    execute function check_teacher_is_active('class_teacher_id', 'classTeacherId');
create trigger check_teacher_is_active after insert or update of teacher_id on subjects
    for each row when (get_profile_id() is not null)
    execute function check_teacher_is_active('teacher_id', 'teacherId');
create trigger check_teacher_is_active after insert or update of leader_id on activities
    for each row when (get_profile_id() is not null)
    execute function check_teacher_is_active('leader_id', 'leaderId');

-- Finished years keep the teacher's name.
create function unassign_retired_teacher() returns trigger language plpgsql as $$
declare
    open_year_ids constant uuid[] := get_open_year_ids();
    upcoming_change_ids constant uuid[] := array(
        select x.id from lesson_changes x join classes c on c.id = x.class_id
        where x.substitute_id = new.id and x.date > get_school_today(new.school_id)
            and c.year_id = any(open_year_ids)
    );
begin
    update classes set class_teacher_id = null
    where class_teacher_id = new.id and year_id = any(open_year_ids);
    update subjects s set teacher_id = null from classes c
    where s.teacher_id = new.id and c.id = s.class_id and c.year_id = any(open_year_ids);
    update activities set leader_id = null where leader_id = new.id and not archived;
    delete from lesson_changes where id = any(upcoming_change_ids) and room = '';
    update lesson_changes set substitute_id = null where id = any(upcoming_change_ids);
    return null;
end $$;
create trigger unassign_retired_teacher after update of retired_at on staff for each row
    when (get_profile_id() is not null and old.retired_at is null and new.retired_at is not null)
    execute function unassign_retired_teacher();

-- An admin's membership has no class book and no messages, so the classes would lose their teacher.
create function require_no_assignments() returns trigger language plpgsql as $$
declare
    open_year_ids constant uuid[] := get_open_year_ids();
begin
    if exists (
        select from classes where class_teacher_id = new.id and year_id = any(open_year_ids)
        union all
        select from subjects s join classes c on c.id = s.class_id
        where s.teacher_id = new.id and c.year_id = any(open_year_ids)
        union all
        select from activities where leader_id = new.id and not archived
    ) then
        perform raise_refusal('teacher_has_assignments');
    end if;
    return null;
end $$;
create trigger require_no_assignments after update of role on staff for each row
    when (get_profile_id() is not null and old.role = 'teacher' and new.role = 'admin')
    execute function require_no_assignments();

create function check_birth_date() returns trigger language plpgsql as $$
begin
    if new.birth_date > get_school_today(new.school_id) then
        perform raise_refusal('birth_date_in_future');
    end if;
    return null;
end $$;
-- The WHEN clause keeps the trigger from firing for each row of an import.
create trigger check_birth_date after insert or update of birth_date on students
    for each row when (new.birth_date >= current_date) execute function check_birth_date();
