SELECT person.name, memberships.role::text, memberships.status::text AS membership,
       CASE WHEN caller.is_manager AND memberships.status = 'active' THEN users.email END AS email,
       memberships.joined_at, memberships.removed_at, person.id AS person_id
FROM caller
JOIN person_summaries AS person USING (space_id)
LEFT JOIN memberships ON memberships.space_id = person.space_id AND memberships.person_id = person.id
LEFT JOIN users ON users.id = person.user_id
ORDER BY person.name
