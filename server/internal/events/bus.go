// Package events carries live updates between server instances through Redis pub/sub.
//
// Delivery is best effort. An event holds ids only, and the app is correct without it.
package events

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"talewick/server/api"
)

// ChannelName is the Redis channel that every instance subscribes to.
const ChannelName = "talewick:events"

const publishBufferSize = 1024

// Type is a value of the LiveEventType schema in openapi.yaml.
type Type string

// The types of event that a domain can publish.
const (
	ChapterEdited    = Type(api.LiveEventTypeChapterEdited)
	ChapterPublished = Type(api.LiveEventTypeChapterPublished)
	ClaimChanged     = Type(api.LiveEventTypeClaimChanged)
	ScheduleChanged  = Type(api.LiveEventTypeScheduleChanged)
	WorkUnavailable  = Type(api.LiveEventTypeWorkUnavailable)
)

// SessionRevoked makes the recipients' sockets check their sessions. It is not sent to clients.
const SessionRevoked Type = "session_revoked"

// Event tells the app what to refetch.
type Event struct {
	Type      Type      `json:"type"`
	WorkID    uuid.UUID `json:"workId,omitzero"`
	ChapterID uuid.UUID `json:"chapterId,omitzero"`
	ClaimID   uuid.UUID `json:"claimId,omitzero"`
}

// Message is an event with its audience.
type Message struct {
	Event       Event       `json:"event"`
	UserIDs     []uuid.UUID `json:"userIds,omitempty"`
	ToLibraries bool        `json:"toLibraries,omitempty"`
}

// Bus publishes events to every server instance, this one included.
type Bus struct {
	redis   *redis.Client
	logger  *slog.Logger
	pending chan Message
}

// NewBus returns a bus that sends nothing until Run is called.
func NewBus(redis *redis.Client, logger *slog.Logger) *Bus {
	return &Bus{redis: redis, logger: logger, pending: make(chan Message, publishBufferSize)}
}

// PublishToUsers sends event to the given users. Call it after the commit; it never blocks.
func (b *Bus) PublishToUsers(event Event, userIDs ...uuid.UUID) {
	b.enqueue(Message{Event: event, UserIDs: userIDs})
}

// PublishToLibraries sends event to the users who saved event.WorkID. Call it after the commit; it never blocks.
func (b *Bus) PublishToLibraries(event Event) {
	b.enqueue(Message{Event: event, ToLibraries: true})
}

// enqueue drops the message when the buffer is full, which happens while Redis is down.
func (b *Bus) enqueue(message Message) {
	select {
	case b.pending <- message:
	default:
	}
}

// Run sends the published events to Redis until ctx is canceled.
func (b *Bus) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-b.pending:
			// The messages that arrived during the previous round trip share the next one.
			messages := []Message{message}
			for range len(b.pending) {
				messages = append(messages, <-b.pending)
			}
			if err := b.publishMessages(ctx, messages); err != nil {
				b.logger.Warn("events not published", "count", len(messages), "error", err)
			}
		}
	}
}

func (b *Bus) publishMessages(ctx context.Context, messages []Message) error {
	payload, err := json.Marshal(messages)
	if err != nil {
		return err
	}
	return b.redis.Publish(ctx, ChannelName, payload).Err()
}

// Subscribe calls handle for each message until ctx is canceled. It resubscribes after a Redis outage.
func (b *Bus) Subscribe(ctx context.Context, handle func(context.Context, Message)) {
	subscription := b.redis.Subscribe(ctx, ChannelName)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	for received := range subscription.Channel() {
		var messages []Message
		if err := json.Unmarshal([]byte(received.Payload), &messages); err != nil {
			b.logger.Warn("events not decoded", "error", err)
			continue
		}
		for _, message := range messages {
			handle(ctx, message)
		}
	}
}
