-- `grade` is a row of grades or final_grades.
create function build_grade_alert_params(grade jsonb, subject_name text) returns jsonb
language sql stable parallel safe
return jsonb_build_object(
    'subjectId', grade -> 'subject_id', 'subjectName', subject_name, 'yearId', grade -> 'year_id',
    'period', grade -> 'period', 'value', grade -> 'value'
);

-- The arguments of both trigger functions are the alert's kind and its target type.
create function alert_inserted_grades() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    -- Checked here too, so that a muted bulk load builds no array of alerts.
    if current_setting('zvono.alerts_muted', true) is distinct from 'on' then
        perform create_alerts(array(
            select (
                n.school_id, n.student_id, null, 'grades', tg_argv[0], tg_argv[1], n.id,
                build_grade_alert_params(grade, (select name from subjects where id = n.subject_id))
            )::alert
            from new_rows n, to_jsonb(n) grade
        ));
    end if;
    return null;
end $$;

create function alert_updated_grades() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform create_alerts(array(
        select (
            n.school_id, n.student_id, null, 'grades', tg_argv[0], tg_argv[1], n.id,
            build_grade_alert_params(to_jsonb(n), (select name from subjects where id = n.subject_id))
                || jsonb_build_object('previousValue', nullif(o.value, n.value))
        )::alert
        from new_rows n join old_rows o on o.id = n.id
        where to_jsonb(n) <> to_jsonb(o)
    ));
    return null;
end $$;

create trigger send_insert_alerts after insert on grades referencing new table as new_rows
    for each statement execute function alert_inserted_grades('grade_added', 'grade');
create trigger send_update_alerts after update on grades
    referencing old table as old_rows new table as new_rows
    for each statement execute function alert_updated_grades('grade_corrected', 'grade');
create trigger delete_alerts after delete on grades referencing old table as deleted_rows
    for each statement execute function delete_target_alerts();

create trigger send_insert_alerts after insert on final_grades referencing new table as new_rows
    for each statement execute function alert_inserted_grades('final_grade_added', 'final_grade');
create trigger send_update_alerts after update on final_grades
    referencing old table as old_rows new table as new_rows
    for each statement execute function alert_updated_grades('final_grade_corrected', 'final_grade');
create trigger delete_alerts after delete on final_grades referencing old table as deleted_rows
    for each statement execute function delete_target_alerts();
