package prose_test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"talewick/server/internal/prose"
)

type example struct {
	Name       string
	Input      string
	Paragraphs []struct {
		Kind  string
		Spans []prose.Span
	}
	WordCount int
}

func readExamples(t *testing.T) []example {
	t.Helper()
	content, err := os.ReadFile("testdata/examples.json")
	require.NoError(t, err)
	var examples []example
	require.NoError(t, json.Unmarshal(content, &examples))
	require.NotEmpty(t, examples)
	return examples
}

func TestParseMatchesSharedExamples(t *testing.T) {
	for _, example := range readExamples(t) {
		t.Run(example.Name, func(t *testing.T) {
			var expected []prose.Block
			for _, paragraph := range example.Paragraphs {
				spans := append([]prose.Span(nil), paragraph.Spans...)
				expected = append(expected, prose.Block{IsSceneBreak: paragraph.Kind == "sceneBreak", Spans: spans})
			}

			assert.Equal(t, expected, prose.Parse(example.Input))
		})
	}
}

func TestCountWordsMatchesSharedExamples(t *testing.T) {
	for _, example := range readExamples(t) {
		t.Run(example.Name, func(t *testing.T) {
			assert.Equal(t, example.WordCount, prose.CountWords(example.Input))
		})
	}
}

func TestParseSpansKeepsTextOfLineWithUnmatchedDelimiters(t *testing.T) {
	line := strings.Repeat("*a_ ", 50_000) + "end"

	assert.Equal(t, []prose.Span{{Text: line}}, prose.ParseSpans(line))
}

func TestFormatSpans(t *testing.T) {
	cases := map[string]struct {
		spans    []prose.Span
		expected string
	}{
		"joins runs and moves whitespace outside the markers": {
			[]prose.Span{{Text: "nev", Italic: true}, {Text: "er ", Italic: true}, {Text: "again"}}, "*never* again",
		},
		"escapes literal markers": {[]prose.Span{{Text: `5 * 3_\`}}, `5 \* 3\_\\`},
		"moves punctuation that precedes a letter outside the markers": {
			[]prose.Span{{Text: "No—", Italic: true}, {Text: "never"}}, "*No*—never",
		},
		"keeps punctuation that precedes CJK text inside the markers": {
			[]prose.Span{{Text: "快跑！", Bold: true}, {Text: "他喊道。"}}, "**快跑！**他喊道。",
		},
		"writes no markers around whitespace": {
			[]prose.Span{{Text: "a"}, {Text: " ", Bold: true}, {Text: "b"}}, "a b",
		},
		"combines bold and italic": {
			[]prose.Span{{Text: "It was ", Italic: true}, {Text: "not", Italic: true, Bold: true}}, "*It was* ***not***",
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, prose.FormatSpans(testCase.spans))
		})
	}
}

func TestFormatSpansPreservesText(t *testing.T) {
	spanGenerator := rapid.Custom(func(t *rapid.T) prose.Span {
		return prose.Span{
			Text:   rapid.StringOf(rapid.SampledFrom([]rune(`ab *_\,“雾！`))).Draw(t, "text"),
			Italic: rapid.Bool().Draw(t, "italic"),
			Bold:   rapid.Bool().Draw(t, "bold"),
		}
	})
	rapid.Check(t, func(t *rapid.T) {
		spans := rapid.SliceOf(spanGenerator).Draw(t, "spans")

		parsed := prose.ParseSpans(prose.FormatSpans(spans))

		require.Equal(t, strings.TrimSpace(prose.JoinText(spans)), prose.JoinText(parsed))
	})
}

func BenchmarkCountWords(b *testing.B) {
	for name, phrase := range map[string]string{"latin": "The tide—*turned* ok ", "cyrillic": "Прилив снова ушёл да ", "cjk": "雨停了，灯塔亮了。雨停了，灯塔亮了。雨停了"} {
		body := string([]rune(strings.Repeat(phrase, 25_000))[:500_000])
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				prose.CountWords(body)
			}
		})
	}
}
