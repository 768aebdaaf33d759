package httpserver

import (
	"strconv"

	"github.com/gin-gonic/gin"
)

// sizedWriter sets the Content-Length of a JSON response, which the generated code writes in one call.
// Without it, net/http sends a body over 2 kB in chunks, with one more packet for the end marker.
type sizedWriter struct{ gin.ResponseWriter }

func (w sizedWriter) Write(data []byte) (int, error) {
	if header := w.Header(); !w.Written() && header.Get("Content-Type") == gin.MIMEJSON {
		header.Set("Content-Length", strconv.Itoa(len(data)))
	}
	return w.ResponseWriter.Write(data)
}

func setContentLength(c *gin.Context) {
	c.Writer = sizedWriter{c.Writer}
}
