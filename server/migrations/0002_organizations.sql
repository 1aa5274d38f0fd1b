-- Organizations, profiles, memberships and terms.

-- Tables --------------------------------------------------------------------------------------

CREATE FUNCTION list_all_permissions() RETURNS text[]
LANGUAGE sql IMMUTABLE
RETURN ARRAY[
    'project.manage', 'event.manage', 'evidence.create', 'evidence.editOwn', 'evidence.editAny',
    'evidence.delete', 'report.export', 'template.manage', 'member.manage'
];

CREATE TABLE organizations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    time_zone text NOT NULL,
    report_language text NOT NULL DEFAULT 'en' CHECK (report_language IN ('en', 'pt-BR', 'es')),
    paper_size text NOT NULL DEFAULT 'a4' CHECK (paper_size IN ('a4', 'letter')),
    categories text[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Every writing transaction locks its organization's row first, so sequence order is commit order.
CREATE TABLE organization_counters (
    org_id uuid PRIMARY KEY REFERENCES organizations,
    change_sequence bigint NOT NULL DEFAULT 0,
    -- The change_sequence of the last change to the organization, its profiles or its members.
    directory_sequence bigint NOT NULL DEFAULT 0
);

CREATE TABLE profiles (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    permissions text[] NOT NULL CHECK (permissions <@ list_all_permissions()),
    -- Set on one member's own copy of a profile.
    custom_for_user_id uuid REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (org_id, id),
    UNIQUE (org_id, custom_for_user_id)
);
CREATE UNIQUE INDEX profiles_name_key ON profiles (org_id, lower(name))
    WHERE custom_for_user_id IS NULL;

-- An invite is a membership that has no user yet.
CREATE TABLE memberships (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    user_id uuid REFERENCES users,
    profile_id uuid,
    status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    invited_email text,
    invited_by uuid REFERENCES users,
    invite_code_hash bytea,
    invite_expires_at timestamptz,
    invite_project_ids uuid[] NOT NULL DEFAULT '{}',
    last_sync_at timestamptz,
    UNIQUE (user_id, org_id),
    UNIQUE (invited_email, org_id),
    -- Foreign keys ignore policies, so the key includes the organization.
    FOREIGN KEY (org_id, profile_id) REFERENCES profiles (org_id, id)
        ON DELETE SET NULL (profile_id),
    CONSTRAINT memberships_profile_required CHECK (profile_id IS NOT NULL OR status = 'removed'),
    CHECK ((status = 'invited') = (user_id IS NULL)),
    CHECK ((status = 'invited') = (invited_email IS NOT NULL))
);
CREATE INDEX ON memberships (org_id, profile_id);

CREATE TABLE terms_versions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL for the default terms, which apply until an organization publishes its own.
    org_id uuid REFERENCES organizations,
    version text NOT NULL,
    body text NOT NULL,
    published_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    CONSTRAINT terms_versions_version_key UNIQUE NULLS NOT DISTINCT (org_id, version)
);

CREATE TABLE terms_acceptances (
    user_id uuid REFERENCES users,
    terms_version_id uuid REFERENCES terms_versions,
    accepted_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, terms_version_id)
);

-- Access functions ----------------------------------------------------------------------------
-- A policy wraps these in a subquery, so that they run once per statement instead of once per row.
-- They are PL/pgSQL because it caches its plans for the life of the connection.

