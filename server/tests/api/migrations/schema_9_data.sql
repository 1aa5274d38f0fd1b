-- One record with a photo, as stored at migration 9.
INSERT INTO users (id, email, display_name)
VALUES (set_config('pinproof.user_id', gen_random_uuid()::text, true)::uuid, 'ana@example.test', 'Ana');
SELECT set_config('pinproof.org_id', create_organization('Acme', 'UTC', 'en', '{}')::text, true);
INSERT INTO projects (id, name) VALUES (gen_random_uuid(), 'Harbour');
INSERT INTO events (id, project_id, title, start_date)
SELECT gen_random_uuid(), id, 'Quay survey', '2027-01-04' FROM projects;
INSERT INTO evidence (id, event_id, title, captured_at)
SELECT gen_random_uuid(), id, 'Loose bollard', '2027-01-04T09:00Z' FROM events;
INSERT INTO photos (id, evidence_id, width, height, sha256, byte_size, taken_at, capture_source, caption)
SELECT gen_random_uuid(), id, 4, 3, repeat('0', 64), 100, captured_at, 'camera', 'Base plate' FROM evidence;
