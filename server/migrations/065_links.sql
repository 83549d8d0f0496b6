create table links (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null default get_default_school_id() references schools,
    title text not null,
    url text not null check (url ~ '^https?://'),
    description text not null default '',
    category text not null default 'school'
        check (category in ('school', 'learning', 'library', 'enrolment', 'support', 'other')),
    audience text not null default 'everyone'
        check (audience in ('everyone', 'parents', 'students', 'staff')),
    pinned boolean not null default false,
    -- Null until the admin orders the links; such a link sorts last.
    sort_index integer,
    created_at timestamptz not null default now(),
    unique (school_id, id)
);
create trigger enforce_row_limit after insert on links
    for each row execute function enforce_row_limit('school_id', 200);

-- Schools where the caller belongs to the link audience.
create function get_audience_school_ids(audience text) returns uuid[]
language plpgsql stable security definer set search_path = zvono, pg_temp as $$
begin
    return array(
        select school_id from guardianships
        where audience = 'parents' and parent_profile_id = get_profile_id()
        union all
        select school_id from students where audience = 'students' and profile_id = get_profile_id()
    );
end $$;

alter table links enable row level security;
grant select, delete, insert (school_id, title, url, description, category, audience, pinned),
    update (title, url, description, category, audience, pinned, sort_index) on links to public;
create policy select_as_audience on links for select using (
    school_id = any((select get_member_school_ids())::uuid[]) and case audience
        when 'everyone' then true
        when 'parents' then school_id = any((select get_audience_school_ids('parents'))::uuid[])
        when 'students' then school_id = any((select get_audience_school_ids('students'))::uuid[])
        when 'staff' then school_id = any((select get_staff_school_ids())::uuid[])
    end
);
create policy manage_as_admin on links
    using (school_id = any((select get_admin_school_ids())::uuid[]));
call track_changes('links', 'links', 'school');

create table link_favourites (
    profile_id uuid not null default get_profile_id() references profiles on delete cascade,
    school_id uuid not null,
    link_id uuid not null,
    primary key (profile_id, link_id),
    foreign key (school_id, link_id) references links (school_id, id) on delete cascade
);
create index on link_favourites (link_id);
create trigger copy_school_id before insert on link_favourites
    for each row execute function copy_school_id('links', 'link_id');

alter table link_favourites enable row level security;
grant select, delete, insert (link_id) on link_favourites to public;
create policy manage_own on link_favourites using (profile_id = (select get_profile_id()));
call track_changes('link_favourites', 'links', 'profile');
