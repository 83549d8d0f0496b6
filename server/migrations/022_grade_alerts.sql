-- `grade` is a row of grades or final_grades. previous_value is null unless the value was corrected.
create function build_grade_alert(kind text, target_type text, grade jsonb, previous_value integer)
returns alert language sql stable
return row(
    (grade ->> 'school_id')::uuid, (grade ->> 'student_id')::uuid, null, 'grades', kind, target_type,
    (grade ->> 'id')::uuid,
    jsonb_strip_nulls(jsonb_build_object(
        'subjectId', grade -> 'subject_id',
        'yearId', grade -> 'year_id',
        'subjectName', (select name from subjects where id = (grade ->> 'subject_id')::uuid),
        'period', grade -> 'period',
        'value', grade -> 'value',
        'previousValue', previous_value
    ))
)::alert;

-- The arguments of both trigger functions are the alert's kind and its target type.
create function alert_inserted_grades() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    -- Checked here too, so that a muted bulk load builds no array of alerts.
    if current_setting('zvono.alerts_muted', true) is distinct from 'on' then
        perform create_alerts(array(
            select build_grade_alert(tg_argv[0], tg_argv[1], to_jsonb(n), null) from new_rows n
        ));
    end if;
    return null;
end $$;

create function alert_updated_grades() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform create_alerts(array(
        select build_grade_alert(tg_argv[0], tg_argv[1], to_jsonb(n), nullif(o.value, n.value))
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
