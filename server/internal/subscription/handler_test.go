package subscription_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/dev/fakereceipt"
	"talewick/server/internal/httpserver"
	"talewick/server/internal/subscription"
	"talewick/server/internal/testutil"
)

var nextYear = testutil.StartTime.AddDate(1, 0, 0)

func verifyReceipt(user *testutil.User, expiresAt time.Time) *testutil.Response {
	return user.Post("/subscription/verify", testutil.JSON{"receipt": fakereceipt.BuildReceipt("subscription-1", expiresAt)})
}

func TestProUntilComesFromReceiptOnly(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()

	user.Post("/subscription/verify", testutil.JSON{
		"receipt": fakereceipt.BuildReceipt("subscription-1", nextYear), "proUntil": nextYear.AddDate(50, 0, 0),
	}).RequireStatus(http.StatusOK)

	proUntil := testutil.Decode[api.User](user.Get("/me")).ProUntil
	require.NotNil(t, proUntil)
	assert.WithinDuration(t, nextYear, *proUntil, 0)
}

func TestOlderReceiptDoesNotShortenPro(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()
	verifyReceipt(user, nextYear).RequireStatus(http.StatusOK)

	result := testutil.Decode[api.Subscription](verifyReceipt(user, testutil.StartTime))

	assert.WithinDuration(t, nextYear, result.ProUntil, 0)
}

func TestReceiptServesOneAccount(t *testing.T) {
	server := testutil.NewServer(t)
	verifyReceipt(server.CreateUser(), nextYear).RequireStatus(http.StatusOK)

	verifyReceipt(server.CreateUser(), nextYear).RequireProblem(http.StatusConflict, api.ErrorCodeReceiptInUse)
}

func TestRejectedReceiptIsValidationError(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()

	user.Post("/subscription/verify", testutil.JSON{"receipt": "forged"}).RequireInvalidField("receipt")
}

func TestReceiptIsUnavailableWithoutStore(t *testing.T) {
	server := testutil.NewServer(t, func(deps *httpserver.Dependencies) { deps.Receipts = subscription.UnavailableVerifier{} })

	verifyReceipt(server.CreateUser(), nextYear).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}
