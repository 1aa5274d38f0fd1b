-- Queues CreateMarkupVariantsJob when an uploaded photo's markup changes, and when a photo that
-- already has markup is uploaded.
CREATE FUNCTION enqueue_markup_variants() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM enqueue_job('markup_variants', jsonb_build_object('photo_id', NEW.id), max_attempt_count => 5);
    RETURN NULL;
END $$;

CREATE TRIGGER t6_enqueue_markup_variants AFTER UPDATE OF markup, uploaded_at ON photos FOR EACH ROW
    WHEN (NEW.uploaded_at IS NOT NULL
        AND (NEW.markup <> OLD.markup OR (OLD.uploaded_at IS NULL AND NEW.markup <> '[]')))
    EXECUTE FUNCTION enqueue_markup_variants();
