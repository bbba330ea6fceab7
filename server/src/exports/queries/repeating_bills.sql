SELECT type::text, note, counterparty AS name, categories.name AS category, amount_centavos AS amount,
       frequency::text, next_due_date, end_date, repeating_bills.id AS first_entry_id
FROM caller
JOIN repeating_bills USING (space_id)
LEFT JOIN categories ON categories.id = category_id
ORDER BY next_due_date, created_at
