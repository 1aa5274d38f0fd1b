-- One row per user: the count of the last UTC day on which they received a suggestion.
CREATE TABLE suggestion_usage (
    user_id uuid PRIMARY KEY REFERENCES users,
    usage_date date NOT NULL DEFAULT (now() AT TIME ZONE 'UTC')::date,
    suggestion_count integer NOT NULL DEFAULT 1 CHECK (suggestion_count > 0)
);

ALTER TABLE suggestion_usage ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (user_id), UPDATE (usage_date, suggestion_count)
    ON suggestion_usage TO pinproof_tenant;
CREATE POLICY users_access_own ON suggestion_usage USING (user_id = get_current_user_id());
