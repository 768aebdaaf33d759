package seed

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/prose"
	"talewick/server/internal/publication"
	"talewick/server/internal/searchindex"
)

const (
	editedWorkSlug     = "the-beekeepers-alibi"
	editedChapterIndex = 1
	editedParagraph    = "Then, since it seemed only polite, she went and told the bees that she was with the police."
)

func (s seeder) insertWorks() error {
	for _, sample := range s.works {
		if err := s.insertDraft(sample); err != nil {
			return fmt.Errorf("insert work %s: %w", sample.slug, err)
		}
		if err := s.publishWork(sample); err != nil {
			return fmt.Errorf("publish work %s: %w", sample.slug, err)
		}
	}
	return s.editPublishedChapter()
}

func (s seeder) insertDraft(sample sampleWork) error {
	work := model.Work{
		ID:            getWorkID(sample.slug),
		AuthorID:      getUserID(sample.AuthorHandle),
		Title:         sample.Title,
		Summary:       sample.Summary,
		Category:      &sample.Category,
		Language:      &sample.Language,
		ContentRating: &sample.ContentRating,
		Warnings:      sample.Warnings,
		Completion:    sample.Completion,
		Visibility:    api.VisibilityDraft,
		CreatedAt:     s.getChapterTime(sample, 0),
		UpdatedAt:     s.getChapterTime(sample, 0),
	}
	chapters := make([]model.Chapter, len(sample.chapters))
	for index, chapter := range sample.chapters {
		chapters[index] = model.Chapter{
			ID:        getChapterID(sample.slug, index),
			WorkID:    work.ID,
			Index:     index,
			Title:     chapter.title,
			Body:      chapter.body,
			WordCount: prose.CountWords(chapter.body),
			Revision:  1,
			UpdatedAt: s.getChapterTime(sample, index),
		}
	}
	if err := s.insertRows([]model.Work{work}, chapters); err != nil {
		return err
	}
	return searchindex.IndexWork(s.tx, work.ID)
}

// publishWork goes through the publication package, so that records, hashes and dates are genuine.
func (s seeder) publishWork(sample sampleWork) error {
	if sample.countPublishedChapters() == 0 {
		return nil
	}
	if err := publication.PublishWork(s.tx, getWorkID(sample.slug), s.getChapterTime(sample, 0)); err != nil {
		return err
	}
	for index := range sample.countPublishedChapters() {
		chapterIDs := []uuid.UUID{getChapterID(sample.slug, index)}
		if err := publication.PublishWorkingCopies(s.tx, getWorkID(sample.slug), chapterIDs, s.getChapterTime(sample, index)); err != nil {
			return err
		}
	}
	return nil
}

func (s seeder) getChapterTime(sample sampleWork, index int) time.Time {
	return s.subtractDays(sample.getChapterAgeDays(index)).Add(-time.Hour)
}

// editPublishedChapter gives the author login a working copy that differs from its published copy.
func (s seeder) editPublishedChapter() error {
	var chapter model.Chapter
	if err := s.tx.Take(&chapter, "id = ?", getChapterID(editedWorkSlug, editedChapterIndex)).Error; err != nil {
		return fmt.Errorf("read chapter %d of %s: %w", editedChapterIndex, editedWorkSlug, err)
	}
	body := chapter.Body + "\n\n" + editedParagraph
	return s.tx.Model(&chapter).
		Updates(model.Chapter{Body: body, WordCount: prose.CountWords(body), Revision: chapter.Revision + 1}).Error
}
