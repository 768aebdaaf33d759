-- +goose Up

-- The Library's filter looks up the work and the author of every entry. A hash index finds an id in one page at
-- any table size, while the primary key gets deeper as the table grows.
CREATE INDEX works_id_hash_idx ON works USING hash (id);
CREATE INDEX users_id_hash_idx ON users USING hash (id);

-- +goose Down
DROP INDEX works_id_hash_idx, users_id_hash_idx;
