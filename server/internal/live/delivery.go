package live

import (
	"context"

	"github.com/google/uuid"

	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/events"
	"talewick/server/internal/model"
)

// DeliverMessage sends an event to the members of its audience who are connected to this instance.
func (h *Handler) DeliverMessage(ctx context.Context, message events.Message) {
	sockets := h.sockets.listSockets(message.UserIDs)
	if message.ToLibraries {
		var err error
		if sockets, err = h.listLibrarySockets(ctx, message.Event); err != nil {
			h.logger.Warn("event not delivered", "type", message.Event.Type, "error", err)
			return
		}
	}
	for _, socket := range sockets {
		socket.enqueueEvent(message.Event)
	}
}

// listLibrarySockets returns the sockets of the users who saved the event's work and are entitled to the event.
func (h *Handler) listLibrarySockets(ctx context.Context, event events.Event) ([]*socket, error) {
	connectedUserIDs := h.sockets.listUserIDs()
	if len(connectedUserIDs) == 0 {
		return nil, nil
	}
	var userIDs []uuid.UUID
	err := h.db.WithContext(ctx).Model(&model.LibraryEntry{}).
		Where("work_id = ? AND user_id = ANY(?::uuid[])", event.WorkID, model.NewIDArray(connectedUserIDs)).Pluck("user_id", &userIDs).Error
	if err != nil {
		return nil, err
	}
	sockets := h.sockets.listSockets(userIDs)
	// The Library shows that a saved work is unavailable, so this event reveals nothing new.
	if event.Type == events.WorkUnavailable {
		return sockets, nil
	}
	return h.filterReaders(ctx, sockets, event.WorkID)
}

// filterReaders keeps the sockets whose users can read the work. That depends on age alone, so it takes two queries at most.
func (h *Handler) filterReaders(ctx context.Context, sockets []*socket, workID uuid.UUID) ([]*socket, error) {
	socketsByIsAdult := map[bool][]*socket{}
	for _, socket := range sockets {
		socketsByIsAdult[socket.isAdult] = append(socketsByIsAdult[socket.isAdult], socket)
	}
	var readers []*socket
	for isAdult, group := range socketsByIsAdult {
		err := access.RequireReadable(h.db.WithContext(ctx), access.Viewer{IsAdult: isAdult}, workID)
		if err == nil {
			readers = append(readers, group...)
		} else if !apperror.HasCode(err, apperror.CodeNotFound) && !apperror.HasCode(err, apperror.CodeAgeRestricted) {
			return nil, err
		}
	}
	return readers, nil
}
