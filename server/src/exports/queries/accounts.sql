SELECT name, kind::text, balance_centavos AS balance, opening_balance_centavos AS opening_balance,
       opening_date, is_archived AS archived, id AS account_id
FROM caller
JOIN accounts USING (space_id)
ORDER BY sequence
