create table news (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null references schools,
    -- Null for the whole school.
    class_id uuid,
    title text not null,
    body text not null,
    created_by uuid not null,
    created_at timestamptz not null default now(),
    edited_at timestamptz,
    unique (school_id, id),
    foreign key (school_id, class_id) references classes (school_id, id),
    foreign key (school_id, created_by) references staff (school_id, id)
);
create index on news (school_id, created_at desc, id desc);
-- Partial, so that no plan looks for a school's news among the null entries of every school.
create index on news (class_id) where class_id is not null;
create index on news (created_by);

alter table news enable row level security;
grant select, delete, insert (school_id, class_id, title, body), update (title, body) on news to public;
create policy select_as_member on news for select using (
    (class_id is null and school_id = any((select get_member_school_ids())::uuid[]))
    or class_id = any((select get_rostered_class_ids())::uuid[])
    or class_id = any((select get_taught_class_ids())::uuid[])
);
create policy manage_as_staff on news using (
    school_id = any((select get_admin_school_ids())::uuid[])
    or (class_id = any((select get_homeroom_class_ids())::uuid[])
        and created_by = any((select get_staff_ids())::uuid[]))
);
call track_changes('news', 'news', 'school');

create function prepare_news() returns trigger
language plpgsql set search_path = zvono, pg_temp as $$
begin
    if new.class_id is not null then
        perform require_open_year(new.class_id);
    end if;
    if tg_op = 'UPDATE' then
        if (new.title, new.body) <> (old.title, old.body) then
            new.edited_at := now();
        end if;
        return new;
    end if;

    new.school_id := coalesce(new.school_id, get_default_school_id());
    new.created_by := coalesce(new.created_by, get_caller_staff_id(
        new.school_id, array(select class_teacher_id from classes where id = new.class_id)
    ));
    return new;
end $$;
create trigger copy_school_id before insert on news
    for each row when (new.class_id is not null) execute function copy_school_id('classes', 'class_id');
create trigger prepare_news before insert or update on news
    for each row execute function prepare_news();

-- School news goes to every family and all staff; class news to its families and its class teacher.
create function create_news_alerts() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform create_alerts(array(
        select (
            n.school_id, recipient.student_id, recipient.profile_id, 'news', 'news_published', 'news', n.id,
            jsonb_build_object('title', n.title, 'className', c.name)
        )::alert
        from new_rows n
        left join classes c on c.id = n.class_id
        cross join lateral (
            select e.student_id, null::uuid as profile_id from enrolments e
            where e.school_id = n.school_id and e.end_date is null
                and (n.class_id is null or e.class_id = n.class_id)
            union all
            select null, t.profile_id from staff t
            where t.school_id = n.school_id and t.retired_at is null and t.profile_id is not null
                and (n.class_id is null or t.id = c.class_teacher_id)
        ) recipient
    ));
    return null;
end $$;
create trigger alert_insert after insert on news referencing new table as new_rows
    for each statement execute function create_news_alerts();
create trigger delete_target_alerts after delete on news referencing old table as deleted_rows
    for each statement execute function delete_target_alerts();
create trigger update_alert_titles after update on news
    for each row when (new.title <> old.title) execute function update_alert_titles('title');

-- Separate from notifications, so that the "new" count also works with the news toggle off.
create table news_reads (
    profile_id uuid not null default get_profile_id() references profiles on delete cascade,
    school_id uuid not null,
    news_id uuid not null,
    primary key (profile_id, news_id),
    foreign key (school_id, news_id) references news (school_id, id) on delete cascade
);
create index on news_reads (news_id);

alter table news_reads enable row level security;
grant select, insert (news_id) on news_reads to public;
create policy manage_own on news_reads using (profile_id = (select get_profile_id()));
call track_changes('news_reads', 'news', 'profile');
create trigger copy_school_id before insert on news_reads
    for each row execute function copy_school_id('news', 'news_id');
