package live

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

const maxSocketsPerUser = 20

// registry holds this instance's authenticated sockets by user.
type registry struct {
	mutex   sync.Mutex
	sockets map[uuid.UUID][]*socket
}

func newRegistry() *registry {
	return &registry{sockets: map[uuid.UUID][]*socket{}}
}

// addSocket returns false when the user has too many sockets.
func (r *registry) addSocket(userID uuid.UUID, added *socket) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if len(r.sockets[userID]) >= maxSocketsPerUser {
		return false
	}
	r.sockets[userID] = append(r.sockets[userID], added)
	return true
}

func (r *registry) removeSocket(userID uuid.UUID, removed *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.sockets[userID] = slices.DeleteFunc(r.sockets[userID], func(s *socket) bool { return s == removed })
	if len(r.sockets[userID]) == 0 {
		delete(r.sockets, userID)
	}
}

func (r *registry) listUserIDs() []uuid.UUID {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Collect(maps.Keys(r.sockets))
}

func (r *registry) listSockets(userIDs []uuid.UUID) []*socket {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var sockets []*socket
	for _, userID := range userIDs {
		sockets = append(sockets, r.sockets[userID]...)
	}
	return sockets
}
