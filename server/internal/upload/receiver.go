package upload

import (
	"context"
	"mime/multipart"

	"golang.org/x/sync/semaphore"

	"talewick/server/internal/apperror"
)

// maxConcurrentCount bounds the memory of decoded images and unpacked documents.
const maxConcurrentCount = 2

// Receiver turns the uploads of one operation into a Result, a few at a time.
type Receiver[Result any] struct {
	maxMegabytes int
	process      func(Form) (Result, error)
	slots        *semaphore.Weighted
}

// NewReceiver returns a Receiver that refuses a file of over maxMegabytes.
func NewReceiver[Result any](maxMegabytes int, process func(Form) (Result, error)) *Receiver[Result] {
	return &Receiver[Result]{maxMegabytes: maxMegabytes, process: process, slots: semaphore.NewWeighted(maxConcurrentCount)}
}

// Receive reads the form before it waits for a slot, so that a slow client delays no other upload.
func (r *Receiver[Result]) Receive(ctx context.Context, reader *multipart.Reader) (result Result, err error) {
	form, err := readForm(reader, r.maxMegabytes)
	if err != nil {
		return result, err
	}
	if err := r.slots.Acquire(ctx, 1); err != nil {
		return result, apperror.Unavailable(err)
	}
	defer r.slots.Release(1)
	return r.process(form)
}
