package main

import (
	"context"
	"net/http"
	"time"
)

const (
	postgresOutageDuration = 3 * time.Second
	// Both Redis faults outlast maxScheduleDelay, so a sweep that waits for Redis is detected.
	redisOutageDuration = 12 * time.Second
	redisPauseDuration  = 12 * time.Second
)

// listPhases returns the phases in order. The Redis faults come last, so that no other fault delays their due work.
func (s *scenario) listPhases() []*phase {
	noResponse, unavailable := []int{noResponseStatus}, []int{http.StatusServiceUnavailable}
	return []*phase{
		{name: "No fault", inject: func(ctx context.Context) error { return sleep(ctx, 4*time.Second) }},
		{name: "Instances killed and restarted", inject: s.killInstances, allowedStatuses: noResponse},
		{name: "PostgreSQL connections cut", inject: s.cutConnections, allowedStatuses: unavailable},
		{name: "PostgreSQL unreachable", inject: s.stopPostgres, allowedStatuses: unavailable},
		{name: "Redis stopped", inject: s.stopRedis, isRedisFault: true},
		{name: "Instance restarted without Redis", inject: s.restartWithoutRedis, allowedStatuses: noResponse},
		{name: "Redis restarted and flushed", inject: s.flushRedis, isRedisFault: true},
		{name: "Redis unresponsive", inject: s.pauseRedis, isRedisFault: true},
	}
}

func (s *scenario) killInstances(ctx context.Context) error {
	return repeatAction(ctx, 6, 700*time.Millisecond, func(index int) error { return s.cluster.restartInstance(ctx, index%instanceCount) })
}

func (s *scenario) cutConnections(ctx context.Context) error {
	return repeatAction(ctx, 24, 250*time.Millisecond, func(index int) error {
		if index%2 == 0 {
			return s.cluster.postgres.terminateConnections(ctx)
		}
		return s.cluster.postgres.dropConnections(ctx)
	})
}

func (s *scenario) stopPostgres(ctx context.Context) error {
	s.cluster.postgres.proxy.stop()
	if err := sleep(ctx, postgresOutageDuration); err != nil {
		return err
	}
	for _, server := range s.cluster.instances {
		for _, route := range []string{"GET /me", "GET /readyz"} {
			_, err := sendRequest(server.address, s.moderator.token, route, nil)
			s.checks.probes.record(requireFailureStatus(err, http.StatusServiceUnavailable))
		}
	}
	s.probeInstances("GET /healthz")

	if err := s.cluster.postgres.proxy.start(ctx); err != nil {
		return err
	}
	return s.cluster.waitUntilReady(ctx)
}

func (s *scenario) stopRedis(ctx context.Context) error {
	s.cluster.redis.process.Kill()
	stopTime := time.Now()
	if err := sleep(ctx, redisOutageDuration); err != nil {
		return err
	}
	s.probeInstances("GET /readyz")
	return s.verifyNoticesSent(ctx, stopTime, time.Now().Add(-maxNoticeDelay))
}

func (s *scenario) restartWithoutRedis(ctx context.Context) error {
	return s.cluster.restartInstance(ctx, 0)
}

func (s *scenario) flushRedis(ctx context.Context) error {
	if err := s.cluster.redis.start(ctx); err != nil {
		return err
	}
	return repeatAction(ctx, 4, time.Second, func(int) error { return s.cluster.redis.client.FlushAll(ctx).Err() })
}

// pauseRedis makes Redis accept connections and answer no command.
func (s *scenario) pauseRedis(ctx context.Context) error {
	if err := s.cluster.redis.client.ClientPause(ctx, redisPauseDuration).Err(); err != nil {
		return err
	}
	return sleep(ctx, redisPauseDuration)
}

// probeInstances requires route to succeed on every instance.
func (s *scenario) probeInstances(route string) {
	for _, server := range s.cluster.instances {
		_, err := sendRequest(server.address, "", route, nil)
		s.checks.probes.record(err)
	}
}
