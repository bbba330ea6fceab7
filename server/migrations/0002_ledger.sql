CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TYPE account_kind AS ENUM ('cash', 'bank', 'ewallet', 'credit');
CREATE TYPE category_kind AS ENUM ('sale', 'income', 'expense');
CREATE TYPE entry_type AS ENUM (
    'sale', 'income', 'expense', 'payroll', 'transfer', 'bill', 'receivable',
    'loan', 'repayment', 'profit_share', 'adjustment'
);
CREATE TYPE entry_status AS ENUM ('posted', 'open', 'partially_paid', 'paid', 'cancelled', 'reversed');
CREATE TYPE line_direction AS ENUM ('in', 'out');
CREATE TYPE frequency AS ENUM ('weekly', 'semimonthly', 'monthly');
CREATE TYPE quick_action AS ENUM ('sale', 'expense', 'transfer', 'bill', 'receivable', 'loan', 'pay_day');

-- Naming the dictionary makes unaccent independent of search_path, so the result can be indexed.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent'::regdictionary, value));

-- A LIKE pattern that finds `term` literally, anywhere in normalized text.
CREATE FUNCTION build_search_pattern(term text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '%' || regexp_replace(normalize_search_text(term), '[%_\\]', '\\\&', 'g') || '%';

-- Orders entries and balance counts by arrival. Values are drawn under the space lock.
CREATE SEQUENCE ledger_sequence;

CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    name text NOT NULL,
    kind account_kind NOT NULL,
    -- Signed: negative for the amount owed on a card.
    opening_balance_centavos bigint NOT NULL,
    opening_date date NOT NULL,
    -- The opening balance plus the lines. Summing years of monthly totals is too slow for Home.
    balance_centavos bigint NOT NULL,
    -- Of the creating request, to recognize its retry after a rename.
    content_hash bytea NOT NULL,
    is_archived boolean NOT NULL DEFAULT false,
    sequence bigint NOT NULL DEFAULT nextval('ledger_sequence'),
    version integer NOT NULL DEFAULT 1,
    edited_by uuid,
    created_at timestamptz NOT NULL,
    UNIQUE (space_id, id),
    FOREIGN KEY (space_id, edited_by) REFERENCES people (space_id, id)
);
-- Archived accounts keep their names, because a reversal can restore one.
CREATE UNIQUE INDEX accounts_name_key ON accounts (space_id, lower(name));

CREATE TABLE categories (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    name text NOT NULL,
    -- A Material Design Icons name.
    icon text NOT NULL,
    -- Bills take expense categories and receivables take sale categories.
    kind category_kind NOT NULL,
    is_archived boolean NOT NULL DEFAULT false,
    position integer NOT NULL,
    version integer NOT NULL DEFAULT 1,
    edited_by uuid,
    UNIQUE (space_id, id),
    FOREIGN KEY (space_id, edited_by) REFERENCES people (space_id, id)
);
CREATE UNIQUE INDEX categories_name_key ON categories (space_id, kind, lower(name));

-- One save: the unit of retry, undo and reversal. An undone posting remains as a tombstone.
CREATE TABLE postings (
    -- The client id, which is also the id of the posting's first entry.
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    created_by uuid NOT NULL,
    -- Null in a tombstone.
    content_hash bytea,
    is_reversal boolean NOT NULL DEFAULT false,
    -- When the user tapped Save, on the server's clock.
    saved_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    undone_at timestamptz,
    UNIQUE (space_id, id),
    FOREIGN KEY (space_id, created_by) REFERENCES people (space_id, id),
    CHECK ((content_hash IS NULL) = (undone_at IS NOT NULL))
);

-- A statement of an account's actual balance: its opening balance or a correction.
CREATE TABLE balance_counts (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL,
    account_id uuid NOT NULL,
    -- Null for the opening balance.
    posting_id uuid UNIQUE,
    date date NOT NULL,
    balance_centavos bigint NOT NULL,
    counted_at timestamptz NOT NULL,
    is_reversed boolean NOT NULL DEFAULT false,
    sequence bigint NOT NULL DEFAULT nextval('ledger_sequence'),
    UNIQUE (space_id, id),
    FOREIGN KEY (space_id, account_id) REFERENCES accounts (space_id, id) ON DELETE CASCADE,
    FOREIGN KEY (space_id, posting_id) REFERENCES postings (space_id, id) ON DELETE CASCADE
);
CREATE INDEX balance_counts_account_index ON balance_counts (account_id, date);

