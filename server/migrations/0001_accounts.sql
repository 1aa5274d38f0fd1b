-- Accounts, and the role under which requests read and write tenant data.
--
-- Owners and superusers bypass row-level security, so every request switches to pinproof_tenant,
-- which owns no table. FORCE ROW LEVEL SECURITY must not be used: the SECURITY DEFINER functions
-- that policies call would recurse for an owner who is not a superuser.

-- Roles belong to the cluster, so the migration of another database may be creating this one.
DO $$
BEGIN
    IF to_regrole('pinproof_tenant') IS NULL THEN
        CREATE ROLE pinproof_tenant NOLOGIN;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
    NULL;
END
$$;

DO $$
BEGIN
    IF NOT pg_has_role('pinproof_tenant', 'USAGE') THEN
        GRANT pinproof_tenant TO CURRENT_USER;
    END IF;
EXCEPTION
    WHEN unique_violation THEN
        NULL;
    -- Since PostgreSQL 16, CREATEROLE does not cover a role that another user created.
    WHEN insufficient_privilege THEN
        RAISE insufficient_privilege USING MESSAGE = format(
            'role %1$I cannot use pinproof_tenant; as a superuser, run: GRANT pinproof_tenant TO %1$I',
            current_user);
END
$$;

-- Aborts the statement. The server answers with error_code, which is an ErrorCode in error.rs.
CREATE FUNCTION raise_api_error(error_code text) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION USING ERRCODE = 'PP000', MESSAGE = error_code;
END
$$;

-- A setting that an earlier transaction on the connection used reads as '', not as NULL.
CREATE FUNCTION get_current_user_id() RETURNS uuid
LANGUAGE sql STABLE
RETURN nullif(current_setting('pinproof.user_id', true), '')::uuid;

CREATE FUNCTION get_current_org_id() RETURNS uuid
LANGUAGE sql STABLE
RETURN nullif(current_setting('pinproof.org_id', true), '')::uuid;

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL once the account is deleted. The row stays, so that evidence keeps its author's name.
    email text UNIQUE,
    display_name text,
    password_hash text,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    device_name text NOT NULL,
    is_from_magic_link boolean NOT NULL,
    refresh_token_hash bytea NOT NULL UNIQUE,
    previous_refresh_token_hash bytea UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE magic_links (
    token_hash bytea PRIMARY KEY,
    email text NOT NULL,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON magic_links (email);

CREATE TABLE rate_limits (
    name text,
    subject text,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (name, subject)
);

-- Credentials have no policy and no grant: only the auth module reads them, as the owner.
ALTER TABLE users ENABLE ROW LEVEL SECURITY;
ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
ALTER TABLE magic_links ENABLE ROW LEVEL SECURITY;
ALTER TABLE rate_limits ENABLE ROW LEVEL SECURITY;
