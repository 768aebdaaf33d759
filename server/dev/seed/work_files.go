package seed

import (
	"embed"
	"fmt"
	"path"
	"strings"

	"go.yaml.in/yaml/v3"

	"talewick/server/api"
)

// Each file holds one work: its metadata as YAML, then its chapters, each under a "# Title" line.
//
//go:embed works/*.txt
var workFiles embed.FS

type sampleWork struct {
	Title         string            `yaml:"title"`
	Summary       string            `yaml:"summary"`
	AuthorHandle  string            `yaml:"author"`
	Language      api.Language      `yaml:"language"`
	Category      api.Category      `yaml:"category"`
	ContentRating api.ContentRating `yaml:"contentRating"`
	Warnings      []api.Warning     `yaml:"warnings"`
	Completion    api.Completion    `yaml:"completion"`

	PublishedDaysAgo    int `yaml:"publishedDaysAgo"`
	DaysBetweenChapters int `yaml:"daysBetweenChapters"`
	// UnpublishedChapterCount is the number of final chapters that stay drafts. If it covers every
	// chapter, the work stays a draft too.
	UnpublishedChapterCount int `yaml:"unpublishedChapterCount"`

	slug     string
	chapters []sampleChapter
}

type sampleChapter struct{ title, body string }

func (work sampleWork) countPublishedChapters() int {
	return len(work.chapters) - work.UnpublishedChapterCount
}

func (work sampleWork) getChapterAgeDays(index int) int {
	return work.PublishedDaysAgo - index*work.DaysBetweenChapters
}

func loadSampleWorks() ([]sampleWork, error) {
	entries, err := workFiles.ReadDir("works")
	if err != nil {
		return nil, err
	}
	works := make([]sampleWork, len(entries))
	for index, entry := range entries {
		if works[index], err = loadSampleWork(entry.Name()); err != nil {
			return nil, fmt.Errorf("load works/%s: %w", entry.Name(), err)
		}
	}
	return works, nil
}

func loadSampleWork(fileName string) (sampleWork, error) {
	content, err := workFiles.ReadFile(path.Join("works", fileName))
	if err != nil {
		return sampleWork{}, err
	}
	sections := strings.Split(string(content), "\n# ")
	work := sampleWork{slug: strings.TrimSuffix(fileName, ".txt")}
	for _, section := range sections[1:] {
		title, body, _ := strings.Cut(section, "\n")
		work.chapters = append(work.chapters, sampleChapter{title: title, body: strings.TrimSpace(body)})
	}

	decoder := yaml.NewDecoder(strings.NewReader(sections[0]))
	decoder.KnownFields(true)
	err = decoder.Decode(&work)
	return work, err
}
