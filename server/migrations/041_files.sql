-- The content of a file is in the FileStore, under the same id.
create table files (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid default get_profile_id() references profiles on delete set null,
    status text not null default 'uploading'
        check (status in ('uploading', 'uploaded', 'attached', 'expired')),
    name text,
    mime text,
    size integer,
    created_at timestamptz not null default now()
);
create index on files (owner_id, created_at);
create index on files (created_at) where status <> 'attached';

create table conversation_files (
    file_id uuid not null references files,
    conversation_id uuid not null references conversations,
    primary key (file_id, conversation_id)
);
alter table conversation_files enable row level security;
grant select on conversation_files to public;
create policy select_as_participant on conversation_files for select using (
    conversation_id = any((select get_conversation_ids())::uuid[])
);

alter table files enable row level security;
grant select, insert (id, owner_id), update (status, name, mime, size) on files to public;
create policy manage_own_upload on files
    using (owner_id = (select get_profile_id()) and status in ('uploading', 'uploaded'));
create policy select_as_participant on files for select using (
    (select true from conversation_files where file_id = files.id limit 1)
);

create function check_upload_quota() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    max_daily_uploads constant integer := 200;
    max_yearly_bytes constant bigint := pg_size_bytes('5 GB');
begin
    perform pg_advisory_xact_lock(hashtextextended('uploads ' || new.owner_id, 0));
    if cardinality(get_member_school_ids()) = 0 then
        perform raise_refusal('forbidden');
    elsif max_daily_uploads <= (
        select count(*) from files where owner_id = new.owner_id and created_at > now() - interval '1 day'
    ) then
        perform raise_refusal('too_many_uploads');
    elsif max_yearly_bytes <= (
        select sum(size) from files where owner_id = new.owner_id and created_at > now() - interval '1 year'
    ) then
        perform raise_refusal('upload_quota_exceeded');
    end if;
    return new;
end $$;
create trigger check_upload_quota before insert on files
    for each row when (get_profile_id() is not null) execute function check_upload_quota();

-- Used only by the PostgreSQL FileStore, which connects as the owner.
create table file_chunks (
    file_id uuid not null references files,
    chunk_index integer not null,
    content bytea not null,
    primary key (file_id, chunk_index)
);
-- Every accepted format is already compressed.
alter table file_chunks alter content set storage external;
alter table file_chunks enable row level security;
