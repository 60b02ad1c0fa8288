CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

-- Anyone can ask for a code for any address, so the address is kept only as a hash.
CREATE TABLE sign_in_codes (
    address_hash text PRIMARY KEY,
    salt text NOT NULL,
    code_hash text NOT NULL,
    tries integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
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
    country char(2),
    management_emails text[] NOT NULL DEFAULT '{}',
    time_zone text NOT NULL DEFAULT 'UTC',
    invite_code char(8) NOT NULL UNIQUE,
    erasure_count integer NOT NULL DEFAULT 0,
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

-- Tells an erasure where else a user's work is.
CREATE TABLE past_members (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    left_at timestamptz NOT NULL,
    was_removed boolean NOT NULL,
    PRIMARY KEY (business_id, user_id)
);
CREATE INDEX ON past_members (user_id);

-- A request outlives its user. `farewell_address` is set only from the erasure until its last mail.
CREATE TABLE deletion_requests (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE,
    requested_at timestamptz NOT NULL,
    due_at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'done')),
    successor_id uuid,
    is_confirmed boolean NOT NULL DEFAULT false,
    farewell_address text
);
