package main

import (
	"errors"
	"fmt"

	"talewick/server/dev/bench/load"
)

// noResponseStatus stands for a connection that was refused or closed.
const noResponseStatus = 0

// sendRequest performs one request on a new connection, so that none to a killed instance is reused.
// The returned connection is closed, and holds the response for Decode.
func sendRequest(address, token, route string, body any, arguments ...any) (*load.Connection, error) {
	connection, send, err := load.Connect(load.Options{Address: address}, 0, func(connection *load.Connection) func() {
		connection.Token = token
		return func() { connection.Send(route, body, arguments...) }
	})
	if err != nil {
		return nil, err
	}
	send()
	return connection, connection.Close()
}

// getFailureStatus returns the status of a request that failed with err, or noResponseStatus.
func getFailureStatus(err error) int {
	if statusError, ok := errors.AsType[*load.StatusError](err); ok {
		return statusError.Status
	}
	return noResponseStatus
}

// requireFailureStatus returns an error unless err is a response with expectedStatus.
func requireFailureStatus(err error, expectedStatus int) error {
	if err == nil {
		return fmt.Errorf("the request succeeded, expected status %d", expectedStatus)
	}
	if getFailureStatus(err) != expectedStatus {
		return fmt.Errorf("expected status %d: %w", expectedStatus, err)
	}
	return nil
}
