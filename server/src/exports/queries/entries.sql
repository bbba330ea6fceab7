-- A reversal has the opposite sign, so the amounts of one type sum to its total.
SELECT date, type::text,
       CASE WHEN reversed_entry_id IS NULL THEN amount_centavos ELSE -amount_centavos END AS amount,
       note, counterparty AS name, categories.name AS category, person.name AS person, status::text,
       author.name AS added_by, created_at AS added_at, entries.id AS entry_id,
       nullif(posting_id, entries.id) AS saved_with_entry_id, parent_entry_id AS paid_bill_id,
       reversed_entry_id
FROM caller
JOIN entries USING (space_id)
JOIN person_summaries AS author ON author.space_id = caller.space_id AND author.id = created_by
LEFT JOIN person_summaries AS person ON person.space_id = caller.space_id AND person.id = entries.person_id
LEFT JOIN categories ON categories.id = category_id
ORDER BY date, sequence
