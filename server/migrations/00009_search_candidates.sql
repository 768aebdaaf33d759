-- +goose Up

-- Returns the documents after the given position, ordered by match class (the zero-based index in class_queries),
-- tier, descending popularity and id. PostgreSQL inlines the function, so the caller's LIMIT stops it between tiers.
-- It replaces find_search_candidates, which instances of the previous release call until they are stopped.
-- +goose StatementBegin
CREATE FUNCTION list_search_candidates(
    document_table regclass, class_queries tsquery[],
    after_class integer, after_tier integer, after_popularity integer, after_id uuid
) RETURNS TABLE (match_class integer, tier smallint, popularity integer, id uuid) LANGUAGE sql STABLE AS $$
    SELECT match_class, candidates.* FROM (
        SELECT number::integer - 1 AS match_class, query, CASE number - 1 WHEN after_class THEN after_tier ELSE -1 END AS first_tier
        FROM unnest(class_queries) WITH ORDINALITY AS queries (query, number)
        WHERE number > after_class
    ) AS classes, LATERAL (
        SELECT * FROM find_tier_candidates(0, document_table, query, first_tier, after_popularity, after_id)
        UNION ALL SELECT * FROM find_tier_candidates(1, document_table, query, first_tier, after_popularity, after_id)
        UNION ALL SELECT * FROM find_tier_candidates(2, document_table, query, first_tier, after_popularity, after_id)
        UNION ALL SELECT * FROM find_tier_candidates(3, document_table, query, first_tier, after_popularity, after_id)
    ) AS candidates
$$;
-- +goose StatementEnd

-- +goose Down
DROP FUNCTION list_search_candidates;
