SELECT categories.name AS category, monthly_limit_centavos AS monthly_limit
FROM caller
JOIN spending_limits USING (space_id)
JOIN categories ON categories.id = category_id
ORDER BY categories.position
