-- Requests run as a role whose name depends on the database, so migrations cannot name it.
-- That role alone has USAGE on this schema (see db/migrate.ts), so a grant "to public" below
-- reaches no other role.

create collation serbian (provider = icu, locale = 'sr-Latn-u-kn');

-- Maps both Serbian scripts to one alphabet so that mixed lists sort together.
create function build_sort_key(name text) returns text
language sql immutable parallel safe
return translate(
    replace(replace(replace(lower(name collate serbian), 'љ', 'lj'), 'њ', 'nj'), 'џ', 'dž'),
    'абвгдђежзијклмнопрстћуфхцчш',
    'abvgdđežzijklmnoprstćufhcčš'
);

-- A version 7 UUID. It starts with the time, so new rows share the last pages of an index on it.
create function generate_ordered_id() returns uuid
language sql parallel safe
return encode(set_bit(set_bit(overlay(
    uuid_send(gen_random_uuid())
    placing substring(int8send((date_part('epoch', clock_timestamp()) * 1000)::bigint) from 3) from 1
), 52, 1), 53, 1), 'hex')::uuid;

create aggregate concat_arrays(anycompatiblearray) (
    sfunc = array_cat, stype = anycompatiblearray, initcond = '{}'
);

-- Aborts the request with a refusal code from the contract; see http/errorMapping.ts.
create function raise_refusal(code text, field text default '', params jsonb default 'null')
returns void language plpgsql as $$
begin
    raise exception using errcode = 'ZV001', message = code, column = field, detail = params::text;
end $$;

create function get_profile_id() returns uuid
language sql stable parallel safe
return nullif(current_setting('zvono.profile_id', true), '')::uuid;

create table profiles (
    id uuid not null default gen_random_uuid(),
    full_name text not null,
    email text not null unique check (email = lower(email)),
    email_confirmed_at timestamptz,
    password_hash text not null,
    language text not null default 'en' check (language in ('en', 'sr-Cyrl', 'sr-Latn')),
    push_enabled jsonb not null default
        '{"grades": true, "absences": true, "messages": true, "tests": true, "news": true}',
    created_at timestamptz not null default now(),
    primary key (id) include (full_name)
);
alter table profiles enable row level security;
grant select (id, full_name, language, push_enabled), update (full_name, language, push_enabled)
    on profiles to public;
create policy select_own on profiles for select using (id = (select get_profile_id()));
create policy update_own on profiles for update using (id = (select get_profile_id()));

create table sessions (
    id uuid primary key default gen_random_uuid(),
    profile_id uuid not null references profiles on delete cascade,
    token_hash bytea not null unique,
    created_at timestamptz not null default now(),
    expires_at timestamptz not null
);
create index on sessions (profile_id) include (id);
alter table sessions enable row level security;

-- Sets the caller's identity for the current transaction.
create function authenticate_session(session_token_hash bytea, out profile_id uuid, out session_id uuid)
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    select s.profile_id, s.id into profile_id, session_id
    from sessions s where s.token_hash = session_token_hash and s.expires_at > now();
    if not found then
        perform raise_refusal('not_signed_in');
    end if;
    perform set_config('zvono.profile_id', profile_id::text, true);
end $$;

-- The result of each create request, so that a retry after a lost response inserts nothing.
create table idempotency_keys (
    profile_id uuid not null default get_profile_id() references profiles on delete cascade,
    key uuid not null,
    request_hash bytea not null,
    result json,
    created_at timestamptz not null default now(),
    primary key (profile_id, key)
);
alter table idempotency_keys enable row level security;
grant select, insert (key, request_hash), update (result) on idempotency_keys to public;
create policy manage_own on idempotency_keys using (profile_id = (select get_profile_id()));

-- Queues a background job that runs only if the current transaction commits.
create function enqueue_job(task_name text, payload json) returns void
language plpgsql security definer set search_path = zvono, pg_temp as $$
begin
    perform graphile_worker.add_job(task_name, payload, max_attempts => 12);
end $$;
revoke execute on function enqueue_job from public;

-- AFTER INSERT trigger that limits the rows sharing one value. Arguments: the column, the limit
-- and, optionally, the refusal code.
create function enforce_row_limit() returns trigger
language plpgsql security definer set search_path = zvono, pg_temp as $$
declare
    shared_id constant uuid := to_jsonb(new) ->> tg_argv[0];
    max_row_count constant integer := tg_argv[1];
    row_count integer;
begin
    -- Held until commit, so that the count includes every earlier writer's row.
    perform pg_advisory_xact_lock(hashtext(tg_table_name), uuid_hash(shared_id));
    execute format('select count(*) from %I where %I = $1', tg_table_name, tg_argv[0])
    into row_count using shared_id;
    if row_count > max_row_count then
        perform raise_refusal(coalesce(tg_argv[2], 'list_full'), '', jsonb_build_object('max', max_row_count));
    end if;
    return null;
end $$;
