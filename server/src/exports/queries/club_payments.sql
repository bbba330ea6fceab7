SELECT number::text AS cycle, entries.date,
       CASE WHEN payout_round_number IS NULL THEN 'contribution' ELSE 'payout' END AS type,
       payout_round_number::text AS payout_round, people.name AS person, entries.amount_centavos AS amount,
       lenders.name AS covered_by, entries.status::text, entry_id
FROM caller
JOIN club_cycles USING (space_id)
JOIN club_payments ON cycle_id = club_cycles.id
JOIN entries ON entries.id = entry_id
JOIN person_summaries AS people ON people.space_id = caller.space_id AND people.id = entries.person_id
LEFT JOIN entries AS loans ON loans.posting_id = entries.posting_id AND loans.type = 'loan'
LEFT JOIN person_summaries AS lenders ON lenders.space_id = caller.space_id AND lenders.id = loans.lender_person_id
ORDER BY number, entries.date, entries.sequence
