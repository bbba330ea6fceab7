SELECT entries.date, entries.note, entries.amount_centavos AS amount, file_name,
       authors.name AS added_by, receipts.created_at AS added_at, entry_id
FROM caller
JOIN receipt_files AS receipts USING (space_id)
JOIN entries ON entries.id = entry_id
JOIN person_summaries AS authors ON authors.space_id = caller.space_id AND authors.id = receipts.created_by
ORDER BY entries.date, entries.sequence, receipts.sequence
