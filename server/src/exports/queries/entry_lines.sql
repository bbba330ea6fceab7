SELECT entry_date AS date, accounts.name AS account, person.name AS covered_by, net_centavos AS amount,
       nullif(is_waived, false) AS no_need_to_pay_back, entry_id
FROM caller
JOIN entry_lines USING (space_id)
LEFT JOIN accounts ON accounts.id = account_id
LEFT JOIN person_summaries AS person ON person.space_id = caller.space_id AND person.id = covered_by_person_id
ORDER BY entry_date, entry_sequence, position
