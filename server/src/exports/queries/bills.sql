SELECT date, type::text, note, counterparty AS name, due_date, amount_centavos AS amount,
       paid_centavos AS paid,
       CASE WHEN status IN ('open', 'partially_paid') THEN amount_centavos - paid_centavos ELSE 0 END AS unpaid,
       status::text, id AS entry_id
FROM caller
JOIN entries USING (space_id)
WHERE type IN ('bill', 'receivable') AND reversed_entry_id IS NULL
ORDER BY date, sequence
