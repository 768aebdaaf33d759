-- +goose Up

-- An account is a way to sign in. It gets its users row when onboarding completes.
CREATE TABLE accounts (
    id         uuid PRIMARY KEY,
    email      text UNIQUE CHECK (email = lower(email)),
    created_at timestamptz NOT NULL
);

CREATE TABLE users (
    id                uuid PRIMARY KEY,
    auth_id           uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
    birth_date        date NOT NULL,
    handle            text NOT NULL UNIQUE CHECK (handle ~ '^[a-z0-9_]{3,30}$'),
    display_name      text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 50),
    bio               text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 500),
    reading_languages text[] NOT NULL CHECK (cardinality(reading_languages) > 0),
    hidden_warnings   text[] NOT NULL DEFAULT '{}',
    hide_mature       boolean NOT NULL DEFAULT false,
    role              text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
    pro_until         timestamptz,
    terms_accepted_at timestamptz NOT NULL,
    created_at        timestamptz NOT NULL
);
CREATE INDEX users_moderators_idx ON users (id) WHERE role = 'moderator';

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id_idx ON sessions (account_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

CREATE TABLE identities (
    provider                text NOT NULL CHECK (provider IN ('google', 'apple')),
    subject                 text NOT NULL,
    account_id              uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    encrypted_refresh_token bytea,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_account_id_idx ON identities (account_id);

-- The refresh tokens of deleted accounts, until Apple has confirmed their revocation.
CREATE TABLE apple_revocations (
    id                      bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    encrypted_refresh_token bytea NOT NULL,
    attempt_at              timestamptz NOT NULL,
    attempt_count           integer NOT NULL DEFAULT 0
);
CREATE INDEX apple_revocations_attempt_at_idx ON apple_revocations (attempt_at);

-- A row outlives its code, because the limits per address count rows. Both hashes are keyed.
CREATE TABLE email_codes (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email_hash    bytea NOT NULL,
    code_hash     bytea NOT NULL,
    failure_count integer NOT NULL,
    is_used       boolean NOT NULL,
    created_at    timestamptz NOT NULL
);
CREATE INDEX email_codes_email_hash_idx ON email_codes (email_hash);
CREATE INDEX email_codes_created_at_idx ON email_codes (created_at);

CREATE TABLE author_blocks (
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (user_id, author_id),
    CHECK (user_id <> author_id)
);
CREATE INDEX author_blocks_author_id_idx ON author_blocks (author_id);

-- +goose Down
DROP TABLE author_blocks, email_codes, apple_revocations, identities, sessions, users, accounts;
