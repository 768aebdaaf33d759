-- +goose Up

CREATE TABLE covers (
    key         text PRIMARY KEY,
    uploader_id uuid REFERENCES users ON DELETE SET NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX covers_uploader_id_idx ON covers (uploader_id);

CREATE TABLE works (
    id                         uuid PRIMARY KEY,
    author_id                  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title                      text NOT NULL DEFAULT '' CHECK (char_length(title) <= 120),
    summary                    text NOT NULL DEFAULT '' CHECK (char_length(summary) <= 2000),
    category                   text CHECK (category IN (
        'fantasy', 'romance', 'mystery', 'science_fiction', 'horror', 'thriller', 'adventure', 'historical',
        'contemporary', 'literary', 'young_adult', 'paranormal', 'humor', 'poetry', 'short_stories')),
    language                   text CHECK (language ~ '^[a-z]{2}$'),
    content_rating             text CHECK (content_rating IN ('general', 'teen', 'mature')),
    warnings                   text[] NOT NULL DEFAULT '{}'
        CHECK (warnings <@ ARRAY['violence', 'sexual_content', 'self_harm', 'substance_use', 'other']),
    cover_key                  text REFERENCES covers,
    completion                 text NOT NULL DEFAULT 'ongoing' CHECK (completion IN ('ongoing', 'complete')),
    visibility                 text NOT NULL DEFAULT 'draft'
        CHECK (visibility IN ('draft', 'published', 'unpublished', 'taken_down')),
    visibility_before_takedown text CHECK (visibility_before_takedown IN ('draft', 'published', 'unpublished')),
    first_published_at         timestamptz,
    last_chapter_published_at  timestamptz,
    published_chapter_count    integer NOT NULL DEFAULT 0 CHECK (published_chapter_count >= 0),
    published_word_count       integer NOT NULL DEFAULT 0,
    -- Triggers on ratings and library_entries maintain these four columns.
    rating_sum                 double precision NOT NULL DEFAULT 0,
    rating_count               integer NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
    rating_histogram           integer[] NOT NULL DEFAULT '{0,0,0,0,0,0,0,0,0,0}',
    save_count                 integer NOT NULL DEFAULT 0 CHECK (save_count >= 0),
    created_at                 timestamptz NOT NULL,
    updated_at                 timestamptz NOT NULL,
    deleted_at                 timestamptz,
    CONSTRAINT works_published_metadata_check CHECK (visibility <> 'published' OR (
        title <> '' AND category IS NOT NULL AND language IS NOT NULL AND content_rating IS NOT NULL))
);
CREATE INDEX works_author_id_idx ON works (author_id, created_at, id);
CREATE UNIQUE INDEX works_cover_key_idx ON works (cover_key) WHERE cover_key IS NOT NULL;
CREATE INDEX works_deleted_at_idx ON works (deleted_at) WHERE deleted_at IS NOT NULL;

-- title and body are the working copy. Readers get the published_ columns only.
CREATE TABLE chapters (
    id                   uuid PRIMARY KEY,
    work_id              uuid NOT NULL REFERENCES works ON DELETE CASCADE,
    index                integer NOT NULL CHECK (index >= 0),
    title                text NOT NULL CHECK (char_length(title) <= 200),
    body                 text COMPRESSION lz4 NOT NULL,
    word_count           integer NOT NULL,
    revision             integer NOT NULL CHECK (revision > 0),
    -- These two columns let a push decide on a snapshot without reading the previous body.
    body_samples         text[] NOT NULL DEFAULT '{}',
    snapshot_at          timestamptz,
    published            boolean NOT NULL DEFAULT false,
    published_at         timestamptz,
    published_revision   integer,
    published_title      text NOT NULL DEFAULT '',
    published_body       text COMPRESSION lz4 NOT NULL DEFAULT '',
    published_word_count integer NOT NULL DEFAULT 0,
    published_hash       text NOT NULL DEFAULT '',
    updated_at           timestamptz NOT NULL,
    deleted_at           timestamptz,
    UNIQUE (work_id, index) DEFERRABLE,
    CHECK (NOT published OR published_revision IS NOT NULL)
) WITH (fillfactor = 80);
CREATE INDEX chapters_published_at_idx ON chapters (work_id, published_at) INCLUDE (index)
    WHERE published AND deleted_at IS NULL;
CREATE INDEX chapters_deleted_at_idx ON chapters (deleted_at) WHERE deleted_at IS NOT NULL;

-- The result of each accepted push, for answering a repeat.
CREATE TABLE chapter_mutations (
    chapter_id  uuid NOT NULL REFERENCES chapters ON DELETE CASCADE,
    mutation_id uuid NOT NULL,
    revision    integer NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (chapter_id, mutation_id)
);
CREATE INDEX chapter_mutations_created_at_idx ON chapter_mutations USING brin (created_at);

-- revision is NULL for a text that the device sent as a snapshot.
CREATE TABLE chapter_versions (
    id          uuid PRIMARY KEY,
    chapter_id  uuid NOT NULL REFERENCES chapters ON DELETE CASCADE,
    revision    integer,
    title       text NOT NULL CHECK (char_length(title) <= 200),
    body        text COMPRESSION lz4 NOT NULL,
    word_count  integer NOT NULL,
    reason      text NOT NULL CHECK (reason IN ('autosave', 'large_deletion', 'publish', 'conflict', 'restore')),
    -- Thinning sets is_retained on the snapshots that it keeps, so that it examines each one once.
    is_retained boolean NOT NULL DEFAULT false,
    created_at  timestamptz NOT NULL
);
CREATE INDEX chapter_versions_chapter_id_idx ON chapter_versions (chapter_id, created_at, id);
CREATE INDEX chapter_versions_thinning_idx ON chapter_versions (created_at)
    WHERE NOT is_retained AND reason NOT IN ('publish', 'conflict');

CREATE TABLE chapter_schedules (
    chapter_id   uuid PRIMARY KEY REFERENCES chapters ON DELETE CASCADE,
    work_id      uuid NOT NULL REFERENCES works ON DELETE CASCADE,
    scheduled_at timestamptz NOT NULL,
    revision     integer NOT NULL,
    title        text NOT NULL,
    body         text COMPRESSION lz4 NOT NULL
);
CREATE INDEX chapter_schedules_work_id_idx ON chapter_schedules (work_id, scheduled_at);
CREATE INDEX chapter_schedules_scheduled_at_idx ON chapter_schedules (scheduled_at);

-- chapter_id has no foreign key, so that a record outlives a purged chapter.
CREATE TABLE publication_records (
    id               uuid PRIMARY KEY,
    work_id          uuid NOT NULL REFERENCES works ON DELETE CASCADE,
    chapter_id       uuid,
    chapter_title    text,
    action           text NOT NULL CHECK (action IN ('publish', 'update', 'unpublish', 'takedown', 'reinstate')),
    rights_confirmed boolean NOT NULL,
    at               timestamptz NOT NULL,
    content_hash     text NOT NULL CHECK (content_hash ~ '^[0-9a-f]{64}$')
);
CREATE INDEX publication_records_work_id_idx ON publication_records (work_id, at, id);

-- +goose Down
DROP TABLE publication_records, chapter_schedules, chapter_versions, chapter_mutations, chapters, works, covers;
