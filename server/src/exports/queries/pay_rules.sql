SELECT payees.name AS person, pay_type::text,
       CASE pay_type WHEN 'fixed' THEN value END AS amount,
       CASE pay_type WHEN 'sales_share' THEN value END AS percent_of_sales,
       frequency::text, start_date, end_date, pay_rules.id AS pay_rule_id
FROM caller
JOIN pay_rules USING (space_id)
JOIN person_summaries AS payees ON payees.space_id = caller.space_id AND payees.id = pay_rules.person_id
WHERE is_manager OR pay_rules.person_id = caller.person_id
ORDER BY payees.name, start_date
