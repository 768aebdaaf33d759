-- +goose NO TRANSACTION
-- +goose Up

-- Each statement commits by itself and can be repeated. One transaction would lock all these tables,
-- and could deadlock with a running instance.
CREATE OR REPLACE TRIGGER log_row_change AFTER UPDATE OR DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION log_row_change();
CREATE OR REPLACE TRIGGER log_row_change AFTER UPDATE OR DELETE ON users FOR EACH ROW EXECUTE FUNCTION log_row_change();
CREATE OR REPLACE TRIGGER log_row_change AFTER UPDATE OR DELETE ON works FOR EACH ROW EXECUTE FUNCTION log_row_change();
-- A push changes the working copy only, which is never cached.
CREATE OR REPLACE TRIGGER log_row_change AFTER DELETE OR UPDATE OF
    work_id, published, published_title, published_body, published_word_count, published_hash, deleted_at
    ON chapters FOR EACH ROW EXECUTE FUNCTION log_row_change();

CREATE OR REPLACE TRIGGER log_onboarding AFTER INSERT ON users FOR EACH ROW EXECUTE FUNCTION log_onboarding();
CREATE OR REPLACE TRIGGER log_block_change AFTER INSERT OR DELETE ON author_blocks FOR EACH ROW EXECUTE FUNCTION log_block_change();
CREATE OR REPLACE TRIGGER log_listing_change AFTER INSERT OR UPDATE ON works
    FOR EACH ROW WHEN (NEW.visibility = 'published') EXECUTE FUNCTION log_listing_change();

-- A search document changes without its work when its author is renamed, and when ranks are refreshed.
CREATE OR REPLACE TRIGGER log_rename AFTER UPDATE OF display_name ON users
    FOR EACH ROW WHEN (OLD.display_name <> NEW.display_name) EXECUTE FUNCTION log_tag('search');
CREATE OR REPLACE TRIGGER log_ranks AFTER UPDATE OF tier, popularity OR TRUNCATE ON work_search_documents EXECUTE FUNCTION log_tag('search');

-- Truncating accounts, users or works cascades to one of these tables.
CREATE OR REPLACE TRIGGER log_truncation AFTER TRUNCATE ON sessions EXECUTE FUNCTION log_tag('all');
CREATE OR REPLACE TRIGGER log_truncation AFTER TRUNCATE ON author_blocks EXECUTE FUNCTION log_tag('all');
CREATE OR REPLACE TRIGGER log_truncation AFTER TRUNCATE ON chapters EXECUTE FUNCTION log_tag('all');

-- +goose Down
-- Dropping the functions in the previous migration drops the triggers.
