package main

import (
	"context"
	"fmt"
)

// selectCountersSQL returns each stored counter beside the value that its rows give.
const selectCountersSQL = `
	SELECT name, works.id::text AS key, stored, computed FROM works, LATERAL (VALUES
		('save_count', save_count::text, (SELECT count(*)::text FROM library_entries WHERE work_id = works.id)),
		('rating_count', rating_count::text, (SELECT count(*)::text FROM ratings WHERE work_id = works.id)),
		('rating_sum', rating_sum::text, (SELECT coalesce(sum(stars), 0)::text FROM ratings WHERE work_id = works.id)),
		('rating_histogram', rating_histogram::text, ARRAY(
			SELECT count(stars) FROM generate_series(1, 10) AS bucket
			LEFT JOIN ratings ON work_id = works.id AND stars * 2 = bucket GROUP BY bucket ORDER BY bucket)::text),
		('published_chapter_count', published_chapter_count::text,
			(SELECT count(*)::text FROM chapters WHERE work_id = works.id AND published)),
		('published_word_count', published_word_count::text,
			(SELECT coalesce(sum(chapters.published_word_count), 0)::text FROM chapters WHERE work_id = works.id AND published))
	) AS counters (name, stored, computed)
	UNION ALL
	SELECT 'monthly_read_totals', work_id || ' ' || day, coalesce(read_count, 0)::text, coalesce(row_count, 0)::text
	FROM (
		SELECT work_id, month + day_number::integer - 1 AS day, read_count
		FROM monthly_read_totals, unnest(read_counts) WITH ORDINALITY AS days (read_count, day_number) WHERE read_count <> 0
	) AS totals
	FULL JOIN (SELECT work_id, day, count(*) AS row_count FROM read_events GROUP BY work_id, day) AS reads USING (work_id, day)
	UNION ALL
	SELECT 'chapter_read_totals', chapter_id::text, coalesce(read_count, 0)::text, coalesce(row_count, 0)::text
	FROM chapter_read_totals
	FULL JOIN (SELECT chapter_id, count(*) AS row_count FROM read_events GROUP BY chapter_id) AS reads USING (chapter_id)`

func (s *scenario) verifyCounters(ctx context.Context) error {
	var counters []struct{ Name, Key, Stored, Computed string }
	if err := s.cluster.postgres.db.WithContext(ctx).Raw(selectCountersSQL).Scan(&counters).Error; err != nil {
		return err
	}
	for _, counter := range counters {
		var violation error
		if counter.Stored != counter.Computed {
			violation = fmt.Errorf("%s of %s is %s, and its rows give %s", counter.Name, counter.Key, counter.Stored, counter.Computed)
		}
		s.checks.counters.record(violation)
	}
	return nil
}
