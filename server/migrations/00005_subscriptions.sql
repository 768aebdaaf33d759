-- +goose Up

-- The primary key binds a store subscription to one account.
CREATE TABLE subscriptions (
    store_subscription_id text PRIMARY KEY,
    user_id               uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX subscriptions_user_id_idx ON subscriptions (user_id);

-- +goose Down
DROP TABLE subscriptions;
