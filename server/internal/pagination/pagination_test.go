package pagination_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/apperror"
	"talewick/server/internal/pagination"
)

func getKey(row string) string { return row }

func TestSplitPageEncodesKeyOfLastRowOnPage(t *testing.T) {
	page, nextPage := pagination.SplitPage([]string{"a", "b", "c"}, 2, getKey)

	key, err := pagination.DecodeToken[string](nextPage)

	require.NoError(t, err)
	assert.Equal(t, []string{"a", "b"}, page)
	assert.Equal(t, "b", *key)
}

func TestSplitPageHasNoTokenAfterFullLastPage(t *testing.T) {
	_, nextPage := pagination.SplitPage([]string{"a", "b"}, 2, getKey)

	assert.Nil(t, nextPage)
}

func TestDecodeTokenRefusesMalformedToken(t *testing.T) {
	for _, token := range []string{"%%%", "bm90IGpzb24", pagination.EncodeToken(7), pagination.EncodeToken("a\x00")} {
		_, err := pagination.DecodeToken[string](&token)

		assert.True(t, apperror.HasCode(err, apperror.CodeValidationFailed), "token %q", token)
	}
}
