SELECT date, type::text, coalesce(lender.name, spaces.name) AS lender,
       coalesce(borrower.name, spaces.name) AS borrower, amount_centavos AS amount,
       CASE type WHEN 'loan' THEN coalesce(outstanding_centavos, 0) END AS outstanding,
       note, due_date, status::text, entries.id AS entry_id
FROM caller
JOIN entries USING (space_id)
JOIN spaces ON spaces.id = caller.space_id
LEFT JOIN person_summaries AS lender ON lender.space_id = caller.space_id AND lender.id = lender_person_id
LEFT JOIN person_summaries AS borrower ON borrower.space_id = caller.space_id AND borrower.id = borrower_person_id
LEFT JOIN open_loans ON open_loans.entry_id = entries.id
WHERE type IN ('loan', 'repayment') AND reversed_entry_id IS NULL
ORDER BY date, sequence
