-- Projects, events, evidence, photos and their audit trail, with the rules for access to them.
-- Policies decide who may touch a row, column grants and BEFORE triggers which columns, and AFTER
-- triggers (which run once a policy has passed) whether the project and event accept writes.

CREATE TYPE project_status AS ENUM ('active', 'archived');
CREATE TYPE event_status AS ENUM ('open', 'closed');
CREATE TYPE severity AS ENUM ('low', 'medium', 'high');
CREATE TYPE finding_status AS ENUM ('open', 'fixed', 'verified', 'noAction');
CREATE TYPE location_source AS ENUM ('gps', 'manual', 'none');
CREATE TYPE capture_source AS ENUM ('camera', 'gallery');
CREATE TYPE audit_action AS ENUM ('create', 'edit', 'delete', 'restore', 'aiAccept');

-- Tables. Foreign keys ignore policies, so each one includes the organization and the project.
--
-- The indexes that start with project_id are partial, with a condition that every row meets.
-- Otherwise a foreign key check that was planned while its table was empty may use one, and then
-- scans the whole project for each insert. A query opts in by repeating the condition.

CREATE TABLE projects (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL DEFAULT get_current_org_id() REFERENCES organizations,
    name text NOT NULL,
    client text,
    description text,
    status project_status NOT NULL DEFAULT 'active',
    member_ids uuid[] NOT NULL DEFAULT '{}',
    created_by uuid NOT NULL DEFAULT get_current_user_id() REFERENCES users,
    version integer NOT NULL DEFAULT 1,
    updated_at timestamptz NOT NULL DEFAULT now(),
    change_sequence bigint NOT NULL,
    UNIQUE (org_id, id)
);

CREATE TABLE events (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL DEFAULT get_current_org_id(),
    project_id uuid NOT NULL,
    title text NOT NULL,
    site_name text,
    start_date date NOT NULL,
    end_date date,
    status event_status NOT NULL DEFAULT 'open',
    assignee_ids uuid[] NOT NULL DEFAULT '{}',
    previous_event_id uuid,
    version integer NOT NULL DEFAULT 1,
    updated_at timestamptz NOT NULL DEFAULT now(),
    change_sequence bigint NOT NULL,
    UNIQUE (id, project_id, org_id),
    FOREIGN KEY (org_id, project_id) REFERENCES projects (org_id, id),
    FOREIGN KEY (previous_event_id, project_id, org_id) REFERENCES events (id, project_id, org_id)
);
CREATE INDEX events_changes ON events (project_id, change_sequence) WHERE change_sequence > 0;

CREATE TABLE evidence (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL DEFAULT get_current_org_id(),
    project_id uuid NOT NULL,
    event_id uuid NOT NULL,
    author_id uuid NOT NULL DEFAULT get_current_user_id() REFERENCES users,
    record_number integer NOT NULL,
    title text NOT NULL,
    category text,
    description text NOT NULL DEFAULT '',
    severity severity,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    location_source location_source NOT NULL DEFAULT 'none',
    is_location_mocked boolean NOT NULL DEFAULT false,
    captured_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    ai_improved boolean NOT NULL DEFAULT false,
    status finding_status NOT NULL DEFAULT 'open',
    owner_id uuid REFERENCES users,
    due_date date,
    previous_evidence_id uuid,
    -- A finding is the records that share a finding_id, which is the id of the first. Its latest
    -- record is the undeleted one with the greatest (inspection_order, id). See docs/follow-up.md.
    finding_id uuid NOT NULL,
    inspection_order bigint NOT NULL,
    deleted boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    updated_at timestamptz NOT NULL DEFAULT now(),
    change_sequence bigint NOT NULL,
    UNIQUE (id, project_id, org_id),
    FOREIGN KEY (org_id, project_id, event_id) REFERENCES events (org_id, project_id, id),
    FOREIGN KEY (previous_evidence_id, project_id, org_id) REFERENCES evidence (id, project_id, org_id)
);
CREATE INDEX evidence_changes ON evidence (project_id, change_sequence) WHERE change_sequence > 0;
CREATE UNIQUE INDEX evidence_numbers ON evidence (project_id, record_number) WHERE record_number > 0;
CREATE INDEX evidence_by_event ON evidence (event_id, captured_at);
CREATE INDEX evidence_by_finding ON evidence (finding_id, inspection_order);

