CREATE TYPE user_language AS ENUM ('en', 'fil');
CREATE TYPE space_kind AS ENUM ('personal', 'group');
CREATE TYPE group_purpose AS ENUM ('business', 'family', 'friends', 'savings_club');
-- In ascending order of rights, so `role >= 'add'` is meaningful.
CREATE TYPE member_role AS ENUM ('view', 'add', 'manage');
CREATE TYPE membership_status AS ENUM ('active', 'removed');

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    -- NULL until profile setup.
    nickname text CHECK (char_length(nickname) BETWEEN 1 AND 30),
    time_zone text NOT NULL,
    language user_language NOT NULL,
    created_at timestamptz NOT NULL
);

-- Each upload gets a new id, so the content at a photo's URL never changes.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    jpeg bytea NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

-- One row an address. It outlives its code, because it carries the daily limits.
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    -- NULL once the code is used, or when its email could not be sent.
    code_hash text,
    issued_at timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    window_started_at timestamptz NOT NULL,
    window_attempt_count integer NOT NULL DEFAULT 0
);

CREATE TABLE spaces (
    id uuid PRIMARY KEY,
    kind space_kind NOT NULL,
    name text NOT NULL,
    purpose group_purpose,
    time_zone text NOT NULL,
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    version integer NOT NULL DEFAULT 1,
    -- The person who saved the current version.
    edited_by uuid,
    created_at timestamptz NOT NULL,
    CHECK ((kind = 'group') = (purpose IS NOT NULL))
);
CREATE INDEX spaces_owner_id_idx ON spaces (owner_id);
CREATE UNIQUE INDEX spaces_personal_owner_key ON spaces (owner_id) WHERE kind = 'personal';

CREATE TABLE people (
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    id uuid NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    -- Shown only while `user_id` is NULL; a linked person has the user's nickname.
    name text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (space_id, id),
    UNIQUE (user_id, space_id),
    CHECK (user_id IS NOT NULL OR name IS NOT NULL)
);

ALTER TABLE spaces ADD FOREIGN KEY (id, edited_by) REFERENCES people (space_id, id)
    ON DELETE SET NULL (edited_by);

CREATE TABLE memberships (
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    person_id uuid NOT NULL,
    -- NULL after account deletion; the row keeps the join and removal dates.
    user_id uuid REFERENCES users ON DELETE SET NULL,
    role member_role NOT NULL,
    status membership_status NOT NULL DEFAULT 'active',
    joined_at timestamptz NOT NULL,
    removed_at timestamptz,
    PRIMARY KEY (space_id, person_id),
    UNIQUE (user_id, space_id),
    FOREIGN KEY (space_id, person_id) REFERENCES people (space_id, id) ON DELETE CASCADE,
    CHECK ((status = 'removed') = (removed_at IS NOT NULL)),
    CHECK (status = 'removed' OR user_id IS NOT NULL)
);

-- A former member's photo is no longer visible to the group, so it is left out.
CREATE VIEW person_summaries AS
SELECT people.space_id,
       people.id,
       people.user_id,
       coalesce(users.nickname, people.name, '') AS name,
       photos.id AS photo_id
FROM people
LEFT JOIN users ON users.id = people.user_id
LEFT JOIN memberships ON memberships.space_id = people.space_id
    AND memberships.person_id = people.id
    AND memberships.status = 'active'
LEFT JOIN photos ON photos.user_id = memberships.user_id;