-- NULL unless the current user is an active member of the current organization.
CREATE FUNCTION list_own_permissions() RETURNS text[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (
        SELECT profiles.permissions
        FROM memberships JOIN profiles ON profiles.id = memberships.profile_id
        WHERE memberships.user_id = get_current_user_id()
            AND memberships.org_id = get_current_org_id()
            AND memberships.status = 'active'
    );
END
$$;

CREATE FUNCTION is_active_member() RETURNS boolean
LANGUAGE sql STABLE
RETURN list_own_permissions() IS NOT NULL;

CREATE FUNCTION has_permission(permission text) RETURNS boolean
LANGUAGE sql STABLE
RETURN coalesce(permission = ANY (list_own_permissions()), false);

-- The organizations in which the current user is an active member.
CREATE FUNCTION list_own_organizations()
RETURNS TABLE (id uuid, name text, profile_name text, permissions text[])
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT organizations.id, organizations.name, profiles.name, profiles.permissions
    FROM memberships
    JOIN organizations ON organizations.id = memberships.org_id
    JOIN profiles ON profiles.id = memberships.profile_id
    WHERE memberships.user_id = get_current_user_id() AND memberships.status = 'active'
$$;

-- Nobody grants a permission that they lack, or one member's custom profile to another.
CREATE FUNCTION can_assign_profile(profile_id uuid, assignee_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN EXISTS (
    SELECT FROM profiles
    WHERE id = profile_id
        AND permissions <@ list_own_permissions()
        AND (custom_for_user_id IS NULL OR custom_for_user_id = assignee_id)
);

CREATE FUNCTION require_active_member() RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    IF NOT is_active_member() THEN
        PERFORM raise_api_error('membership_required');
    END IF;
END
$$;

-- Change sequence -----------------------------------------------------------------------------

-- Locks nothing for a user who is not an active member.
CREATE FUNCTION lock_current_organization() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM organization_counters
    WHERE org_id = get_current_org_id() AND (SELECT is_active_member())
    FOR UPDATE;
END
$$;

-- Advances the counter, which locks it, by a block of numbers at a time. The transaction keeps its
-- position in the block in local settings, which a savepoint rolls back together with the counter.
-- One UPDATE per number would leave hundreds of row versions for each later statement to skip.
CREATE FUNCTION allocate_change_sequence(org_id uuid) RETURNS bigint
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    block_size constant integer := 100;
    allocated_sequence bigint;
    block_end bigint;
BEGIN
    IF current_setting('pinproof.block_org_id', true) = org_id::text THEN
        allocated_sequence := current_setting('pinproof.block_position')::bigint + 1;
        block_end := current_setting('pinproof.block_end');
    END IF;
    IF block_end IS NULL OR allocated_sequence > block_end THEN
        UPDATE organization_counters AS counters SET change_sequence = change_sequence + block_size
        WHERE counters.org_id = allocate_change_sequence.org_id
        RETURNING change_sequence - block_size + 1, change_sequence
        INTO STRICT allocated_sequence, block_end;
        PERFORM set_config('pinproof.block_org_id', org_id::text, true),
            set_config('pinproof.block_end', block_end::text, true);
    END IF;
    RETURN set_config('pinproof.block_position', allocated_sequence::text, true);
END
$$;

CREATE FUNCTION advance_directory_sequence(changed_org_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    INSERT INTO organization_counters AS counters VALUES (changed_org_id, 1, 1)
    ON CONFLICT (org_id) DO UPDATE
    SET change_sequence = counters.change_sequence + 1,
        directory_sequence = counters.change_sequence + 1
$$;

CREATE FUNCTION record_directory_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    CASE TG_TABLE_NAME
    WHEN 'organizations' THEN
        PERFORM advance_directory_sequence(NEW.id);
    WHEN 'users' THEN
        -- A fixed lock order prevents deadlocks between users who share organizations.
        PERFORM advance_directory_sequence(org_id)
        FROM memberships WHERE user_id = NEW.id ORDER BY org_id;
    ELSE
        PERFORM advance_directory_sequence(coalesce(NEW.org_id, OLD.org_id));
    END CASE;
    RETURN NULL;
END
$$;

-- Triggers fire in name order. This one creates the counter, which other triggers may need.
CREATE TRIGGER advance_directory AFTER INSERT OR UPDATE ON organizations
    FOR EACH ROW EXECUTE FUNCTION record_directory_change();
CREATE TRIGGER advance_directory AFTER INSERT OR UPDATE OR DELETE ON profiles
    FOR EACH ROW EXECUTE FUNCTION record_directory_change();
CREATE TRIGGER advance_directory AFTER INSERT OR UPDATE OF status, profile_id ON memberships
    FOR EACH ROW WHEN (NEW.status <> 'invited') EXECUTE FUNCTION record_directory_change();
CREATE TRIGGER advance_directory AFTER UPDATE OF display_name, email ON users
    FOR EACH ROW EXECUTE FUNCTION record_directory_change();

-- Membership rules ----------------------------------------------------------------------------

-- An administrator holds every permission. Nobody grants a permission that they lack, so one
-- that the last administrator gave up could never be granted again. advance_directory has
-- already locked the counter, which serializes concurrent checks.
CREATE FUNCTION require_administrator() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NOT EXISTS (
        SELECT FROM memberships JOIN profiles ON profiles.id = memberships.profile_id
        WHERE memberships.org_id = OLD.org_id
            AND memberships.status = 'active'
            AND profiles.permissions @> list_all_permissions()
    ) THEN
        PERFORM raise_api_error('last_administrator');
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER require_administrator AFTER UPDATE OF permissions ON profiles
    FOR EACH ROW EXECUTE FUNCTION require_administrator();
CREATE TRIGGER require_administrator AFTER UPDATE OF status, profile_id OR DELETE ON memberships
    FOR EACH ROW WHEN (OLD.status = 'active') EXECUTE FUNCTION require_administrator();

-- An invite ends once its sender could no longer send it. Otherwise a demoted member could regain
-- their permissions through another address. NEW is a sender's membership or profile.
CREATE FUNCTION delete_unauthorized_invites() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM memberships AS invite USING memberships AS sender
    WHERE invite.org_id = NEW.org_id AND invite.status = 'invited'
        AND sender.org_id = NEW.org_id AND sender.user_id = invite.invited_by
        AND NEW.id IN (sender.id, sender.profile_id)
        AND NOT EXISTS (
            SELECT FROM profiles AS held, profiles AS granted
            WHERE sender.status = 'active'
                AND held.id = sender.profile_id AND granted.id = invite.profile_id
                AND held.permissions @> array_append(granted.permissions, 'member.manage')
        );
    RETURN NULL;
END
$$;

CREATE TRIGGER delete_invites AFTER UPDATE OF permissions ON profiles
    FOR EACH ROW EXECUTE FUNCTION delete_unauthorized_invites();
CREATE TRIGGER delete_invites AFTER UPDATE OF status, profile_id ON memberships
    FOR EACH ROW WHEN (OLD.status = 'active') EXECUTE FUNCTION delete_unauthorized_invites();

CREATE FUNCTION delete_unused_custom_profile() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM profiles
    WHERE org_id = NEW.org_id AND custom_for_user_id = NEW.user_id
        AND (NEW.status = 'removed' OR id <> NEW.profile_id);
    RETURN NULL;
END
$$;

CREATE TRIGGER delete_unused_custom_profile AFTER UPDATE OF status, profile_id ON memberships
    FOR EACH ROW WHEN (OLD.status = 'active') EXECUTE FUNCTION delete_unused_custom_profile();

-- Operations of a user who has no selected organization -----------------------------------------

-- Creates an organization with the default profiles and the current user as its administrator.
CREATE FUNCTION create_organization(name text, time_zone text, report_language text, categories text[])
RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    new_org_id uuid := gen_random_uuid();
    administrator_profile_id uuid := gen_random_uuid();
    profile_names text[] := CASE report_language
        WHEN 'pt-BR' THEN ARRAY['Administrador', 'Gestor', 'Agente de campo', 'Leitor']
        WHEN 'es' THEN ARRAY['Administrador', 'Supervisor', 'Agente de campo', 'Lector']
        ELSE ARRAY['Administrator', 'Manager', 'Field agent', 'Viewer']
    END;
BEGIN
    INSERT INTO organizations (id, name, time_zone, report_language, categories)
    VALUES (new_org_id, name, time_zone, report_language, categories);

    INSERT INTO profiles (id, org_id, name, permissions) VALUES
        (administrator_profile_id, new_org_id, profile_names[1], list_all_permissions()),
        (DEFAULT, new_org_id, profile_names[2], ARRAY[
            'project.manage', 'event.manage', 'evidence.create', 'evidence.editOwn',
            'evidence.editAny', 'evidence.delete', 'report.export'
        ]),
        (DEFAULT, new_org_id, profile_names[3], ARRAY['evidence.create', 'evidence.editOwn']),
        (DEFAULT, new_org_id, profile_names[4], '{}');

    INSERT INTO memberships (org_id, user_id, profile_id, status)
    VALUES (new_org_id, get_current_user_id(), administrator_profile_id, 'active');
    RETURN new_org_id;
END
$$;

-- Consumes an invite sent to the current user's address and returns its organization's id.
CREATE FUNCTION redeem_invite(code_hash bytea) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    invite memberships;
BEGIN
    SELECT memberships.* INTO invite
    FROM memberships JOIN users ON users.email = memberships.invited_email
    WHERE users.id = get_current_user_id() AND invite_code_hash = code_hash;

    PERFORM FROM organization_counters WHERE org_id = invite.org_id FOR UPDATE;

    -- The invite may have been revoked, changed or resent while this waited for the lock.
    DELETE FROM memberships
    WHERE id = invite.id AND invite_code_hash = code_hash AND invite_expires_at > now()
    RETURNING * INTO invite;
    IF NOT FOUND THEN
        PERFORM raise_api_error('invalid_invite');
    END IF;

    INSERT INTO memberships (id, org_id, user_id, profile_id, status, invite_project_ids)
    VALUES (
        invite.id, invite.org_id, get_current_user_id(), invite.profile_id, 'active',
        invite.invite_project_ids
    )
    ON CONFLICT (user_id, org_id) DO UPDATE
    SET status = 'active', profile_id = invite.profile_id,
        invite_project_ids = invite.invite_project_ids
    WHERE memberships.status = 'removed';
    IF NOT FOUND THEN
        PERFORM raise_api_error('already_member');
    END IF;
    RETURN invite.org_id;
END
$$;

-- Ends the current user's memberships and clears their address and credentials.
CREATE FUNCTION delete_own_account() RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT FROM organization_counters
    WHERE org_id IN (SELECT org_id FROM memberships WHERE user_id = get_current_user_id())
    ORDER BY org_id FOR UPDATE;

    UPDATE memberships SET status = 'removed'
    WHERE user_id = get_current_user_id() AND status = 'active';

    DELETE FROM magic_links
    WHERE email = (SELECT email FROM users WHERE id = get_current_user_id());
    UPDATE users SET email = NULL, password_hash = NULL WHERE id = get_current_user_id();
    -- After the UPDATE, which waits for a sign-in in progress.
    DELETE FROM sessions WHERE user_id = get_current_user_id();
$$;

-- Policies ------------------------------------------------------------------------------------

ALTER TABLE organizations ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (name, time_zone, report_language, paper_size, categories)
    ON organizations TO pinproof_tenant;
CREATE POLICY members_read ON organizations FOR SELECT
    USING (id = get_current_org_id() AND (SELECT is_active_member()));
CREATE POLICY managers_update ON organizations FOR UPDATE
    USING (id = get_current_org_id() AND (SELECT has_permission('member.manage')));

ALTER TABLE organization_counters ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON organization_counters TO pinproof_tenant;
CREATE POLICY members_read ON organization_counters FOR SELECT
    USING (org_id = get_current_org_id() AND (SELECT is_active_member()));

ALTER TABLE profiles ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (name, permissions), DELETE ON profiles TO pinproof_tenant;
CREATE POLICY members_read ON profiles FOR SELECT
    USING (org_id = get_current_org_id() AND (SELECT is_active_member()));
CREATE POLICY managers_write ON profiles
    USING (org_id = get_current_org_id() AND (SELECT has_permission('member.manage')))
    WITH CHECK (
        org_id = get_current_org_id() AND (SELECT has_permission('member.manage'))
        AND permissions <@ (SELECT list_own_permissions())
    );

ALTER TABLE memberships ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE,
    UPDATE (profile_id, status, invited_by, invite_code_hash, invite_expires_at, invite_project_ids)
    ON memberships TO pinproof_tenant;
CREATE POLICY members_read ON memberships FOR SELECT
    USING (
        org_id = get_current_org_id() AND (SELECT is_active_member())
        AND (status <> 'invited' OR (SELECT has_permission('member.manage')))
    );
CREATE POLICY managers_invite ON memberships FOR INSERT
    WITH CHECK (
        org_id = get_current_org_id() AND (SELECT has_permission('member.manage'))
        AND status = 'invited' AND invited_by = get_current_user_id()
        AND can_assign_profile(profile_id, user_id)
    );
CREATE POLICY managers_update ON memberships FOR UPDATE
    USING (
        org_id = get_current_org_id() AND (SELECT has_permission('member.manage'))
        AND status <> 'removed'
    )
    WITH CHECK (status = 'removed' OR can_assign_profile(profile_id, user_id));
CREATE POLICY managers_revoke_invite ON memberships FOR DELETE
    USING (
        org_id = get_current_org_id() AND (SELECT has_permission('member.manage'))
        AND status = 'invited'
    );

-- The subquery is filtered by the policy of memberships. With IN instead of EXISTS, the planner
-- takes the test to be cheap, and a list of members reads the users of every organization.
GRANT SELECT (id, email, display_name) ON users TO pinproof_tenant;
CREATE POLICY members_read ON users FOR SELECT
    USING (EXISTS (SELECT FROM memberships WHERE user_id = users.id));

-- Versions and acceptances are immutable: neither table grants UPDATE or DELETE.
ALTER TABLE terms_versions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (org_id, version, body) ON terms_versions TO pinproof_tenant;
CREATE POLICY members_read ON terms_versions FOR SELECT
    USING (org_id IS NULL OR org_id IN (SELECT id FROM list_own_organizations()));
CREATE POLICY managers_publish ON terms_versions FOR INSERT
    WITH CHECK (org_id = get_current_org_id() AND (SELECT has_permission('member.manage')));

ALTER TABLE terms_acceptances ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (user_id, terms_version_id, accepted_at)
    ON terms_acceptances TO pinproof_tenant;
CREATE POLICY users_read_own ON terms_acceptances FOR SELECT
    USING (user_id = get_current_user_id());
CREATE POLICY managers_read ON terms_acceptances FOR SELECT
    USING (
        (SELECT has_permission('member.manage'))
        AND EXISTS (SELECT FROM memberships WHERE memberships.user_id = terms_acceptances.user_id)
        AND terms_version_id IN (
            SELECT id FROM terms_versions WHERE org_id IS NULL OR org_id = get_current_org_id()
        )
    );
CREATE POLICY users_accept ON terms_acceptances FOR INSERT
    WITH CHECK (
        user_id = get_current_user_id() AND terms_version_id IN (SELECT id FROM terms_versions)
    );

-- Default terms -------------------------------------------------------------------------------

INSERT INTO terms_versions (version, body) VALUES ('1.0', $$# Using Pinproof

Pinproof helps your team collect, organize and report evidence from the field. You may use it for lawful work, within the access that your organization gives you.

# Your account

Keep your password and sign-in codes to yourself. If you lose a phone, sign it out from the Menu on another device, or tell your administrator.

# What is recorded

Each record holds the photos and text that you add, your name, the time and, if you allow it, your location. Edits and deletions are kept in the record's history. Pinproof reads your location only while you use the app.

# Who can see it

Records belong to the organization that you collect them for. Its members can see them, and include them in reports, as far as their permissions allow.

# Your responsibilities

Record only what you have the right to record, and respect the privacy of people in your photos. Check dictated text and suggested wording before you save it. Follow the safety rules of the site that you are on.

# Working offline

Work that has not been sent exists only on your phone. Sync before you remove the app or change phones.

# Leaving

You can delete your account from the Menu. Your email address and password are erased. Your organization keeps the records that you made, with your name on them.

# Changes

When these terms change, you will be asked to accept the new version. You can read and download the current one from the Menu at any time.$$);
