CREATE TYPE club_order_method AS ENUM ('chosen', 'drawn');

-- A cycle is never deleted, so a lot cannot be drawn again unnoticed.
CREATE TABLE club_cycles (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    -- Counts the space's cycles from 1.
    number integer NOT NULL,
    -- For each slot in each round.
    contribution_centavos bigint NOT NULL CHECK (contribution_centavos > 0),
    frequency frequency NOT NULL,
    start_date date NOT NULL,
    order_method club_order_method NOT NULL,
    -- Of the creating request, to recognize its retry after a draw or a swap.
    content_hash bytea NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    finished_at timestamptz,
    UNIQUE (space_id, id),
    UNIQUE (space_id, number),
    FOREIGN KEY (space_id, created_by) REFERENCES people (space_id, id)
);
CREATE UNIQUE INDEX club_cycles_active_key ON club_cycles (space_id) WHERE finished_at IS NULL;

-- Who receives each round.
CREATE TABLE club_slots (
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    cycle_id uuid NOT NULL,
    round_number integer NOT NULL CHECK (round_number > 0),
    person_id uuid NOT NULL,
    PRIMARY KEY (cycle_id, round_number),
    FOREIGN KEY (space_id, cycle_id) REFERENCES club_cycles (space_id, id) ON DELETE CASCADE,
    FOREIGN KEY (space_id, person_id) REFERENCES people (space_id, id)
);
CREATE INDEX club_slots_space_index ON club_slots (space_id, person_id);

-- Each person column names who held that round before the swap.
CREATE TABLE club_swaps (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    cycle_id uuid NOT NULL,
    first_round_number integer NOT NULL,
    first_person_id uuid NOT NULL,
    second_round_number integer NOT NULL,
    second_person_id uuid NOT NULL,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (space_id, cycle_id) REFERENCES club_cycles (space_id, id) ON DELETE CASCADE,
    FOREIGN KEY (space_id, first_person_id) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, second_person_id) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, created_by) REFERENCES people (space_id, id)
);
CREATE INDEX club_swaps_cycle_index ON club_swaps (space_id, cycle_id, sequence);

-- Marks a transfer as a contribution or a payout. The entry holds the person, the amount and
-- whether it is reversed.
CREATE TABLE club_payments (
    entry_id uuid PRIMARY KEY,
    space_id uuid NOT NULL,
    cycle_id uuid NOT NULL,
    -- Null for a contribution, which pays the person's earliest unpaid rounds.
    payout_round_number integer,
    FOREIGN KEY (space_id, entry_id) REFERENCES entries (space_id, id) ON DELETE CASCADE,
    FOREIGN KEY (space_id, cycle_id) REFERENCES club_cycles (space_id, id) ON DELETE CASCADE
);
CREATE INDEX club_payments_cycle_index ON club_payments (cycle_id, payout_round_number) INCLUDE (entry_id);
-- Without it, summing a long cycle's contributions scans every entry.
CREATE INDEX entries_person_transfer_index ON entries (space_id, id) INCLUDE (person_id, amount_centavos)
    WHERE type = 'transfer' AND person_id IS NOT NULL AND is_active;

CREATE TRIGGER expire_reminders AFTER INSERT OR UPDATE ON club_cycles
    FOR EACH ROW EXECUTE FUNCTION expire_space_reminders();
CREATE TRIGGER expire_reminders AFTER UPDATE ON club_slots
    FOR EACH ROW EXECUTE FUNCTION expire_space_reminders();
CREATE TRIGGER expire_reminders AFTER INSERT ON club_payments
    FOR EACH ROW EXECUTE FUNCTION expire_space_reminders();