CREATE TABLE photos (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL DEFAULT get_current_org_id(),
    project_id uuid NOT NULL,
    evidence_id uuid NOT NULL,
    created_by uuid NOT NULL DEFAULT get_current_user_id() REFERENCES users,
    width integer NOT NULL,
    height integer NOT NULL,
    sha256 text NOT NULL,
    byte_size integer NOT NULL,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    is_location_mocked boolean NOT NULL DEFAULT false,
    taken_at timestamptz NOT NULL,
    capture_source capture_source NOT NULL,
    caption text,
    markup jsonb NOT NULL DEFAULT '[]',
    deleted boolean NOT NULL DEFAULT false,
    uploaded_at timestamptz,
    has_variants boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    change_sequence bigint NOT NULL,
    UNIQUE (evidence_id, id),
    FOREIGN KEY (evidence_id, project_id, org_id) REFERENCES evidence (id, project_id, org_id)
);
CREATE INDEX photos_changes ON photos (project_id, change_sequence) WHERE change_sequence > 0;

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL DEFAULT get_current_org_id(),
    project_id uuid NOT NULL,
    evidence_id uuid NOT NULL,
    photo_id uuid,
    user_id uuid NOT NULL DEFAULT get_current_user_id() REFERENCES users,
    action audit_action NOT NULL,
    at timestamptz NOT NULL DEFAULT clock_timestamp(),
    is_conflict boolean NOT NULL DEFAULT false,
    diff jsonb NOT NULL DEFAULT '{}',
    change_sequence bigint NOT NULL,
    FOREIGN KEY (evidence_id, project_id, org_id) REFERENCES evidence (id, project_id, org_id),
    FOREIGN KEY (evidence_id, photo_id) REFERENCES photos (evidence_id, id)
);
CREATE INDEX audit_entries_changes ON audit_entries (project_id, change_sequence)
    WHERE change_sequence > 0;

-- Grants. A column that is absent from a list is set by the database, or never changes.

GRANT SELECT ON projects, events, evidence, photos, audit_entries TO pinproof_tenant;
GRANT INSERT (id, name, client, description, status, member_ids),
    UPDATE (name, client, description, status, member_ids)
    ON projects TO pinproof_tenant;
GRANT INSERT (id, project_id, title, site_name, start_date, end_date, status, assignee_ids,
        previous_event_id),
    UPDATE (title, site_name, start_date, end_date, status, assignee_ids)
    ON events TO pinproof_tenant;
GRANT INSERT (id, event_id, title, category, description, severity, lat, lng, accuracy_m,
        location_source, is_location_mocked, captured_at, ai_improved, status, owner_id, due_date,
        previous_evidence_id, deleted),
    UPDATE (title, category, description, severity, lat, lng, accuracy_m, location_source,
        ai_improved, status, owner_id, due_date, deleted)
    ON evidence TO pinproof_tenant;
GRANT INSERT (id, evidence_id, width, height, sha256, byte_size, lat, lng, accuracy_m,
        is_location_mocked, taken_at, capture_source, caption, markup, deleted),
    UPDATE (caption, markup, deleted)
    ON photos TO pinproof_tenant;
GRANT INSERT (project_id, evidence_id, photo_id, action, is_conflict, diff)
    ON audit_entries TO pinproof_tenant;

-- Policies.

