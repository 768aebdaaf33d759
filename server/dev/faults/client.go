package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"time"

	"talewick/server/dev/bench/load"
)

// requestInterval bounds the load, and with it the number of rows to verify.
const requestInterval = 15 * time.Millisecond

// client sends each request to a random instance, as a load balancer without health checks would.
// After a failure that the current fault does not allow, it keeps the error and sends and expects nothing more.
type client struct {
	*scenario
	ctx context.Context
	// token is the bearer token of the following requests.
	token string
	// acceptsConflict makes a 409 count as an acknowledgment.
	acceptsConflict bool

	response *load.Connection
	err      error
}

func (s *scenario) newClient(ctx context.Context) *client { return &client{scenario: s, ctx: ctx} }

// send repeats a request, unchanged, until it is acknowledged. See load.Connection.Send for the parameters.
func (c *client) send(route string, body any, arguments ...any) {
	for isFinished := false; !isFinished; {
		isFinished = c.sendOnce(route, body, arguments...)
	}
}

// sendOnce returns false after an allowed failure, when the server may or may not have applied the request.
func (c *client) sendOnce(route string, body any, arguments ...any) (isFinished bool) {
	if c.err == nil {
		c.err = sleep(c.ctx, requestInterval)
	}
	if c.err != nil {
		return true
	}
	address := c.cluster.instances[rand.IntN(instanceCount)].address
	phase, startTime := c.currentPhase.Load(), time.Now()
	response, err := sendRequest(address, c.token, route, body, arguments...)
	status := getFailureStatus(err)
	if c.acceptsConflict && status == http.StatusConflict {
		err = nil
	}
	// A request that spans two phases can fail from the fault of the second.
	if err != nil && !slices.Contains(phase.allowedStatuses, status) {
		phase = c.currentPhase.Load()
	}
	phase.recordRequest(route, time.Since(startTime), err)
	if err != nil && !slices.Contains(phase.allowedStatuses, status) {
		c.err = fmt.Errorf("phase %q: %w", phase.name, err)
	}
	c.checks.statuses.record(c.err)
	c.response = response
	return err == nil || c.err != nil
}

// decode parses the latest response into target.
func (c *client) decode(target any) {
	if c.err == nil {
		c.response.Decode(target)
	}
}

// expect adds to the ledger a condition that must hold after the run, because its write was acknowledged.
func (c *client) expect(check *check, verify func(context.Context) error) {
	if c.err == nil {
		c.ledger.addExpectation(expectation{check, verify})
	}
}

// expectRows expects table to have expectedCount rows with these values.
func (c *client) expectRows(check *check, expectedCount int, table string, values columns) {
	c.expect(check, func(ctx context.Context) error {
		rowCount, err := c.countRows(ctx, table, values)
		if err == nil && rowCount != expectedCount {
			return fmt.Errorf("%s has %d rows with %s, expected %d", table, rowCount, formatColumns(values), expectedCount)
		}
		return err
	})
}

// expectSuccess expects a request without a body, with the current token, to succeed.
func (c *client) expectSuccess(check *check, route string, arguments ...any) {
	token := c.token
	c.expect(check, func(context.Context) error {
		_, err := sendRequest(c.cluster.instances[0].address, token, route, nil, arguments...)
		return err
	})
}
