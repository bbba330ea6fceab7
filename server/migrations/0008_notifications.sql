-- Reminders

CREATE TYPE reminder_kind AS ENUM (
    'bill', 'receivable', 'loan_to_pay', 'loan_to_collect', 'pay_day', 'club_contribution'
);

-- `user_id` has no foreign key here or in `notifications`: rows are written under the space lock,
-- and account deletion locks the user before the spaces, so the key's check could deadlock. Every
-- row goes with its membership, space, invite or join request.
CREATE TABLE reminders (
    -- A hash of the recipient, the subject and the due date.
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    user_id uuid NOT NULL,
    kind reminder_kind NOT NULL,
    due_date date NOT NULL,
    entry_id uuid,
    -- Whom the reminder is about, unless that is the recipient or the space.
    person_id uuid,
    amount_centavos bigint,
    fire_at timestamptz NOT NULL,
    is_sent boolean NOT NULL DEFAULT false,
    FOREIGN KEY (space_id, entry_id) REFERENCES entries (space_id, id) ON DELETE CASCADE,
    FOREIGN KEY (space_id, person_id) REFERENCES people (space_id, id) ON DELETE CASCADE
);
CREATE INDEX reminders_space_index ON reminders (space_id);
CREATE INDEX reminders_entry_index ON reminders (entry_id) WHERE entry_id IS NOT NULL;
CREATE INDEX reminders_upcoming_index ON reminders (user_id, fire_at, id) WHERE NOT is_sent;

-- When the space's reminders must be derived again: the earliest unsent `fire_at`, NULL when there
-- is none, or the epoch once a row that they derive from has changed.
ALTER TABLE spaces ADD COLUMN reminders_expire_at timestamptz;
CREATE INDEX spaces_reminders_index ON spaces (reminders_expire_at) WHERE reminders_expire_at IS NOT NULL;

CREATE FUNCTION expire_space_reminders() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE spaces SET reminders_expire_at = 'epoch'
    WHERE id = coalesce(NEW.space_id, OLD.space_id) AND reminders_expire_at IS DISTINCT FROM 'epoch';
    RETURN NULL;
END $$;

-- Every table that `load_due_items` reads has such a trigger. Its writers hold the space lock.
CREATE TRIGGER expire_reminders_on_insert AFTER INSERT ON entries
    FOR EACH ROW WHEN (NEW.due_date IS NOT NULL OR NEW.type IN ('loan', 'repayment'))
    EXECUTE FUNCTION expire_space_reminders();
CREATE TRIGGER expire_reminders AFTER UPDATE OR DELETE ON entries
    FOR EACH ROW EXECUTE FUNCTION expire_space_reminders();
CREATE TRIGGER expire_reminders AFTER INSERT OR UPDATE OF role, status ON memberships
    FOR EACH ROW EXECUTE FUNCTION expire_space_reminders();
CREATE TRIGGER expire_reminders AFTER INSERT OR UPDATE OR DELETE ON pay_rules
    FOR EACH ROW EXECUTE FUNCTION expire_space_reminders();
CREATE TRIGGER expire_reminders AFTER INSERT OR UPDATE OR DELETE ON pay_days
    FOR EACH ROW EXECUTE FUNCTION expire_space_reminders();

CREATE FUNCTION expire_user_reminders() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE spaces SET reminders_expire_at = 'epoch'
    WHERE id IN (SELECT space_id FROM memberships WHERE user_id = NEW.id AND status = 'active');
    RETURN NULL;
END $$;

CREATE TRIGGER expire_reminders AFTER UPDATE OF time_zone ON users
    FOR EACH ROW WHEN (NEW.time_zone <> OLD.time_zone) EXECUTE FUNCTION expire_user_reminders();

-- The inbox

ALTER TABLE memberships ADD COLUMN is_muted boolean NOT NULL DEFAULT false;

CREATE TYPE notification_kind AS ENUM (
    'entry', 'invitation', 'invite_accepted', 'join_request', 'join_decision', 'reminder'
);

-- A row copies no name, note or amount, and is deleted with its subject.
CREATE TABLE notifications (
    -- A reminder's row has the reminder's id.
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    user_id uuid NOT NULL,
    kind notification_kind NOT NULL,
    entry_id uuid,
    invite_id uuid REFERENCES invites ON DELETE CASCADE,
    join_request_id uuid REFERENCES join_requests ON DELETE CASCADE,
    reminder_id uuid REFERENCES reminders ON DELETE CASCADE,
    is_read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (space_id, entry_id) REFERENCES entries (space_id, id) ON DELETE CASCADE,
    CHECK (num_nonnulls(entry_id, invite_id, join_request_id, reminder_id) = 1)
);
CREATE INDEX notifications_user_index ON notifications (user_id, sequence);
CREATE INDEX notifications_unread_index ON notifications (user_id, sequence) WHERE NOT is_read;
CREATE INDEX notifications_space_index ON notifications (space_id);
CREATE INDEX notifications_created_at_index ON notifications (created_at);
CREATE INDEX notifications_entry_index ON notifications (entry_id) WHERE entry_id IS NOT NULL;
CREATE UNIQUE INDEX notifications_invite_key ON notifications (invite_id, kind) WHERE invite_id IS NOT NULL;
CREATE INDEX notifications_join_request_index ON notifications (join_request_id) WHERE join_request_id IS NOT NULL;
CREATE INDEX notifications_reminder_index ON notifications (reminder_id) WHERE reminder_id IS NOT NULL;

-- Leaves out an invitation that is closed, and a join request once its reader is not a manager.
CREATE VIEW visible_notifications AS
SELECT * FROM notifications
WHERE CASE kind
    WHEN 'invitation' THEN (SELECT status = 'open' FROM invites WHERE invites.id = invite_id)
    WHEN 'join_request' THEN (
        SELECT role = 'manage' FROM memberships
        WHERE memberships.space_id = notifications.space_id AND memberships.user_id = notifications.user_id
    )
    ELSE true
END;

-- Live events

-- The server announces a write in a space after its commit. These tables also concern users outside
-- the space, so they announce their own changes. NOTIFY in a transaction serializes the commits
-- that use it, which suits only such rare writes. The payload is a `live::Change`.
CREATE FUNCTION announce_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_row jsonb := to_jsonb(coalesce(NEW, OLD));
    affected_user_id uuid := coalesce(
        (changed_row ->> 'user_id')::uuid,
        (SELECT id FROM users WHERE email = changed_row ->> 'email')
    );
BEGIN
    IF affected_user_id IS NOT NULL THEN
        PERFORM pg_notify('changes', json_build_object('scope', json_build_object('user', affected_user_id))::text);
    END IF;
    IF changed_row ? 'space_id' THEN
        PERFORM pg_notify('changes', json_build_object('scope', json_build_object('space', changed_row -> 'space_id'))::text);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER announce_change AFTER INSERT OR DELETE OR UPDATE OF role, status ON memberships
    FOR EACH ROW EXECUTE FUNCTION announce_access_change();
CREATE TRIGGER announce_change AFTER INSERT OR DELETE OR UPDATE OF status ON invites
    FOR EACH ROW EXECUTE FUNCTION announce_access_change();
CREATE TRIGGER announce_change AFTER INSERT OR DELETE OR UPDATE OF status ON join_requests
    FOR EACH ROW EXECUTE FUNCTION announce_access_change();
CREATE TRIGGER announce_change AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION announce_access_change();
