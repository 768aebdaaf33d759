// Package live delivers the events of every server instance to the WebSocket clients of this one.
package live

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/apperror"
	"talewick/server/internal/session"
)

const handshakeTimeout = 10 * time.Second

var upgrader = websocket.Upgrader{
	HandshakeTimeout: handshakeTimeout,
	ReadBufferSize:   maxMessageBytes,
	WriteBufferSize:  maxMessageBytes,
	// The client authenticates with a message rather than a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// The error is answered as a problem, like every other.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// Handler implements the operation tagged events.
type Handler struct {
	db       *gorm.DB
	sessions *session.Manager
	logger   *slog.Logger
	sockets  *registry
}

// NewHandler returns the domain's handler.
func NewHandler(db *gorm.DB, sessions *session.Manager, logger *slog.Logger) *Handler {
	return &Handler{db: db, sessions: sessions, logger: logger, sockets: newRegistry()}
}

// upgradeResponse takes over the connection when the strict server writes it.
type upgradeResponse func(http.ResponseWriter) error

func (serve upgradeResponse) VisitStreamEventsResponse(w http.ResponseWriter) error {
	return serve(w)
}

// StreamEvents upgrades the request to a WebSocket, which is then served apart from the request.
func (h *Handler) StreamEvents(ctx context.Context, _ api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	request := ctx.Value(gin.ContextRequestKey).(*http.Request)
	return upgradeResponse(func(w http.ResponseWriter) error {
		connection, err := upgrader.Upgrade(w, request, nil)
		if err != nil {
			return apperror.New(apperror.CodeValidationFailed, "the request is not a WebSocket handshake")
		}
		go h.serveSocket(context.WithoutCancel(ctx), connection)
		return nil
	}), nil
}

// CloseSockets tells every client that this instance is going away.
func (h *Handler) CloseSockets() {
	for _, socket := range h.sockets.listSockets(h.sockets.listUserIDs()) {
		socket.close(websocket.CloseGoingAway)
	}
}