-- Policies test membership of this set, which runs once per statement and not once per row.
CREATE FUNCTION list_visible_project_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp ROWS 20 AS $$
BEGIN
    IF has_permission('project.manage') THEN
        RETURN QUERY SELECT id FROM projects WHERE org_id = get_current_org_id();
    ELSIF is_active_member() THEN
        RETURN QUERY SELECT id FROM projects
            WHERE org_id = get_current_org_id() AND get_current_user_id() = ANY (member_ids);
    END IF;
END $$;

CREATE FUNCTION can_edit_evidence(author_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN (author_id = get_current_user_id() AND has_permission('evidence.editOwn'))
    OR has_permission('evidence.editAny');

CREATE FUNCTION can_delete_evidence(author_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN (author_id = get_current_user_id() AND has_permission('evidence.editOwn'))
    OR has_permission('evidence.delete');

-- Photos and an accepted suggestion are part of creating a record, so they need no edit permission.
CREATE FUNCTION can_attach_to_evidence(author_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN (author_id = get_current_user_id() AND has_permission('evidence.create'))
    OR can_edit_evidence(author_id);

ALTER TABLE projects ENABLE ROW LEVEL SECURITY;
ALTER TABLE events ENABLE ROW LEVEL SECURITY;
ALTER TABLE evidence ENABLE ROW LEVEL SECURITY;
ALTER TABLE photos ENABLE ROW LEVEL SECURITY;
ALTER TABLE audit_entries ENABLE ROW LEVEL SECURITY;

CREATE POLICY read_projects ON projects FOR SELECT
    USING (id IN (SELECT list_visible_project_ids()));
-- Tests the row itself, because INSERT ... RETURNING reads a row that the set does not hold yet.
CREATE POLICY manage_projects ON projects
    USING (org_id = get_current_org_id() AND (SELECT has_permission('project.manage')));

CREATE POLICY read_events ON events FOR SELECT
    USING (project_id IN (SELECT list_visible_project_ids()));
CREATE POLICY create_events ON events FOR INSERT
    WITH CHECK (project_id IN (SELECT list_visible_project_ids()) AND has_permission('event.manage'));
CREATE POLICY update_events ON events FOR UPDATE
    USING (project_id IN (SELECT list_visible_project_ids()) AND has_permission('event.manage'));

CREATE POLICY read_evidence ON evidence FOR SELECT
    USING (project_id IN (SELECT list_visible_project_ids()));
CREATE POLICY create_evidence ON evidence FOR INSERT
    WITH CHECK (project_id IN (SELECT list_visible_project_ids()) AND has_permission('evidence.create'));
CREATE POLICY update_evidence ON evidence FOR UPDATE
    USING (project_id IN (SELECT list_visible_project_ids())
        AND (can_edit_evidence(author_id) OR can_delete_evidence(author_id)));

-- A subquery on evidence is itself limited to the visible projects.
CREATE POLICY read_photos ON photos FOR SELECT
    USING (project_id IN (SELECT list_visible_project_ids()));
CREATE POLICY create_photos ON photos FOR INSERT
    WITH CHECK ((SELECT can_attach_to_evidence(author_id) FROM evidence WHERE id = evidence_id));
CREATE POLICY update_photos ON photos FOR UPDATE
    USING ((SELECT can_edit_evidence(author_id) FROM evidence WHERE id = evidence_id));

-- Triggers audit every applied change. A member adds only the entries that change no row.
CREATE POLICY read_audit_entries ON audit_entries FOR SELECT
    USING (project_id IN (SELECT list_visible_project_ids()));
CREATE POLICY record_conflicts ON audit_entries FOR INSERT
    WITH CHECK (is_conflict AND (
        SELECT can_edit_evidence(author_id) OR can_delete_evidence(author_id)
        FROM evidence WHERE id = evidence_id));
CREATE POLICY record_accepted_suggestions ON audit_entries FOR INSERT
    WITH CHECK (action = 'aiAccept' AND (
        SELECT can_attach_to_evidence(author_id) FROM evidence WHERE id = evidence_id));

-- Values that the database sets. Triggers on one event fire in name order, hence the digits.

CREATE FUNCTION set_change_sequence() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    NEW.change_sequence := allocate_change_sequence(NEW.org_id);
    RETURN NEW;
END $$;

CREATE TRIGGER t1_set_change_sequence BEFORE INSERT OR UPDATE ON projects
    FOR EACH ROW EXECUTE FUNCTION set_change_sequence();
CREATE TRIGGER t1_set_change_sequence BEFORE INSERT OR UPDATE ON events
    FOR EACH ROW EXECUTE FUNCTION set_change_sequence();
CREATE TRIGGER t1_set_change_sequence BEFORE INSERT OR UPDATE ON evidence
    FOR EACH ROW EXECUTE FUNCTION set_change_sequence();
CREATE TRIGGER t1_set_change_sequence BEFORE INSERT OR UPDATE ON photos
    FOR EACH ROW EXECUTE FUNCTION set_change_sequence();
CREATE TRIGGER t1_set_change_sequence BEFORE INSERT ON audit_entries
    FOR EACH ROW EXECUTE FUNCTION set_change_sequence();

CREATE FUNCTION increment_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.version := OLD.version + 1;
    IF TG_TABLE_NAME <> 'photos' THEN
        NEW.updated_at := now();
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER t2_increment_version BEFORE UPDATE ON projects
    FOR EACH ROW EXECUTE FUNCTION increment_version();
CREATE TRIGGER t2_increment_version BEFORE UPDATE ON events
    FOR EACH ROW EXECUTE FUNCTION increment_version();
CREATE TRIGGER t2_increment_version BEFORE UPDATE ON evidence
    FOR EACH ROW EXECUTE FUNCTION increment_version();
-- Upload state is not versioned: it would make an offline caption edit conflict.
CREATE TRIGGER t2_increment_version BEFORE UPDATE OF caption, markup, deleted ON photos
    FOR EACH ROW EXECUTE FUNCTION increment_version();

-- A device that was offline may list someone who has left, so such ids are dropped, not refused.
CREATE FUNCTION filter_active_member_ids(target_org_id uuid, user_ids uuid[]) RETURNS uuid[]
LANGUAGE sql STABLE
RETURN ARRAY(
    SELECT user_id FROM memberships
    WHERE org_id = target_org_id AND status = 'active' AND user_id = ANY (user_ids)
    ORDER BY array_position(user_ids, user_id));

CREATE FUNCTION prepare_project() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    NEW.member_ids := filter_active_member_ids(NEW.org_id, NEW.member_ids);
    RETURN NEW;
END $$;

CREATE FUNCTION prepare_event() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NOT EXISTS (SELECT FROM projects WHERE id = NEW.project_id AND org_id = NEW.org_id) THEN
        PERFORM raise_api_error('parent_missing');
    END IF;
    IF NEW.previous_event_id IS NOT NULL AND NOT EXISTS (
        SELECT FROM events WHERE id = NEW.previous_event_id AND project_id = NEW.project_id
    ) THEN
        PERFORM raise_api_error('parent_missing');
    END IF;
    NEW.assignee_ids := filter_active_member_ids(NEW.org_id, NEW.assignee_ids);
    RETURN NEW;
END $$;

-- t1_set_change_sequence holds the organization's lock, so record numbers cannot race.
CREATE FUNCTION prepare_evidence() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    SELECT project_id INTO NEW.project_id FROM events WHERE id = NEW.event_id AND org_id = NEW.org_id;
    IF NOT FOUND THEN
        PERFORM raise_api_error('parent_missing');
    END IF;
    NEW.record_number := 1 + coalesce((
        SELECT record_number FROM evidence WHERE project_id = NEW.project_id AND record_number > 0
        ORDER BY record_number DESC LIMIT 1), 0);
    RETURN NEW;
END $$;

-- inspection_order is the capture time in milliseconds. A re-inspection always follows the record
-- that it re-inspects, even if its device's clock is behind.
CREATE FUNCTION link_finding() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    previous evidence;
BEGIN
    IF NEW.previous_evidence_id IS NOT NULL THEN
        SELECT * INTO previous FROM evidence
        WHERE id = NEW.previous_evidence_id AND project_id = NEW.project_id;
        IF NOT FOUND THEN
            PERFORM raise_api_error('parent_missing');
        END IF;
    END IF;
    NEW.finding_id := coalesce(previous.finding_id, NEW.id);
    NEW.inspection_order := greatest(
        floor(extract(epoch FROM NEW.captured_at) * 1000), previous.inspection_order + 1);
    RETURN NEW;
END $$;

-- An owner who leaves stays on the records that already name them.
CREATE FUNCTION prepare_owner() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NEW.owner_id IS DISTINCT FROM OLD.owner_id THEN
        NEW.owner_id := (filter_active_member_ids(NEW.org_id, ARRAY[NEW.owner_id]))[1];
    END IF;
    RETURN NEW;
END $$;

CREATE FUNCTION prepare_photo() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    SELECT project_id INTO NEW.project_id FROM evidence WHERE id = NEW.evidence_id AND org_id = NEW.org_id;
    IF NOT FOUND THEN
        PERFORM raise_api_error('parent_missing');
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER t3_prepare_project BEFORE INSERT OR UPDATE ON projects
    FOR EACH ROW EXECUTE FUNCTION prepare_project();
CREATE TRIGGER t3_prepare_event BEFORE INSERT OR UPDATE ON events
    FOR EACH ROW EXECUTE FUNCTION prepare_event();
CREATE TRIGGER t3_prepare_evidence BEFORE INSERT ON evidence
    FOR EACH ROW EXECUTE FUNCTION prepare_evidence();
CREATE TRIGGER t3_prepare_owner BEFORE INSERT OR UPDATE ON evidence
    FOR EACH ROW WHEN (NEW.owner_id IS NOT NULL) EXECUTE FUNCTION prepare_owner();
CREATE TRIGGER t4_link_finding BEFORE INSERT ON evidence
    FOR EACH ROW EXECUTE FUNCTION link_finding();
CREATE TRIGGER t3_prepare_photo BEFORE INSERT ON photos
    FOR EACH ROW EXECUTE FUNCTION prepare_photo();

-- Permission per column.

-- The editable columns under their API names, as audit diffs show them.
CREATE FUNCTION get_audited_fields(source evidence) RETURNS jsonb LANGUAGE sql STABLE
RETURN jsonb_build_object(
    'title', source.title, 'category', source.category, 'description', source.description,
    'severity', source.severity, 'lat', source.lat, 'lng', source.lng,
    'accuracyM', source.accuracy_m, 'locationSource', source.location_source,
    'aiImproved', source.ai_improved, 'status', source.status, 'ownerId', source.owner_id,
    'dueDate', source.due_date, 'deleted', source.deleted);

CREATE FUNCTION get_audited_fields(source photos) RETURNS jsonb LANGUAGE sql STABLE
RETURN jsonb_build_object('caption', source.caption, 'markup', source.markup, 'deleted', source.deleted);

CREATE FUNCTION can_change_location(old_source location_source, new_source location_source)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN old_source <> 'gps' AND new_source = 'manual';

-- The update policy passes for editors and deleters alike. This trigger tells them apart.
CREATE FUNCTION check_evidence_columns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF get_audited_fields(NEW) - 'deleted' <> get_audited_fields(OLD) - 'deleted'
        AND NOT can_edit_evidence(OLD.author_id) THEN
        RAISE insufficient_privilege USING MESSAGE = 'editing this evidence is not permitted';
    END IF;
    IF NEW.deleted <> OLD.deleted AND NOT can_delete_evidence(OLD.author_id) THEN
        RAISE insufficient_privilege USING MESSAGE = 'deleting this evidence is not permitted';
    END IF;
    IF (NEW.lat, NEW.lng, NEW.accuracy_m, NEW.location_source)
        IS DISTINCT FROM (OLD.lat, OLD.lng, OLD.accuracy_m, OLD.location_source)
        AND NOT can_change_location(OLD.location_source, NEW.location_source) THEN
        RAISE insufficient_privilege USING MESSAGE = 'location changes only from none or manual to manual';
    END IF;
    IF (NEW.author_id, NEW.event_id, NEW.record_number, NEW.captured_at)
        <> (OLD.author_id, OLD.event_id, OLD.record_number, OLD.captured_at) THEN
        RAISE insufficient_privilege
            USING MESSAGE = 'author_id, event_id, record_number and captured_at are immutable';
    END IF;
    IF (NEW.previous_evidence_id, NEW.finding_id, NEW.inspection_order, NEW.is_location_mocked)
        IS DISTINCT FROM
        (OLD.previous_evidence_id, OLD.finding_id, OLD.inspection_order, OLD.is_location_mocked) THEN
        RAISE insufficient_privilege USING MESSAGE =
            'previous_evidence_id, finding_id, inspection_order and is_location_mocked are immutable';
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER t3_check_evidence_columns BEFORE UPDATE ON evidence
    FOR EACH ROW EXECUTE FUNCTION check_evidence_columns();

-- Archived projects, closed events and the photo limit.

CREATE FUNCTION check_project_active(target_project_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    IF (SELECT status FROM projects WHERE id = target_project_id) = 'archived' THEN
        PERFORM raise_api_error('project_archived');
    END IF;
END $$;

CREATE FUNCTION check_event_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM check_project_active(NEW.project_id);
    RETURN NULL;
END $$;

CREATE TRIGGER t4_check_event_change AFTER INSERT OR UPDATE ON events
    FOR EACH ROW EXECUTE FUNCTION check_event_change();

CREATE FUNCTION check_event_writable(target_event_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    parent events;
BEGIN
    SELECT * INTO STRICT parent FROM events WHERE id = target_event_id;
    PERFORM check_project_active(parent.project_id);
    IF parent.status = 'closed' AND NOT has_permission('event.manage') THEN
        PERFORM raise_api_error('event_closed');
    END IF;
END $$;

CREATE FUNCTION check_evidence_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM check_event_writable(NEW.event_id);
    RETURN NULL;
END $$;

CREATE TRIGGER t4_check_evidence_change AFTER INSERT OR UPDATE ON evidence
    FOR EACH ROW EXECUTE FUNCTION check_evidence_change();

CREATE FUNCTION check_photo_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    max_photo_count constant integer := 50;
BEGIN
    -- Like its upload, the withdrawal of one's own outstanding photo completes an accepted write.
    IF TG_OP = 'UPDATE' AND NEW.deleted AND NOT OLD.deleted AND OLD.uploaded_at IS NULL
        AND OLD.created_by = get_current_user_id() THEN
        RETURN NULL;
    END IF;
    PERFORM check_event_writable(event_id) FROM evidence WHERE id = NEW.evidence_id;
    IF (SELECT count(*) FROM photos WHERE evidence_id = NEW.evidence_id AND NOT deleted) > max_photo_count THEN
        -- As raise_api_error, with the limit's value as the detail.
        RAISE SQLSTATE 'PP000' USING MESSAGE = 'limit_exceeded', DETAIL = max_photo_count;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER t4_check_photo_change AFTER INSERT OR UPDATE OF caption, markup, deleted ON photos
    FOR EACH ROW EXECUTE FUNCTION check_photo_change();

-- Audit trail.

CREATE FUNCTION compute_diff(old_fields jsonb, new_fields jsonb) RETURNS jsonb
LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN (
        SELECT coalesce(jsonb_object_agg(
            key, jsonb_build_object('before', old_fields -> key, 'after', value)), '{}')
        FROM jsonb_each(new_fields) WHERE value <> old_fields -> key);
END $$;

CREATE FUNCTION get_audit_action(diff jsonb) RETURNS audit_action LANGUAGE sql IMMUTABLE
RETURN CASE diff #>> '{deleted,after}'
    WHEN 'true' THEN 'delete'::audit_action
    WHEN 'false' THEN 'restore'
    ELSE 'edit'
END;

CREATE FUNCTION audit_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    entry audit_entries;
BEGIN
    IF TG_TABLE_NAME = 'photos' THEN
        entry.evidence_id := NEW.evidence_id;
        entry.photo_id := NEW.id;
    ELSE
        entry.evidence_id := NEW.id;
    END IF;

    IF TG_OP = 'INSERT' THEN
        entry.diff := '{}';
        entry.action := 'create';
    ELSE
        entry.diff := compute_diff(get_audited_fields(OLD), get_audited_fields(NEW));
        entry.action := get_audit_action(entry.diff);
    END IF;

    IF TG_OP = 'INSERT' OR entry.diff <> '{}' THEN
        INSERT INTO audit_entries (org_id, project_id, evidence_id, photo_id, action, diff)
        VALUES (NEW.org_id, NEW.project_id, entry.evidence_id, entry.photo_id, entry.action, entry.diff);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER t5_audit_change AFTER INSERT OR UPDATE ON evidence
    FOR EACH ROW EXECUTE FUNCTION audit_change();
CREATE TRIGGER t5_audit_change AFTER INSERT OR UPDATE OF caption, markup, deleted ON photos
    FOR EACH ROW EXECUTE FUNCTION audit_change();

-- A trigger, because grants do not bind the table's owner.
CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE insufficient_privilege USING MESSAGE = format('audit_entries is append-only: %s refused', TG_OP);
END $$;

CREATE TRIGGER reject_audit_change BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();

-- Photo uploads. The hash fixes the content when the row is created, so an upload only completes
-- an accepted write. It is allowed after the event closes or the project is archived.

CREATE FUNCTION can_upload_photo(photo photos) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN photo.project_id IN (SELECT list_visible_project_ids())
        AND (photo.created_by = get_current_user_id()
            OR (SELECT can_edit_evidence(author_id) FROM evidence WHERE id = photo.evidence_id));
END $$;

-- Returns whether this call confirmed the upload: false if it was already confirmed or is refused.
CREATE FUNCTION confirm_photo_upload(
    photo_id uuid, file_width integer, file_height integer, file_byte_size integer
) RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE photos
    SET uploaded_at = now(), width = file_width, height = file_height, byte_size = file_byte_size
    WHERE id = photo_id AND uploaded_at IS NULL AND can_upload_photo(photos);
    RETURN FOUND;
END $$;

-- Called as the owner: variants are derived even if the uploader has left since.
CREATE FUNCTION confirm_photo_variants(target_org_id uuid, photo_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM organization_counters WHERE org_id = target_org_id FOR UPDATE;
    UPDATE photos SET has_variants = true
    WHERE id = photo_id AND org_id = target_org_id AND NOT has_variants;
END $$;

-- Project members follow the organization's members.

CREATE FUNCTION update_project_members() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NEW.status = 'active' THEN
        UPDATE projects SET member_ids = member_ids || NEW.user_id
        WHERE org_id = NEW.org_id AND id = ANY (NEW.invite_project_ids)
            AND NEW.user_id <> ALL (member_ids);
    ELSE
        UPDATE projects SET member_ids = array_remove(member_ids, OLD.user_id)
        WHERE org_id = NEW.org_id AND OLD.user_id = ANY (member_ids);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER join_projects AFTER INSERT ON memberships
    FOR EACH ROW WHEN (NEW.status = 'active') EXECUTE FUNCTION update_project_members();
CREATE TRIGGER update_project_members AFTER UPDATE OF status ON memberships
    FOR EACH ROW WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION update_project_members();
