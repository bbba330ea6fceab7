-- Loans and repayments are entries, and every outstanding amount is derived from them.
-- This index holds all that the derivation reads, in the order in which it replays them.
CREATE INDEX entries_loan_index ON entries (space_id, date, sequence)
    INCLUDE (id, type, is_active, amount_centavos, due_date, lender_person_id, borrower_person_id)
    WHERE type IN ('loan', 'repayment') AND reversed_entry_id IS NULL;
