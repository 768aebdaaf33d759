package contract_test

import (
	"encoding/json"
	"math"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"talewick/server/internal/pagination"
)

const (
	earliestTime = "0000-01-01T00:00:00+23:59"
	latestTime   = "9999-12-31T23:59:59.999999999-23:59"
	// maxEnumValueCount keeps the languages and categories from multiplying the requests.
	maxEnumValueCount = 5
)

var extremeValuesByFormat = map[string][]any{
	"uuid":      {uuid.Max},
	"date":      {"0000-01-01", "0001-01-01", "9999-12-31"},
	"date-time": {earliestTime, latestTime, "0001-01-01T00:00:00Z", "2026-06-30T23:59:60Z", "2026-06-16T12:00:00.0000000001+23:59"},
	"binary":    {[]byte{}, []byte("\x00\xFF\xFE\x01")},
}

var extremeStrings = []any{
	"",
	strings.Repeat(" \n", 10),
	// The metacharacters of SQL, LIKE, tsquery, array literals and GORM.
	`'"\ %_ !&|:*<-> {,} ? @user $1 --`,
	"Controls \x01\x1B\x7F\u0085 and invisibles \u200B\u202E\uFEFF\uFFFF\u0301",
	rawText(`Lone surrogates: \udd89 and \ud83d`),
}

// The keys of all lists together: a list ignores the members that its own key lacks.
var extremePageKeys = []object{
	nil,
	{},
	{"At": earliestTime, "ID": uuid.Nil, "Index": math.MinInt32, "MatchClass": math.MinInt16, "Tier": math.MinInt16, "Popularity": math.MinInt32},
	{"At": latestTime, "ID": uuid.Max, "Index": math.MaxInt32, "MatchClass": math.MaxInt16, "Tier": math.MaxInt16, "Popularity": math.MaxInt32},
	{"Index": math.MaxInt64, "Tier": math.MaxInt64, "Popularity": math.MaxInt64},
}

// An extreme value may be accepted or refused. If it is stored, reading it back must succeed.
func TestExtremeValueCausesNoServerError(t *testing.T) {
	s := newSuite(t)
	for _, operation := range s.operations {
		var valid request
		isArranged := false
		for _, target := range operation.fields {
			for _, value := range listExtremeValues(target) {
				if !isArranged {
					valid, _ = s.arrangeRequest(operation)
				}
				label := describeMutation(valid, target, value)

				response := s.sendRequest(valid.replaceValue(target, value))

				s.assertNoServerError(response, label)
				if isSuccess(response) && valid.readPath != "" {
					assert.Equal(t, http.StatusOK, valid.client.Get(valid.readPath).Code, "GET %s after %s", valid.readPath, label)
				}
				isArranged = operation.method == http.MethodGet || response.Code == http.StatusBadRequest
			}
		}
	}
}

func listExtremeValues(target field) []any {
	switch schema := target.schema; {
	case target.name == "page":
		var tokens []any
		for _, key := range extremePageKeys {
			tokens = append(tokens, pagination.EncodeToken(key))
		}
		return tokens
	case schema.Enum != nil:
		return schema.Enum[:min(len(schema.Enum), maxEnumValueCount)]
	case schema.Type.Is(openapi3.TypeString) && schema.Format != "":
		return extremeValuesByFormat[schema.Format]
	case schema.MaxLength != nil:
		return append([]any{strings.Repeat("𠮷", int(*schema.MaxLength))}, extremeStrings...)
	case schema.Type.Is(openapi3.TypeString):
		return extremeStrings
	case schema.Type.Is(openapi3.TypeArray):
		return []any{[]any{}}
	case schema.Type.Is(openapi3.TypeBoolean):
		return []any{false, true}
	case schema.Min != nil && schema.Max != nil:
		return []any{*schema.Min, *schema.Max, json.Number("1.0"), json.Number("1e-320"), json.Number("1e400")}
	default:
		return nil
	}
}
