package main

import (
	"context"
	"fmt"

	"golang.org/x/sync/errgroup"
)

// verify records every violation in s.checks. Its error means that the verification itself failed.
func (s *scenario) verify(ctx context.Context) error {
	s.checks.schedules.record(waitUntilSuccess(ctx, func() error {
		scheduleCount, err := s.countRows(ctx, "chapter_schedules", nil)
		if err == nil && scheduleCount > 0 {
			return fmt.Errorf("chapter_schedules still has %d rows", scheduleCount)
		}
		return err
	}))

	var group errgroup.Group
	group.SetLimit(verifierConnectionCount)
	for _, expectation := range s.ledger.expectations {
		group.Go(func() error {
			expectation.check.record(expectation.verify(ctx))
			return ctx.Err()
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}
	if err := s.verifyCounters(ctx); err != nil {
		return err
	}
	if err := s.verifyScheduleTimes(ctx); err != nil {
		return err
	}
	s.verifyLatencies()
	s.verifyLiveEvents()
	return nil
}

func (s *scenario) countRows(ctx context.Context, table string, values columns) (int, error) {
	var rowCount int64
	err := s.cluster.postgres.db.WithContext(ctx).Table(table).Where(values).Count(&rowCount).Error
	return int(rowCount), err
}
