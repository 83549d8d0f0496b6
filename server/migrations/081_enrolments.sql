-- Rules for enrolments and subject rosters.

create trigger check_inserted_enrolments after insert on enrolments
    referencing new table as changed_rows
    for each statement execute function check_class_years_are_open();

-- A current enrolment can still be ended after its year is over, as a promotion does.
-- It runs after the change so that deleting a student reports blocking records first.
create trigger check_year_on_change after update or delete on enrolments
    for each row when (old.end_date is not null)
    execute function check_class_year_is_open('class_id');

-- A class that every student has moved out of can be deleted. Its records still block that.
create function delete_moved_enrolments() returns trigger language plpgsql as $$
begin
    delete from enrolments where class_id = old.id and end_reason = 'moved';
    return old;
end $$;
create trigger delete_moved_enrolments before delete on classes
    for each row execute function delete_moved_enrolments();

-- Makes class_ids[i] the current class of student_ids[i]. All classes belong to one year. A first
-- enrolment in the year starts with the year, so that earlier grades can be entered.
create function enrol_students(student_ids uuid[], class_ids uuid[]) returns void
language plpgsql as $$
declare
    year school_years;
    today date;
    previously_enrolled_ids uuid[];
    currently_enrolled_ids uuid[];
begin
    if cardinality(student_ids) = 0 then
        return;
    end if;
    select y.* into year from classes c join school_years y on y.id = c.year_id where c.id = class_ids[1];
    if not found then
        perform raise_refusal('not_found');
    elsif year.school_id <> all(get_admin_school_ids()) then
        perform raise_refusal('forbidden');
    elsif not is_year_open(year) then
        perform raise_refusal('year_closed');
    elsif exists (
        select from enrolments where student_id = any(student_ids) and end_date is null and year_id <> year.id
    ) then
        perform raise_refusal('student_in_other_year', 'classId');
    end if;
    today := get_school_today(year.school_id);

    update enrolments set end_date = greatest(start_date, today - 1), end_reason = 'moved'
    where student_id = any(student_ids) and end_date is null
        and (student_id, class_id) not in (select * from unnest(student_ids, class_ids));

    -- A move before the year begins is a correction and leaves no history.
    delete from enrolments
    where student_id = any(student_ids) and year_id = year.id and end_date is not null and start_date > today;

    select array_agg(student_id), array_agg(student_id) filter (where end_date is null)
    into previously_enrolled_ids, currently_enrolled_ids
    from enrolments where student_id = any(student_ids) and year_id = year.id;

    insert into enrolments (school_id, year_id, student_id, class_id, start_date)
    select year.school_id, year.id, student_id, class_id, case
        when student_id in (select unnest(previously_enrolled_ids)) then greatest(today, year.start_date)
        else year.start_date
    end
    from unnest(student_ids, class_ids) target (student_id, class_id)
    where student_id not in (select unnest(currently_enrolled_ids));
end $$;

create function record_student_leaving(target_student_id uuid, last_day date) returns void
language plpgsql as $$
declare
    student_school_id constant uuid := (select school_id from students where id = target_student_id);
    today constant date := get_school_today(student_school_id);
begin
    if student_school_id is null then
        perform raise_refusal('not_found');
    elsif student_school_id <> all(get_admin_school_ids()) then
        perform raise_refusal('forbidden');
    elsif last_day > today then
        perform raise_refusal('date_in_future');
    end if;

    -- Leaving after the year is over does not change that year's class list.
    update enrolments e set
        end_reason = case when is_year_open(y) then 'left' else 'left_after_year' end,
        end_date = case
            when not is_year_open(y) then greatest(e.start_date, y.end_date)
            when e.start_date > today then e.start_date
            else coalesce(last_day, today)
        end
    from school_years y
    where y.id = e.year_id and e.student_id = target_student_id and e.end_date is null;
    if not found then
        perform raise_refusal('student_already_left');
    end if;
end $$;

create function check_inserted_roster_rows() returns trigger language plpgsql as $$
begin
    perform require_open_year(class_id) from subjects where id in (select subject_id from inserted_rows);
    if exists (
        select from inserted_rows r join subjects s on s.id = r.subject_id
        where not exists (
            select from class_members m where m.class_id = s.class_id and m.student_id = r.student_id
        )
    ) then
        perform raise_refusal('roster_outside_class');
    end if;
    return null;
end $$;
create trigger check_inserted_roster_rows after insert on subject_students
    referencing new table as inserted_rows for each statement
    when (get_profile_id() is not null) execute function check_inserted_roster_rows();

create function check_deleted_roster_rows() returns trigger language plpgsql as $$
begin
    perform require_open_year(class_id) from subjects where id in (select subject_id from deleted_rows);
    return null;
end $$;
create trigger check_deleted_roster_rows after delete on subject_students
    referencing old table as deleted_rows
    for each statement execute function check_deleted_roster_rows();
