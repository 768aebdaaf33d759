-- +goose Up

-- A claim outlives its work and its parties, whose columns become NULL.
CREATE TABLE claims (
    id              uuid PRIMARY KEY,
    kind            text NOT NULL CHECK (kind IN ('copyright', 'wrong_rating', 'missing_warning', 'abuse', 'spam')),
    -- A report on an author has no work_id until a moderator takes one of the author's works down.
    is_about_author boolean NOT NULL,
    -- The check is deferred because deleting the author can update this row before work_id becomes NULL:
    -- foreign keys act in the order of their creation, which restoring a dump changes.
    work_id         uuid REFERENCES works ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    author_id       uuid REFERENCES users ON DELETE SET NULL,
    claimant_id     uuid REFERENCES users ON DELETE SET NULL,
    description     text NOT NULL CHECK (char_length(description) BETWEEN 20 AND 5000),
    original_source text NOT NULL,
    state           text NOT NULL
        CHECK (state IN ('open', 'dismissed', 'taken_down', 'appealed', 'reinstated', 'upheld')),
    appeal_text     text,
    decided_by      uuid REFERENCES users ON DELETE SET NULL,
    taken_down_at   timestamptz,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    CHECK (claimant_id <> author_id),
    CHECK (state IN ('open', 'dismissed') OR taken_down_at IS NOT NULL)
);
CREATE UNIQUE INDEX claims_open_work_idx ON claims (claimant_id, work_id) WHERE state = 'open';
CREATE UNIQUE INDEX claims_open_author_idx ON claims (claimant_id, author_id) WHERE state = 'open' AND is_about_author;
CREATE INDEX claims_work_id_idx ON claims (work_id);
CREATE INDEX claims_author_id_idx ON claims (author_id, created_at, id);
CREATE INDEX claims_claimant_id_idx ON claims (claimant_id, created_at, id);
CREATE INDEX claims_decided_by_idx ON claims (decided_by);
CREATE INDEX claims_queue_idx ON claims (updated_at, id) WHERE state IN ('open', 'appealed');

-- The timeline of a claim: one row for each state that it has entered.
CREATE TABLE claim_events (
    id       bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    claim_id uuid NOT NULL REFERENCES claims ON DELETE CASCADE,
    state    text NOT NULL,
    reason   text,
    at       timestamptz NOT NULL,
    UNIQUE (claim_id, state)
);

-- Email to authors, written with the decision and deleted once it is sent.
CREATE TABLE claim_notices (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id    uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    recipient     text NOT NULL,
    subject       text NOT NULL,
    text          text NOT NULL,
    attempt_at    timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0
);
CREATE INDEX claim_notices_account_id_idx ON claim_notices (account_id);
CREATE INDEX claim_notices_attempt_at_idx ON claim_notices (attempt_at);

-- +goose Down
DROP TABLE claim_notices, claim_events, claims;
