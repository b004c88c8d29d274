-- +goose Up

-- One row. Its id namespaces the Redis queue and channel of this database.
CREATE TABLE deployment (
    id uuid PRIMARY KEY
);
INSERT INTO deployment (id) VALUES (gen_random_uuid());

CREATE TABLE accounts (
    id     uuid PRIMARY KEY,
    email  text NOT NULL UNIQUE,
    key_id text
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

-- Rows outlive their codes because the rate limits are computed from them.
CREATE TABLE sign_in_requests (
    id                   bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email                text NOT NULL,
    client_ip_hmac       bytea NOT NULL,
    code_hmac            bytea,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    requested_at         timestamptz NOT NULL,
    expires_at           timestamptz NOT NULL,
    sent_at              timestamptz,
    used_at              timestamptz
);
CREATE INDEX sign_in_requests_email ON sign_in_requests (email, id);
CREATE INDEX sign_in_requests_client_ip ON sign_in_requests (client_ip_hmac, requested_at);

CREATE TABLE sync_counters (
    account_id    uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    type          text COLLATE "C" NOT NULL CHECK (type IN ('tasks', 'checkins', 'plan', 'journal')),
    last_sequence bigint NOT NULL,
    stored_bytes  bigint NOT NULL,
    PRIMARY KEY (account_id, type)
);

CREATE TABLE records (
    account_id uuid NOT NULL,
    id         uuid NOT NULL,
    sequence   bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    type       text COLLATE "C" NOT NULL,
    payload    bytea NOT NULL,
    PRIMARY KEY (account_id, type, id),
    FOREIGN KEY (account_id, type) REFERENCES sync_counters ON DELETE CASCADE
);
CREATE UNIQUE INDEX records_sequence ON records (account_id, type, sequence);
-- Ciphertext is incompressible, so skip the compression attempt.
ALTER TABLE records ALTER COLUMN payload SET STORAGE EXTERNAL;

-- +goose Down
DROP TABLE records, sync_counters, sign_in_requests, sessions, accounts, deployment;
