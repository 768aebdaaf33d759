package live

import (
	"context"
	"time"

	"github.com/gorilla/websocket"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/events"
)

const (
	maxMessageBytes = 1024
	eventBufferSize = 64
	writeTimeout    = 10 * time.Second
	pingInterval    = 30 * time.Second
	pongTimeout     = 2*pingInterval + writeTimeout

	closeUnauthenticated = 4401
)

// readyEvent tells the client that it is authenticated and should refetch what it missed.
var readyEvent = events.Event{Type: events.Type(api.LiveEventTypeReady)}

// socket is one client's connection. Only serveSocket's goroutine writes messages to it.
type socket struct {
	connection *websocket.Conn
	token      string
	// isAdult is fixed for the connection; a user who turns 18 gets events of Mature works after reconnecting.
	isAdult bool
	pending chan events.Event
}

func (h *Handler) serveSocket(ctx context.Context, connection *websocket.Conn) {
	defer connection.Close()
	connection.SetReadLimit(maxMessageBytes)
	socket := &socket{connection: connection, pending: make(chan events.Event, eventBufferSize)}

	var hello struct {
		Token string `json:"token"`
	}
	if connection.SetReadDeadline(time.Now().Add(handshakeTimeout)) != nil || connection.ReadJSON(&hello) != nil {
		socket.close(websocket.ClosePolicyViolation)
		return
	}
	socket.token = hello.Token
	viewer, ok := h.checkSession(ctx, socket)
	if !ok {
		return
	}
	socket.isAdult = viewer.IsAdult

	socket.enqueueEvent(readyEvent)
	if !viewer.IsOnboarded() || !h.sockets.addSocket(viewer.UserID, socket) {
		socket.close(websocket.ClosePolicyViolation)
		return
	}
	defer h.sockets.removeSocket(viewer.UserID, socket)

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		defer cancel()
		socket.readUntilClosed()
	}()
	h.writeEvents(ctx, socket)
}

// writeEvents also checks the session at each ping, because a revocation's event is lost while Redis is down.
func (h *Handler) writeEvents(ctx context.Context, socket *socket) {
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	for isOpen := true; isOpen; {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			_, isOpen = h.checkSession(ctx, socket)
			isOpen = isOpen && socket.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) == nil
		case event := <-socket.pending:
			if event.Type == events.SessionRevoked {
				_, isOpen = h.checkSession(ctx, socket)
			} else {
				isOpen = socket.writeEvent(event) == nil
			}
		}
	}
}

// checkSession closes the socket unless its session is valid. A database outage gets a close code on which the client reconnects.
func (h *Handler) checkSession(ctx context.Context, socket *socket) (viewer access.Viewer, ok bool) {
	viewer, err := h.sessions.Authenticate(ctx, socket.token)
	if apperror.HasCode(err, apperror.CodeUnauthenticated) {
		socket.close(closeUnauthenticated)
	} else if err != nil {
		socket.close(websocket.CloseTryAgainLater)
	}
	return viewer, err == nil
}

// enqueueEvent never blocks. It disconnects a client whose buffer is full; the client refetches when it reconnects.
func (s *socket) enqueueEvent(event events.Event) {
	select {
	case s.pending <- event:
	default:
		_ = s.connection.Close()
	}
}

func (s *socket) writeEvent(event events.Event) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(event)
}

// readUntilClosed discards the client's messages. The library processes pongs and close frames only during a read.
func (s *socket) readUntilClosed() {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.connection.NextReader()
	}
}

// close ignores errors, because the peer may already be gone.
func (s *socket) close(code int) {
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	_ = s.connection.Close()
}