CREATE TABLE entries (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    posting_id uuid NOT NULL,
    sequence bigint NOT NULL DEFAULT nextval('ledger_sequence'),
    type entry_type NOT NULL,
    -- Positive in a mirror too; its lines have the opposite direction.
    amount_centavos bigint NOT NULL CHECK (amount_centavos > 0),
    date date NOT NULL,
    due_date date,
    note text NOT NULL,
    counterparty text,
    category_id uuid,
    -- The bill or receivable that this entry pays.
    parent_entry_id uuid,
    -- The parties of a loan; null is the space. A repayment names the parties of the debt that it
    -- repays, so its money goes from the borrower to the lender.
    lender_person_id uuid,
    borrower_person_id uuid,
    -- The recipient of payroll or a profit share, or the other party of a transfer. On a repayment
    -- it is set only by a deduction from pay, to the payee: reports sum "pay settled" by it.
    person_id uuid,
    -- Set on an adjustment that offsets money which this count already included.
    balance_count_id uuid,
    -- Set on a mirror: the entry that it reverses.
    reversed_entry_id uuid,
    -- Of a bill or receivable: the sum of its active payments.
    paid_centavos bigint NOT NULL DEFAULT 0 CHECK (paid_centavos BETWEEN 0 AND amount_centavos),
    version integer NOT NULL DEFAULT 1,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    edited_by uuid,
    edited_at timestamptz,
    cancelled_by uuid,
    cancelled_at timestamptz,
    reversed_by uuid,
    reversed_at timestamptz,
    -- Neither reversed nor a mirror.
    is_active boolean NOT NULL GENERATED ALWAYS AS (reversed_at IS NULL AND reversed_entry_id IS NULL) STORED,
    status entry_status NOT NULL GENERATED ALWAYS AS (
        CASE
            WHEN reversed_at IS NOT NULL THEN 'reversed'::entry_status
            WHEN type NOT IN ('bill', 'receivable') OR reversed_entry_id IS NOT NULL THEN 'posted'
            WHEN cancelled_at IS NOT NULL THEN 'cancelled'
            WHEN paid_centavos = amount_centavos THEN 'paid'
            WHEN paid_centavos > 0 THEN 'partially_paid'
            ELSE 'open'
        END
    ) STORED,
    search_text text NOT NULL GENERATED ALWAYS AS (
        normalize_search_text(note || E'\n' || coalesce(counterparty, ''))
    ) STORED,
    UNIQUE (space_id, id),
    FOREIGN KEY (space_id, posting_id) REFERENCES postings (space_id, id),
    FOREIGN KEY (space_id, category_id) REFERENCES categories (space_id, id),
    FOREIGN KEY (space_id, parent_entry_id) REFERENCES entries (space_id, id),
    FOREIGN KEY (space_id, reversed_entry_id) REFERENCES entries (space_id, id),
    FOREIGN KEY (space_id, balance_count_id) REFERENCES balance_counts (space_id, id),
    FOREIGN KEY (space_id, lender_person_id) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, borrower_person_id) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, person_id) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, created_by) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, edited_by) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, cancelled_by) REFERENCES people (space_id, id),
    FOREIGN KEY (space_id, reversed_by) REFERENCES people (space_id, id)
);
CREATE INDEX entries_date_index ON entries (space_id, date, sequence);
CREATE INDEX entries_type_index ON entries (space_id, type, date, sequence) INCLUDE (amount_centavos, is_active);
CREATE INDEX entries_author_index ON entries (space_id, created_by, date, sequence)
    INCLUDE (type, amount_centavos, is_active);
