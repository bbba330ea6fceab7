SELECT to_char(month, 'YYYY-MM') AS month, date, shares.amount_centavos AS total, partners.name AS partner,
       rate_basis_points::bigint AS percent, lines.amount_centavos AS payout, status::text,
       shares.id AS entry_id
FROM caller
JOIN profit_shares AS shares USING (space_id)
JOIN entries ON entries.id = shares.id
JOIN profit_share_lines AS lines ON lines.profit_share_id = shares.id
JOIN person_summaries AS partners ON partners.space_id = caller.space_id AND partners.id = lines.person_id
ORDER BY date, sequence, position
