package httpserver

import (
	"net/http"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/session"
)

// One IPv6 client usually controls a whole /64.
const ipv6ClientPrefixBits = 64

// guard applies the checks that the contract declares for an operation, before its handler runs.
type guard struct {
	operations    map[operationKey]*operation
	sessions      *session.Manager
	signInLimiter *rateLimiter[string]
	writeLimiter  *rateLimiter[uuid.UUID]
}

func (g guard) handleRequest(c *gin.Context) {
	operation := g.operations[operationKey{c.Request.Method, c.FullPath()}]
	// Responses depend on the viewer, so no shared cache may store one and no device may reuse one unchecked.
	c.Header("Cache-Control", "private, no-cache")
	// Authorization comes first, so that no large body is read for an anonymous client.
	err := g.authorizeRequest(c, operation)
	if err == nil {
		err = validateRequest(c, operation)
	}
	if err != nil {
		abortWithError(c, err)
	}
}

func (g guard) authorizeRequest(c *gin.Context, operation *operation) error {
	isWrite := c.Request.Method != http.MethodGet
	if operation.isPublic {
		// The only public writes are the sign-in routes.
		if isWrite {
			return g.signInLimiter.countRequest(getClientNetwork(c))
		}
		return nil
	}

	viewer, err := g.sessions.Authenticate(c.Request.Context(), getBearerToken(c))
	if err != nil {
		return err
	}
	if !viewer.IsOnboarded() && !operation.isAllowedBeforeOnboarding {
		return apperror.New(apperror.CodeOnboardingRequired, "the account has no profile")
	}
	c.Request = c.Request.WithContext(access.WithViewer(c.Request.Context(), viewer))
	if isWrite {
		return g.writeLimiter.countRequest(viewer.AccountID)
	}
	return nil
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func getClientNetwork(c *gin.Context) string {
	clientIP := c.ClientIP()
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
}
