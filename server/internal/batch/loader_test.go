package batch_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/batch"
)

// blockedSource answers each key with the number of the call that loaded it, once release is closed.
type blockedSource struct {
	release chan struct{}
	calls   [][]string
}

func (s *blockedSource) load(_ context.Context, keys []string) (map[string]int, error) {
	s.calls = append(s.calls, keys)
	<-s.release
	values := map[string]int{}
	for _, key := range keys {
		values[key] = len(s.calls)
	}
	return values, nil
}

// loadInOrder requests the keys one after another while the first call is blocked, and returns their values.
func loadInOrder(t *testing.T, source *blockedSource, keys ...string) []int {
	t.Helper()
	source.release = make(chan struct{})
	loader := batch.NewLoader(source.load)
	values := make([]int, len(keys))
	var group sync.WaitGroup
	for index, key := range keys {
		group.Go(func() { values[index], _ = loader.Load(t.Context(), key) })
		synctest.Wait()
	}
	close(source.release)
	group.Wait()
	return values
}

func TestLoadCombinesKeysThatArriveDuringACall(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		source := &blockedSource{}

		loadInOrder(t, source, "a", "b", "c")

		assert.Equal(t, [][]string{{"a"}, {"b", "c"}}, source.calls)
	})
}

func TestLoadNeverReturnsAValueReadBeforeTheRequest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		values := loadInOrder(t, &blockedSource{}, "a", "a")

		assert.Equal(t, []int{1, 2}, values)
	})
}

func TestLoadReturnsTheErrorOfItsCall(t *testing.T) {
	expectedErr := errors.New("connection refused")
	loader := batch.NewLoader(func(context.Context, []string) (map[string]int, error) { return nil, expectedErr })

	_, err := loader.Load(t.Context(), "a")

	require.ErrorIs(t, err, expectedErr)
}

func TestLoadReturnsWhenItsContextIsCanceled(t *testing.T) {
	source := &blockedSource{release: make(chan struct{})}
	defer close(source.release)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := batch.NewLoader(source.load).Load(ctx, "a")

	require.ErrorIs(t, err, context.Canceled)
}
