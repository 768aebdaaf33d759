-- +goose Up

CREATE TABLE library_entries (
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    work_id        uuid NOT NULL REFERENCES works ON DELETE CASCADE,
    saved_at       timestamptz NOT NULL,
    last_opened_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, work_id)
);
CREATE INDEX library_entries_last_opened_idx ON library_entries (user_id, last_opened_at, work_id);
CREATE INDEX library_entries_work_id_idx ON library_entries (work_id);

-- chapter_id has no foreign key: after a chapter is purged, chapter_index finds the nearest one.
CREATE TABLE reading_progress (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    work_id       uuid NOT NULL REFERENCES works ON DELETE CASCADE,
    chapter_id    uuid NOT NULL,
    chapter_index integer NOT NULL,
    offset_pct    double precision NOT NULL CHECK (offset_pct BETWEEN 0 AND 100),
    anchor_text   text NOT NULL,
    updated_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, work_id)
);
CREATE INDEX reading_progress_updated_idx ON reading_progress (user_id, updated_at, work_id);
CREATE INDEX reading_progress_work_id_idx ON reading_progress (work_id);

CREATE TABLE ratings (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    work_id    uuid NOT NULL REFERENCES works ON DELETE CASCADE,
    stars      double precision NOT NULL CHECK (stars BETWEEN 0.5 AND 5 AND stars * 2 = round(stars * 2)),
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, work_id)
);
CREATE INDEX ratings_work_id_idx ON ratings (work_id);

-- reader_id becomes NULL when the reader deletes their account, so the author's totals stay.
CREATE TABLE read_events (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    work_id    uuid NOT NULL REFERENCES works ON DELETE CASCADE,
    chapter_id uuid REFERENCES chapters ON DELETE SET NULL,
    reader_id  uuid REFERENCES users ON DELETE SET NULL,
    day        date NOT NULL,
    UNIQUE (chapter_id, reader_id, day)
);
CREATE INDEX read_events_reader_idx ON read_events (reader_id, work_id, chapter_id);
CREATE INDEX read_events_work_id_idx ON read_events (work_id);
-- One popular work can hold most rows. With that statistic, deleting any other work would scan the table.
ALTER TABLE read_events ALTER work_id SET (n_distinct = -0.001), ALTER chapter_id SET (n_distinct = -0.001);

-- Analytics reads these totals instead of counting read_events. read_counts is indexed by the day of the month,
-- so that a 90-day report and its previous period read 7 rows per work instead of 180.
CREATE TABLE monthly_read_totals (
    work_id     uuid NOT NULL REFERENCES works ON DELETE CASCADE,
    month       date NOT NULL CHECK (extract(day FROM month) = 1),
    read_counts integer[] NOT NULL DEFAULT array_fill(0, ARRAY[31]),
    PRIMARY KEY (work_id, month)
);

CREATE TABLE chapter_read_totals (
    chapter_id uuid PRIMARY KEY REFERENCES chapters ON DELETE CASCADE,
    read_count integer NOT NULL
);

-- +goose StatementBegin
CREATE FUNCTION count_reads() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    reads record;
BEGIN
    FOR reads IN
        SELECT work_id, date_trunc('month', day)::date AS month, extract(day FROM day)::integer AS day_of_month,
            count(*) AS read_count
        FROM inserted_reads GROUP BY work_id, day
    LOOP
        INSERT INTO monthly_read_totals (work_id, month) VALUES (reads.work_id, reads.month) ON CONFLICT DO NOTHING;
        UPDATE monthly_read_totals SET read_counts[reads.day_of_month] = read_counts[reads.day_of_month] + reads.read_count
        WHERE work_id = reads.work_id AND month = reads.month;
    END LOOP;

    INSERT INTO chapter_read_totals AS totals
    SELECT chapter_id, count(*) FROM inserted_reads GROUP BY chapter_id
    ON CONFLICT (chapter_id) DO UPDATE SET read_count = totals.read_count + excluded.read_count;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER count_reads AFTER INSERT ON read_events
    REFERENCING NEW TABLE AS inserted_reads FOR EACH STATEMENT EXECUTE FUNCTION count_reads();

-- +goose StatementBegin
CREATE FUNCTION add_rating_to_counters(rated_work_id uuid, stars double precision, delta integer)
RETURNS void LANGUAGE sql AS $$
    UPDATE works SET
        rating_sum = rating_sum + delta * stars,
        rating_count = rating_count + delta,
        rating_histogram[(stars * 2)::integer] = rating_histogram[(stars * 2)::integer] + delta
    WHERE id = rated_work_id;
$$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION count_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        PERFORM add_rating_to_counters(OLD.work_id, OLD.stars, -1);
    END IF;
    IF TG_OP <> 'DELETE' THEN
        PERFORM add_rating_to_counters(NEW.work_id, NEW.stars, 1);
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER count_ratings AFTER INSERT OR UPDATE OF stars OR DELETE ON ratings
    FOR EACH ROW EXECUTE FUNCTION count_ratings();

-- +goose StatementBegin
CREATE FUNCTION count_saves() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE works SET save_count = save_count + 1 WHERE id = NEW.work_id;
    ELSE
        UPDATE works SET save_count = save_count - 1 WHERE id = OLD.work_id;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER count_saves AFTER INSERT OR DELETE ON library_entries
    FOR EACH ROW EXECUTE FUNCTION count_saves();

-- +goose Down
DROP TABLE chapter_read_totals, monthly_read_totals, read_events, ratings, reading_progress, library_entries;
DROP FUNCTION count_saves, count_ratings, add_rating_to_counters, count_reads;
