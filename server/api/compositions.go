package api

// The contract names these types with x-go-type. The generator would flatten each allOf into a struct
// that a handler could only fill field by field.
type (
	workDetail struct {
		WorkSummary
		WorkContents
	}
	ownWorkDetail struct {
		OwnWork
		OwnWorkContents
	}
)
