-- Report templates.

CREATE FUNCTION list_all_template_fields() RETURNS text[]
LANGUAGE sql IMMUTABLE
RETURN ARRAY[
    'recordNumber', 'title', 'category', 'severity', 'photos', 'description', 'coordinates',
    'author', 'capturedAt'
];

CREATE TABLE templates (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    primary_color text NOT NULL DEFAULT '#7C3AED' CHECK (primary_color ~ '^#[0-9A-F]{6}$'),
    header_text text,
    footer_text text,
    fields text[] NOT NULL DEFAULT list_all_template_fields()
        CHECK (fields <@ list_all_template_fields()),
    -- The normalized logo is small. In the row, it is part of a report's snapshot.
    logo_png bytea,
    logo_width integer,
    logo_height integer,
    -- An organization's oldest template is its default.
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, id),
    CHECK (num_nulls(logo_png, logo_width, logo_height) IN (0, 3))
);

CREATE FUNCTION create_first_template() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO templates (org_id, name)
    VALUES (
        NEW.id,
        CASE NEW.report_language WHEN 'pt-BR' THEN 'Padrão' WHEN 'es' THEN 'Estándar' ELSE 'Standard' END
    );
    RETURN NULL;
END
$$;

CREATE TRIGGER create_first_template AFTER INSERT ON organizations
    FOR EACH ROW EXECUTE FUNCTION create_first_template();

ALTER TABLE templates ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON templates TO pinproof_tenant;
CREATE POLICY members_read ON templates FOR SELECT
    USING (org_id = get_current_org_id() AND (SELECT is_active_member()));
CREATE POLICY managers_write ON templates
    USING (org_id = get_current_org_id() AND (SELECT has_permission('template.manage')));
