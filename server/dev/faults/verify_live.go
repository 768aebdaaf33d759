package main

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"talewick/server/api"
	"talewick/server/dev/bench/load"
)

// verifyLiveEvents requires that each instance, the one that started without Redis included, relays the other's events.
func (s *scenario) verifyLiveEvents() {
	for index, receiver := range s.cluster.instances {
		sender := s.cluster.instances[(index+1)%instanceCount]
		s.checks.liveEvents.record(requireEventRelayed(sender.address, receiver.address, s.moderator.token))
	}
}

func requireEventRelayed(senderAddress, receiverAddress, token string) error {
	socket, response, err := websocket.DefaultDialer.Dial("ws://"+receiverAddress+"/events", nil)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	defer socket.Close()
	if err := socket.SetReadDeadline(time.Now().Add(waitTimeout)); err != nil {
		return err
	}
	if err := socket.WriteJSON(load.Object{"token": token}); err != nil {
		return err
	}
	if err := waitForEvent(socket, api.LiveEventTypeReady); err != nil {
		return err
	}
	if _, err := sendRequest(senderAddress, token, "POST /works", load.Object{"id": uuid.New()}); err != nil {
		return err
	}
	return waitForEvent(socket, api.LiveEventTypeChapterEdited)
}

func waitForEvent(socket *websocket.Conn, expectedType api.LiveEventType) error {
	var event struct{ Type api.LiveEventType }
	for event.Type != expectedType {
		if err := socket.ReadJSON(&event); err != nil {
			return fmt.Errorf("wait for the event %s from %s: %w", expectedType, socket.RemoteAddr(), err)
		}
	}
	return nil
}
