SELECT number::text AS cycle, first_people.name AS first_person, first_round_number::text AS first_person_gave_round,
       second_people.name AS second_person, second_round_number::text AS second_person_gave_round,
       authors.name AS swapped_by, club_swaps.created_at AS swapped_at
FROM caller
JOIN club_swaps USING (space_id)
JOIN club_cycles ON club_cycles.id = cycle_id
JOIN person_summaries AS first_people ON first_people.space_id = caller.space_id AND first_people.id = first_person_id
JOIN person_summaries AS second_people ON second_people.space_id = caller.space_id AND second_people.id = second_person_id
JOIN person_summaries AS authors ON authors.space_id = caller.space_id AND authors.id = club_swaps.created_by
ORDER BY sequence
