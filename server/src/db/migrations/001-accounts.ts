export const accounts = /* sql */ `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text not null default '',
  photo_id uuid,
  email_notices boolean not null default true,
  created_at timestamptz not null
);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries int not null default 0,
  expires_at timestamptz not null
);

-- One row for each pair of tokens. A session is the chain of pairs from one sign-in.
create table tokens (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null,
  user_id uuid not null references users on delete cascade,
  access_hash text not null unique,
  refresh_hash text not null unique,
  used boolean not null,
  issued_at timestamptz not null
);
create index on tokens (session_id);
create index on tokens (user_id);

create table devices (
  token text primary key,
  user_id uuid not null references users on delete cascade,
  session_id uuid not null,
  created_at timestamptz not null
);
create index on devices (user_id);

create table rate_limits (
  key text primary key,
  hits int not null,
  resets_at timestamptz not null
);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key uuid not null,
  request text not null,
  status int,
  reply text,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);
`;
