-- Access to the job queue. The schema `apalis` is created by that library's own migrations;
-- PL/pgSQL resolves its tables at call time.

-- Runs in the caller's transaction, so a job exists exactly when the write that needs it commits.
-- run_at is now() because apalis notifies workers only of rows with run_at <= now().
CREATE FUNCTION enqueue_job(queue_name text, payload jsonb, max_attempt_count integer) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO apalis.jobs (id, job_type, job, max_attempts, run_at)
    VALUES (apalis.generate_ulid(), queue_name, convert_to(payload::text, 'UTF8'), max_attempt_count, now());
END $$;

-- apalis retries a failed job as soon as its run_at has passed.
CREATE FUNCTION delay_job(job_id text, delay_seconds integer) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    UPDATE apalis.jobs SET run_at = now() + make_interval(secs => delay_seconds) WHERE id = job_id;
END $$;

CREATE FUNCTION delete_finished_jobs(retention interval) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM apalis.jobs
    WHERE done_at < now() - retention
        AND (status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts));
    DELETE FROM apalis.workers
    WHERE last_seen < now() - retention
        AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id);
END $$;
