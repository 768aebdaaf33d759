package main

import (
	"context"
	"fmt"
	"time"

	"talewick/server/internal/model"
)

const (
	// The schedule sweep runs every 5 seconds, and an enqueue fails within one more.
	maxScheduleDelay = 9 * time.Second
	maxNoticeDelay   = 4 * time.Second
	// In a Redis fault, a route's median latency may be this multiple of the first phase's, plus the margin.
	latencyFactor             = 2
	latencyMarginMilliseconds = 50
)

const selectTakedownRecipientsSQL = `
	SELECT email FROM claims JOIN users ON users.id = author_id JOIN accounts ON accounts.id = auth_id
	WHERE taken_down_at BETWEEN ? AND ?`

// verifyScheduleTimes requires that no chapter was published early, and none late because of Redis.
func (s *scenario) verifyScheduleTimes(ctx context.Context) error {
	for _, schedule := range s.ledger.schedules {
		var stored model.Chapter
		if err := s.cluster.postgres.db.WithContext(ctx).Select("published_at").Find(&stored, "id = ?", schedule.chapterID).Error; err != nil {
			return err
		}
		if stored.PublishedAt == nil || stored.PublishedAt.Before(schedule.earliestTime) {
			s.checks.schedules.record(fmt.Errorf("chapter %s has published_at %v, expected %s or later", schedule.chapterID, stored.PublishedAt, schedule.earliestTime))
			continue
		}
		for _, phase := range s.phases {
			if phase.containsTime(schedule.dueTime) {
				s.recordScheduleDelay(phase, schedule.dueTime, *stored.PublishedAt)
			}
		}
	}
	return nil
}

func (s *scenario) recordScheduleDelay(phase *phase, dueTime, publishTime time.Time) {
	delay := publishTime.Sub(dueTime)
	phase.maxScheduleDelay = max(phase.maxScheduleDelay, delay)
	// The limit must expire within the phase, because the next fault can lose a task and add an interval.
	if !phase.isRedisFault || !phase.containsTime(dueTime.Add(maxScheduleDelay)) {
		return
	}
	var violation error
	if delay > maxScheduleDelay {
		violation = fmt.Errorf("phase %q: a chapter was published %s late, expected at most %s", phase.name, delay, maxScheduleDelay)
	}
	s.checks.redisSchedules.record(violation)
}

// verifyNoticesSent requires that the author of each takedown between startTime and endTime has its notice.
func (s *scenario) verifyNoticesSent(ctx context.Context, startTime, endTime time.Time) error {
	var emails []string
	if err := s.cluster.postgres.db.WithContext(ctx).Raw(selectTakedownRecipientsSQL, startTime, endTime).Scan(&emails).Error; err != nil {
		return err
	}
	for _, email := range emails {
		var violation error
		if messageCount := s.cluster.mailbox.CountMessages(email, takedownSubject); messageCount != 1 {
			violation = fmt.Errorf("%s has %d notices, expected 1", email, messageCount)
		}
		s.checks.redisNotices.record(violation)
	}
	return nil
}

// verifyLatencies compares each route of the first phase, which has no fault, with itself in each Redis fault.
func (s *scenario) verifyLatencies() {
	baseline := s.phases[0]
	for _, phase := range s.phases {
		if !phase.isRedisFault {
			continue
		}
		for route := range baseline.result.Latencies {
			s.checks.redisLatencies.record(requireSimilarLatency(baseline, phase, route))
		}
	}
}

func requireSimilarLatency(baseline, phase *phase, route string) error {
	if len(phase.result.Latencies[route]) == 0 {
		return fmt.Errorf("phase %q: %s never succeeded", phase.name, route)
	}
	limit := latencyFactor*baseline.result.CalculatePercentile(route, 50) + latencyMarginMilliseconds
	if median := phase.result.CalculatePercentile(route, 50); median > limit {
		return fmt.Errorf("phase %q: %s has a median of %.0f ms, expected at most %.0f", phase.name, route, median, limit)
	}
	return nil
}