CREATE INDEX entries_category_index ON entries (category_id, date, sequence) WHERE category_id IS NOT NULL;
CREATE INDEX entries_amount_index ON entries (space_id, amount_centavos);
-- Without fastupdate a search never scans an unsorted pending list.
CREATE INDEX entries_search_index ON entries USING gin (space_id, search_text gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX entries_posting_index ON entries (posting_id);
CREATE INDEX entries_parent_index ON entries (parent_entry_id) WHERE parent_entry_id IS NOT NULL;
CREATE INDEX entries_lender_index ON entries (lender_person_id) WHERE lender_person_id IS NOT NULL;
CREATE INDEX entries_borrower_index ON entries (borrower_person_id) WHERE borrower_person_id IS NOT NULL;
CREATE INDEX entries_person_index ON entries (person_id) WHERE person_id IS NOT NULL;
CREATE INDEX entries_offset_index ON entries (balance_count_id) WHERE balance_count_id IS NOT NULL;
CREATE UNIQUE INDEX entries_mirror_key ON entries (reversed_entry_id) WHERE reversed_entry_id IS NOT NULL;
CREATE INDEX entries_unpaid_index ON entries (space_id, due_date) WHERE status IN ('open', 'partially_paid');

-- An entry has at most one line for each account.
CREATE TABLE entry_lines (
    entry_id uuid NOT NULL,
    position smallint NOT NULL,
    space_id uuid NOT NULL,
    account_id uuid,
    covered_by_person_id uuid,
    -- A covered line with no linked loan.
    is_waived boolean NOT NULL,
    direction line_direction NOT NULL,
    amount_centavos bigint NOT NULL CHECK (amount_centavos > 0),
    net_centavos bigint NOT NULL GENERATED ALWAYS AS (
        CASE direction WHEN 'in' THEN amount_centavos ELSE -amount_centavos END
    ) STORED,
    -- Copies of the entry's immutable sort key, so that an account's history is one index range.
    entry_date date NOT NULL,
    entry_sequence bigint NOT NULL,
    PRIMARY KEY (entry_id, position),
    FOREIGN KEY (space_id, entry_id) REFERENCES entries (space_id, id) ON DELETE CASCADE,
    FOREIGN KEY (space_id, account_id) REFERENCES accounts (space_id, id) ON DELETE CASCADE,
    -- Deferred, because deleting a space cascades to its people before it reaches the lines.
    FOREIGN KEY (space_id, covered_by_person_id) REFERENCES people (space_id, id) DEFERRABLE INITIALLY DEFERRED,
    CHECK (num_nonnulls(account_id, covered_by_person_id) = 1)
);
CREATE INDEX entry_lines_account_index ON entry_lines (account_id, entry_date, entry_sequence)
    INCLUDE (entry_id, net_centavos);
CREATE INDEX entry_lines_person_index ON entry_lines (covered_by_person_id) WHERE covered_by_person_id IS NOT NULL;

-- The sum of the lines, by month. A row exists only while it has lines.
CREATE TABLE monthly_totals (
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    -- The first day of the month.
    month date NOT NULL,
    entry_type entry_type NOT NULL,
    -- Null for lines covered by a person.
    account_id uuid,
    category_id uuid,
    -- Adjustments that offset an opening balance: reports treat them as part of that balance.
    is_opening_offset boolean NOT NULL,
    -- In minus out, mirrors included.
    net_centavos bigint NOT NULL,
    line_count integer NOT NULL,
    CONSTRAINT monthly_totals_key
        UNIQUE NULLS NOT DISTINCT (space_id, month, entry_type, account_id, category_id, is_opening_offset),
    FOREIGN KEY (space_id, account_id) REFERENCES accounts (space_id, id),
    FOREIGN KEY (space_id, category_id) REFERENCES categories (space_id, id)
);
CREATE INDEX monthly_totals_account_index ON monthly_totals (account_id, month);

-- A member with no row has the default actions of the space's purpose.
CREATE TABLE quick_actions (
    space_id uuid NOT NULL,
    person_id uuid NOT NULL,
    actions quick_action[] NOT NULL,
    PRIMARY KEY (space_id, person_id),
    FOREIGN KEY (space_id, person_id) REFERENCES people (space_id, id) ON DELETE CASCADE
);
