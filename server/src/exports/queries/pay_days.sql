SELECT payees.name AS person, period_start_date AS period_start, pay_date,
       CASE WHEN is_skipped THEN 'skipped' ELSE 'confirmed' END AS status,
       gross_centavos AS pay, deduction_centavos AS deduction,
       CASE WHEN is_skipped THEN 0 ELSE gross_centavos - deduction_centavos END AS paid,
       pay_rule_id, entry_id
FROM caller
JOIN pay_days USING (space_id)
JOIN pay_rules ON pay_rules.id = pay_rule_id
JOIN person_summaries AS payees ON payees.space_id = caller.space_id AND payees.id = pay_rules.person_id
WHERE NOT is_open AND (is_manager OR pay_rules.person_id = caller.person_id)
ORDER BY pay_date, sequence
