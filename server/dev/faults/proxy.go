package main

import (
	"context"
	"io"
	"net"
)

// proxy forwards TCP connections from address to targetAddress, so that the instances can lose PostgreSQL
// while its other clients keep it.
type proxy struct {
	address       string
	targetAddress string
	// stop closes the listener and every connection. start sets it.
	stop func()
}

func (p *proxy) start(ctx context.Context) error {
	listener, err := net.Listen("tcp", p.address)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithCancel(ctx)
	p.stop = func() {
		_ = listener.Close()
		cancel()
	}
	go func() {
		for {
			source, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forwardConnection(ctx, source)
		}
	}()
	return nil
}

func (p *proxy) forwardConnection(ctx context.Context, source net.Conn) {
	defer source.Close()
	target, err := net.Dial("tcp", p.targetAddress)
	if err != nil {
		return
	}
	defer target.Close()

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	copyBytes := func(writer io.Writer, reader io.Reader) {
		_, _ = io.Copy(writer, reader)
		cancel()
	}
	go copyBytes(target, source)
	go copyBytes(source, target)
	<-ctx.Done()
}
