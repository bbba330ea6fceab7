CREATE TYPE pay_type AS ENUM ('fixed', 'sales_share');

CREATE TABLE pay_rules (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    person_id uuid NOT NULL,
    pay_type pay_type NOT NULL,
    -- Centavos for each pay day of a fixed rule; basis points for a sales share.
    value bigint NOT NULL CHECK (value > 0 AND (pay_type = 'fixed' OR value <= 10000)),
    frequency frequency NOT NULL,
    start_date date NOT NULL,
    -- No pay day falls after this date. Null while the rule is active.
    end_date date,
    version integer NOT NULL DEFAULT 1,
    edited_by uuid NOT NULL,
    UNIQUE (space_id, id),
    FOREIGN KEY (space_id, person_id) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, edited_by) REFERENCES people (space_id, id)
);

-- A pay day gets its row when it is first confirmed or skipped. Later ones follow from the schedule.
CREATE TABLE pay_days (
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    pay_rule_id uuid NOT NULL,
    -- The last day of the period.
    pay_date date NOT NULL,
    period_start_date date NOT NULL,
    -- Stored for fixed and skipped pay days too, so that no later sales share counts these sales.
    sales_base_centavos bigint NOT NULL CHECK (sales_base_centavos >= 0),
    gross_centavos bigint NOT NULL,
    deduction_centavos bigint NOT NULL CHECK (deduction_centavos BETWEEN 0 AND gross_centavos),
    -- The first entry of the confirming posting. Undo and reversal set it to null.
    entry_id uuid UNIQUE,
    is_skipped boolean NOT NULL CHECK (NOT is_skipped OR entry_id IS NULL),
    -- Due again, after an undo, a reversal or a withdrawn skip. The amounts are then obsolete.
    is_open boolean NOT NULL GENERATED ALWAYS AS (entry_id IS NULL AND NOT is_skipped) STORED,
    sequence bigint NOT NULL DEFAULT nextval('ledger_sequence'),
    PRIMARY KEY (pay_rule_id, pay_date),
    FOREIGN KEY (space_id, pay_rule_id) REFERENCES pay_rules (space_id, id) ON DELETE CASCADE,
    FOREIGN KEY (space_id, entry_id) REFERENCES entries (space_id, id) ON DELETE SET NULL (entry_id)
);
CREATE INDEX pay_days_history_index ON pay_days (space_id, pay_date, sequence);
CREATE INDEX pay_days_open_index ON pay_days (pay_rule_id, pay_date) WHERE is_open;

CREATE TABLE profit_shares (
    -- The first entry of the posting. It holds the date, the note and whether the share is reversed.
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    -- The first day of the month whose profit is shared.
    month date NOT NULL,
    amount_centavos bigint NOT NULL CHECK (amount_centavos > 0),
    UNIQUE (space_id, id),
    FOREIGN KEY (space_id, id) REFERENCES entries (space_id, id) ON DELETE CASCADE
);
CREATE INDEX profit_shares_month_index ON profit_shares (space_id, month);

-- Linking two people can leave one person on two lines of a share.
CREATE TABLE profit_share_lines (
    profit_share_id uuid NOT NULL,
    position smallint NOT NULL,
    space_id uuid NOT NULL,
    person_id uuid NOT NULL,
    rate_basis_points integer NOT NULL CHECK (rate_basis_points BETWEEN 1 AND 10000),
    -- A payout that rounds to zero has no entry.
    amount_centavos bigint NOT NULL CHECK (amount_centavos >= 0),
    PRIMARY KEY (profit_share_id, position),
    FOREIGN KEY (space_id, profit_share_id) REFERENCES profit_shares (space_id, id) ON DELETE CASCADE,
    -- Deferred, because deleting a space cascades to its people before it reaches the lines.
    FOREIGN KEY (space_id, person_id) REFERENCES people (space_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX profit_share_lines_person_index ON profit_share_lines (person_id);
