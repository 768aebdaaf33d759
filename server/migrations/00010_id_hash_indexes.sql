-- +goose NO TRANSACTION
-- +goose Up

-- An interrupted build leaves an invalid index behind.
DROP INDEX IF EXISTS works_id_hash_idx, users_id_hash_idx;

-- The Library's filter looks up the work and the author of every entry. A hash index finds an id in one page at
-- any table size, while the primary key gets deeper as the table grows.
CREATE INDEX CONCURRENTLY works_id_hash_idx ON works USING hash (id);
CREATE INDEX CONCURRENTLY users_id_hash_idx ON users USING hash (id);

-- +goose Down
DROP INDEX works_id_hash_idx, users_id_hash_idx;
