package testutil

import (
	"context"
	"errors"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/events"
)

// Only a failing test waits this long.
const waitTimeout = 30 * time.Second

// Socket is a client of GET /events.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// StartRelay makes the instance publish and deliver live events, and listen on a loopback port.
// Events published earlier are still buffered, so open sockets before the requests that publish.
func (s *Server) StartRelay() {
	s.t.Helper()
	if s.relayURL != "" {
		return
	}
	httpServer := httptest.NewServer(s.Instance.Handler)
	s.relayURL = "ws" + strings.TrimPrefix(httpServer.URL, "http")
	s.t.Cleanup(httpServer.Close)

	subscriberCount := s.countSubscribers()
	ctx, cancel := context.WithCancel(context.Background())
	done := make(chan struct{})
	go func() {
		defer close(done)
		s.Instance.RelayEvents(ctx)
	}()
	s.t.Cleanup(func() {
		cancel()
		<-done
	})
	require.Eventually(s.t, func() bool { return s.countSubscribers() > subscriberCount }, waitTimeout, time.Millisecond)
}

func (s *Server) countSubscribers() int {
	return s.Redis.PubSubNumSub(events.ChannelName)[events.ChannelName]
}

// DialSocket connects and sends token, without waiting for the answer.
func (s *Server) DialSocket(token string) *Socket {
	s.t.Helper()
	s.StartRelay()
	connection, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), s.relayURL+"/events", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(s.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(s.t, connection.WriteJSON(JSON{"token": token}))
	return &Socket{connection: connection, t: s.t}
}

// OpenSocket connects as user and waits until the socket receives events.
func (s *Server) OpenSocket(user *User) *Socket {
	s.t.Helper()
	socket := s.DialSocket(user.Token)
	require.Equal(s.t, api.LiveEventTypeReady, socket.ReadEvent().Type)
	return socket
}

// ReadEvent waits for the next event.
func (s *Socket) ReadEvent() api.LiveEvent {
	s.t.Helper()
	var event api.LiveEvent
	require.NoError(s.t, s.connection.ReadJSON(&event))
	return event
}

// ReadCloseCode waits for the server to close the socket.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	_, _, err := s.connection.ReadMessage()
	closeError, ok := errors.AsType[*websocket.CloseError](err)
	require.True(s.t, ok, "expected a close frame, got error %v", err)
	return closeError.Code
}
