CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    tries integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);

CREATE TABLE businesses (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    vat_number text NOT NULL,
    management_emails text[] NOT NULL DEFAULT '{}',
    time_zone text NOT NULL DEFAULT 'UTC',
    invite_code char(8) NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE members (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    email text NOT NULL,
    role text NOT NULL CHECK (role IN ('manager', 'receiver')),
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (business_id, id)
);

CREATE TABLE deletion_requests (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    requested_at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'done'))
);
CREATE UNIQUE INDEX ON deletion_requests (user_id) WHERE status = 'open';
