package contract_test

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"talewick/server/internal/pagination"
)

var valuesByType = map[string]any{
	openapi3.TypeString:  "7",
	openapi3.TypeNumber:  1.25,
	openapi3.TypeBoolean: true,
	openapi3.TypeArray:   []any{[]any{}},
	openapi3.TypeObject:  object{},
	openapi3.TypeNull:    nil,
}

var invalidValuesByFormat = map[string][]any{
	// GORM takes the nil UUID for an unset primary key, and leaves it out of a WHERE clause.
	"uuid":      {"not-a-uuid", uuid.Max.String() + "f", uuid.Nil.String(), strings.Repeat("0", 32)},
	"date":      {"", "2026-02-30", "2026-13-01", "10000-01-01", "2026-06-15T12:00:00Z"},
	"date-time": {"", "infinity", "2026-06-15", "2026-06-15T12:00:00", "2026-02-30T12:00:00Z", "10000-01-01T00:00:00Z", "2026-06-15T12:00:00+99:00"},
}

// assertValuesAreRefused sends each value that listValues returns for a field, and expects an error that names
// that field or one of enclosingFields. A refusal stores nothing, so an operation's requests share their rows.
func (s *suite) assertValuesAreRefused(listValues func(target field) []any, enclosingFields ...string) {
	s.t.Helper()
	for _, operation := range s.operations {
		if !slices.ContainsFunc(operation.fields, func(target field) bool { return len(listValues(target)) > 0 }) {
			continue
		}
		valid, _ := s.arrangeRequest(operation)
		for _, target := range operation.fields {
			for _, value := range listValues(target) {
				response := s.sendRequest(valid.replaceValue(target, value))

				s.assertInvalidField(response, describeMutation(valid, target, value), append([]string{target.name}, enclosingFields...)...)
			}
		}
	}
}

func TestMissingRequiredFieldIsNamed(t *testing.T) {
	newSuite(t).assertValuesAreRefused(func(target field) []any {
		if !target.isRequired || target.location == openapi3.ParameterInPath {
			return nil
		}
		return []any{omitted{}}
	})
}

func TestFieldOfWrongTypeIsNamed(t *testing.T) {
	newSuite(t).assertValuesAreRefused(func(target field) []any {
		if target.isJSON {
			otherValues := maps.Clone(valuesByType)
			maps.DeleteFunc(otherValues, func(typeName string, _ any) bool { return target.schema.Type.Is(typeName) })
			return slices.Collect(maps.Values(otherValues))
		}
		if target.schema.Type.Is(openapi3.TypeInteger) {
			return []any{"ten", 7.5}
		}
		return nil
	})
}

func TestFieldWithNULIsNamed(t *testing.T) {
	newSuite(t).assertValuesAreRefused(func(target field) []any {
		if !target.isText() {
			return nil
		}
		return []any{"A sentence with a \x00 in it."}
	})
}

// Invalid UTF-8 makes a JSON body malformed as a whole.
func TestInvalidUTF8IsNamed(t *testing.T) {
	newSuite(t).assertValuesAreRefused(func(target field) []any {
		if !target.isText() {
			return nil
		}
		return []any{rawText("A sentence with a \xFF in it."), rawText("A surrogate as bytes: \xED\xA0\xBD")}
	}, inBody)
}

func TestFieldOutsideItsConstraintsIsNamed(t *testing.T) {
	newSuite(t).assertValuesAreRefused(func(target field) []any {
		switch schema := target.schema; {
		case target.isText():
			return listInvalidStrings(schema)
		case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
			return listInvalidNumbers(schema)
		case schema.Type.Is(openapi3.TypeArray):
			return listInvalidArrays(schema)
		default:
			return nil
		}
	})
}

func TestMalformedPageTokenIsNamed(t *testing.T) {
	newSuite(t).assertValuesAreRefused(func(target field) []any {
		if target.name != "page" {
			return nil
		}
		truncatedToken := pagination.EncodeToken(pagination.TimeKey{})[:20]
		return []any{"2", "%%%", truncatedToken, pagination.EncodeToken("text"), pagination.EncodeToken([]int{1})}
	})
}

func listInvalidStrings(schema *openapi3.Schema) []any {
	values := slices.Clone(invalidValuesByFormat[schema.Format])
	if schema.MinLength > 0 {
		values = append(values, strings.Repeat("a", int(schema.MinLength)-1))
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("a", int(*schema.MaxLength)+1))
	}
	if schema.Enum != nil || schema.Pattern != "" {
		values = append(values, "Not listed!")
	}
	return values
}

func listInvalidNumbers(schema *openapi3.Schema) []any {
	values := []any{json.Number("9223372036854775808"), -1e300}
	if schema.Min != nil {
		values = append(values, *schema.Min-1)
	}
	if schema.Max != nil {
		values = append(values, *schema.Max+1)
	}
	if schema.MultipleOf != nil {
		values = append(values, *schema.MultipleOf*1.5)
	}
	if schema.Enum != nil {
		values = append(values, 0)
	}
	return values
}

func listInvalidArrays(schema *openapi3.Schema) []any {
	var values []any
	if schema.MinItems > 0 {
		values = append(values, repeated(schema.MinItems-1))
	}
	if schema.MaxItems != nil {
		values = append(values, repeated(*schema.MaxItems+1))
	}
	if schema.UniqueItems {
		values = append(values, repeated(2))
	}
	return values
}
