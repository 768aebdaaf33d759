package main

import (
	"crypto/rand"
	"strings"

	"github.com/google/uuid"

	"talewick/server/dev/bench/load"
)

type user struct {
	id           uuid.UUID
	email, token string
}

// signUp signs in with a mailed code and completes onboarding. The client continues as the new user.
func (c *client) signUp() (created user) {
	var handle string
	// A code works once, so after a lost response the sign-in starts again.
	for isFinished := false; !isFinished; {
		handle = strings.ToLower(rand.Text())
		created.email = handle + "@example.com"
		c.send("POST /auth/email/code", load.Object{"email": created.email})
		isFinished = c.sendOnce("POST /auth/email/verify", load.Object{"email": created.email, "code": c.cluster.mailbox.TakeCode(created.email)})
	}
	var session struct{ Token string }
	c.decode(&session)
	c.token = session.Token

	c.send("POST /me", load.Object{"birthDate": "1990-01-01", "handle": handle, "displayName": handle, "readingLanguages": []string{"en"}})
	var profile struct{ ID uuid.UUID }
	c.decode(&profile)
	c.expectSuccess(c.checks.sessions, "GET /me")
	created.id, created.token = profile.ID, session.Token
	return created
}
