SELECT number::text AS cycle, start_date AS cycle_start, frequency::text, order_method::text,
       contribution_centavos AS contribution, round_number::text AS round, recipients.name AS recipient,
       CASE WHEN finished_at IS NULL THEN 'active' ELSE 'finished' END AS cycle_status
FROM caller
JOIN club_cycles USING (space_id)
JOIN club_slots ON cycle_id = club_cycles.id
JOIN person_summaries AS recipients ON recipients.space_id = caller.space_id AND recipients.id = club_slots.person_id
ORDER BY number, round_number
