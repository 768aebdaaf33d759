// Package fakeservices assembles the stand-ins that the dev entry and the tests hand to the server.
package fakeservices

import (
	"io"
	"math"

	"talewick/server/dev/fakecover"
	"talewick/server/dev/fakeidentity"
	"talewick/server/dev/fakemail"
	"talewick/server/dev/fakereceipt"
	"talewick/server/internal/clock"
	"talewick/server/internal/config"
	"talewick/server/internal/httpserver"
)

// Services holds the stand-ins. Dependencies lacks only Logger, DB and Redis.
type Services struct {
	Mail         *fakemail.Sender
	Covers       *fakecover.Store
	Issuer       *fakeidentity.Issuer
	Dependencies httpserver.Dependencies
}

// Start starts the stand-ins. The caller must close Issuer.
func Start(clock clock.Clock, coverDirectory string, mailOutput io.Writer) (*Services, error) {
	covers, err := fakecover.NewStore(coverDirectory)
	if err != nil {
		return nil, err
	}
	issuer, err := fakeidentity.Start(clock)
	if err != nil {
		return nil, err
	}
	google, apple, err := issuer.NewClients()
	if err != nil {
		issuer.Close()
		return nil, err
	}
	mail := fakemail.NewSender(mailOutput)
	return &Services{Mail: mail, Covers: covers, Issuer: issuer, Dependencies: httpserver.Dependencies{
		Config: config.Server{
			SessionSecret:          "development-only-session-secret-0",
			AuthRequestsPerMinute:  math.MaxInt,
			WriteRequestsPerMinute: math.MaxInt,
			CacheMegabytes:         48,
			Operator: config.Operator{
				Name:         "Talewick Development",
				Address:      "1 Loopback Lane, Localhost",
				ContactEmail: "support@talewick.test",
			},
		},
		Clock:    clock,
		Mail:     mail,
		Covers:   covers,
		Google:   google,
		Apple:    apple,
		Receipts: fakereceipt.Verifier{},
	}}, nil
}
