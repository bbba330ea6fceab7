SELECT name, kind::text, is_archived AS archived
FROM caller
JOIN categories USING (space_id)
ORDER BY kind, position
