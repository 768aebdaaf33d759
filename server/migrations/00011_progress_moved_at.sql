-- +goose Up

-- Set when the position comes from entering the Reader: the time of the last move that the device knew of.
-- It is NULL when the position is itself a move, made at updated_at.
ALTER TABLE reading_progress ADD moved_at timestamptz;

-- +goose Down
ALTER TABLE reading_progress DROP moved_at;
