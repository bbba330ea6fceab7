-- Bills and receivables are entries, and their payments name them in parent_entry_id.

-- Names that differ only in case, accents or spacing are one customer.
CREATE FUNCTION build_customer_key(name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(normalize_search_text(name), '\s', '', 'g');

-- Stored, because computing it for each unpaid receivable would dominate the totals per customer.
ALTER TABLE entries ADD COLUMN customer_key text COLLATE "C" GENERATED ALWAYS AS (
    CASE WHEN type = 'receivable' THEN build_customer_key(counterparty) END
) STORED;

-- A bill with no due date sorts at the latest date that the API accepts.
CREATE INDEX entries_bill_index ON entries (space_id, type, coalesce(due_date, '2100-12-31'), sequence)
    INCLUDE (id, due_date, amount_centavos, paid_centavos)
    WHERE status IN ('open', 'partially_paid');
CREATE INDEX entries_customer_index ON entries (space_id, customer_key, date, sequence)
    INCLUDE (id, counterparty, amount_centavos, paid_centavos)
    WHERE customer_key IS NOT NULL AND status IN ('open', 'partially_paid');
CREATE INDEX entries_closed_bill_index ON entries (space_id, type, date, sequence)
    WHERE status IN ('paid', 'cancelled');

-- A row exists only while it has an occurrence left to create.
CREATE TABLE repeating_bills (
    -- The id of the first occurrence, so undoing that entry deletes the row.
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    type entry_type NOT NULL CHECK (type IN ('bill', 'receivable')),
    amount_centavos bigint NOT NULL CHECK (amount_centavos > 0),
    note text NOT NULL,
    counterparty text,
    category_id uuid,
    frequency frequency NOT NULL,
    -- Every due date is counted from this one, so a short month causes no drift.
    start_date date NOT NULL,
    end_date date,
    -- The scheduled date of the latest occurrence that was created.
    last_due_date date NOT NULL,
    next_due_date date NOT NULL CHECK (next_due_date > last_due_date AND next_due_date <= end_date),
    version integer NOT NULL DEFAULT 1,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    edited_by uuid,
    UNIQUE (space_id, id),
    FOREIGN KEY (space_id, id) REFERENCES entries (space_id, id) ON DELETE CASCADE,
    FOREIGN KEY (space_id, category_id) REFERENCES categories (space_id, id),
    FOREIGN KEY (space_id, created_by) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, edited_by) REFERENCES people (space_id, id)
);
CREATE INDEX repeating_bills_due_index ON repeating_bills (next_due_date);

CREATE TABLE repeating_bill_occurrences (
    entry_id uuid PRIMARY KEY,
    space_id uuid NOT NULL,
    repeating_bill_id uuid NOT NULL,
    -- As scheduled; the entry's own due date can be edited.
    due_date date NOT NULL,
    UNIQUE (repeating_bill_id, due_date),
    FOREIGN KEY (space_id, entry_id) REFERENCES entries (space_id, id) ON DELETE CASCADE,
    FOREIGN KEY (space_id, repeating_bill_id) REFERENCES repeating_bills (space_id, id) ON DELETE CASCADE
);
