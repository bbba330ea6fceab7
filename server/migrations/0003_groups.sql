ALTER TABLE people
    -- The name in the creating request, to recognize its retry after a rename.
    ADD COLUMN initial_name text,
    ADD COLUMN version integer NOT NULL DEFAULT 1,
    ADD COLUMN edited_by uuid,
    ADD FOREIGN KEY (space_id, edited_by) REFERENCES people (space_id, id);

CREATE TYPE invite_kind AS ENUM ('email', 'one_person', 'ask_to_join');
CREATE TYPE invite_status AS ENUM ('open', 'used', 'revoked');

CREATE TABLE invites (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    kind invite_kind NOT NULL,
    role member_role NOT NULL,
    email text,
    token_hash bytea NOT NULL UNIQUE,
    -- Kept only when the token grants no access by itself, so that managers can display it again.
    token text,
    status invite_status NOT NULL DEFAULT 'open',
    created_by uuid NOT NULL,
    used_by uuid,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (space_id, created_by) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, used_by) REFERENCES people (space_id, id),
    CHECK ((kind = 'email') = (email IS NOT NULL)),
    CHECK ((kind = 'ask_to_join') = (token IS NOT NULL))
);
CREATE INDEX invites_space_index ON invites (space_id, expires_at);
CREATE INDEX invites_email_index ON invites (email) WHERE email IS NOT NULL;

-- Apart from `invites`, so that deleting a group does not reset the sender's daily limit.
CREATE TABLE invite_email_counts (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    window_started_at timestamptz NOT NULL,
    email_count integer NOT NULL
);

CREATE TYPE join_request_status AS ENUM ('pending', 'approved', 'denied');

CREATE TABLE join_requests (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The invite's role, which the approver may change.
    suggested_role member_role NOT NULL,
    status join_request_status NOT NULL DEFAULT 'pending',
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX join_requests_pending_key ON join_requests (space_id, user_id) WHERE status = 'pending';
CREATE INDEX join_requests_user_index ON join_requests (user_id);

CREATE TYPE activity_kind AS ENUM (
    'joined', 'role_changed', 'removed', 'left', 'account_deleted', 'person_linked',
    'balance_corrected', 'entry_reversed', 'entry_cancelled'
);

CREATE TABLE membership_events (
    sequence bigint PRIMARY KEY DEFAULT nextval('ledger_sequence'),
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    kind activity_kind NOT NULL,
    actor_id uuid NOT NULL,
    person_id uuid NOT NULL,
    role member_role,
    occurred_at timestamptz NOT NULL,
    FOREIGN KEY (space_id, actor_id) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, person_id) REFERENCES people (space_id, id)
);
CREATE INDEX membership_events_space_index ON membership_events (space_id, occurred_at, sequence);

-- Corrections, reversals and cancellations are read from the entries, so the log cannot miss one.
CREATE VIEW activity_log AS
SELECT space_id, occurred_at, sequence, kind, actor_id, person_id, role, NULL::uuid AS entry_id
FROM membership_events
UNION ALL
SELECT space_id, created_at, sequence, 'balance_corrected', created_by, NULL, NULL, id
FROM entries
WHERE type = 'adjustment' AND balance_count_id IS NULL AND reversed_entry_id IS NULL
UNION ALL
-- A posting is reversed as a whole, so its first entry stands for it. The negated sequence differs
-- from that of the same entry's correction or cancellation.
SELECT space_id, reversed_at, -sequence, 'entry_reversed', reversed_by, NULL, NULL, id
FROM entries
WHERE reversed_at IS NOT NULL AND id = posting_id
UNION ALL
SELECT space_id, cancelled_at, sequence, 'entry_cancelled', cancelled_by, NULL, NULL, id
FROM entries
WHERE cancelled_at IS NOT NULL;

CREATE INDEX entries_reversed_at_index ON entries (space_id, reversed_at) WHERE reversed_at IS NOT NULL;
CREATE INDEX entries_cancelled_at_index ON entries (space_id, cancelled_at) WHERE cancelled_at IS NOT NULL;
