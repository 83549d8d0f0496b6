-- The columns of a new grade or final grade that follow from its subject and the caller. Without a
-- caller the author is the subject's teacher. For security definer functions only.
create view grade_origins with (security_invoker) as
select s.id as subject_id, s.school_id, c.year_id, s.class_id,
    coalesce(get_caller_staff_id(s.school_id, array[s.teacher_id]), s.teacher_id) as created_by
from subjects s join classes c on c.id = s.class_id;

-- Gives student_ids[i] the grade grade_values[i] and returns the new ids. A function, so that a whole
-- class needs one permission check and one look-up of the subject.
create function add_grades(
    target_subject_id uuid, grade_kind text, grade_date date, grade_note text,
    student_ids uuid[], grade_values smallint[]
) returns setof uuid language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    origin grade_origins;
begin
    select * into origin from grade_origins where subject_id = target_subject_id;
    if not found then
        perform raise_refusal('not_found');
    elsif origin.subject_id <> all(get_taught_subject_ids()) and origin.school_id <> all(get_admin_school_ids()) then
        perform raise_refusal(case
            when origin.class_id = any(get_family_class_ids() || get_taught_class_ids()) then 'forbidden'
            else 'not_found'
        end);
    end if;

    return query
    insert into grades (subject_id, school_id, year_id, class_id, created_by, kind, date, note, student_id, value)
    select origin.*, grade_kind, grade_date, grade_note, entry.* from unnest(student_ids, grade_values) entry
    returning id;
end $$;

create function fill_grade_columns() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    select school_id, year_id, class_id, coalesce(new.created_by, created_by)
    into new.school_id, new.year_id, new.class_id, new.created_by
    from grade_origins where subject_id = new.subject_id;
    return new;
end $$;
create trigger fill_columns before insert on grades
    for each row when (new.year_id is null) execute function fill_grade_columns();
create trigger fill_columns before insert on final_grades
    for each row when (new.year_id is null) execute function fill_grade_columns();

create function check_grade_rosters() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    batch record;
begin
    for batch in
        select class_id, subject_id, array_agg(student_id) as student_ids from new_rows group by 1, 2
    loop
        perform require_open_year(batch.class_id);
        if not batch.student_ids <@ array(
            select student_id from subject_rosters where subject_id = batch.subject_id
        ) then
            perform raise_refusal('student_not_on_roster');
        end if;
    end loop;
    return null;
end $$;

create function check_grade_dates() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    batch record;
begin
    for batch in select distinct school_id, class_id, date from new_rows loop
        if batch.date > get_school_today(batch.school_id) then
            perform raise_refusal('date_in_future');
        end if;
        perform require_open_year(batch.class_id, batch.date);
    end loop;
    return null;
end $$;

-- These check requests only: the database owner may load the records of students who have since left.
create trigger check_rosters after insert on grades referencing new table as new_rows
    for each statement when (get_profile_id() is not null) execute function check_grade_rosters();
create trigger check_rosters after insert on final_grades referencing new table as new_rows
    for each statement when (get_profile_id() is not null) execute function check_grade_rosters();
create trigger check_inserted_dates after insert on grades referencing new table as new_rows
    for each statement when (get_profile_id() is not null) execute function check_grade_dates();
create trigger check_updated_dates after update on grades referencing new table as new_rows
    for each statement when (get_profile_id() is not null) execute function check_grade_dates();

-- A final grade replaces the one that the student got in an earlier subject with the same key.
create function delete_replaced_final_grades() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    delete from final_grades f
    using new_rows n, subjects new_subject, subjects old_subject
    where f.student_id = n.student_id and f.year_id = n.year_id and f.period = n.period
        and f.subject_id <> n.subject_id
        and new_subject.id = n.subject_id and old_subject.id = f.subject_id
        and old_subject.key = new_subject.key;
    return null;
end $$;
create trigger delete_replaced after insert on final_grades referencing new table as new_rows
    for each statement when (get_profile_id() is not null)
    execute function delete_replaced_final_grades();
