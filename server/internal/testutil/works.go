package testutil

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/prose"
	"talewick/server/internal/publication"
	"talewick/server/internal/searchindex"
)

// AsMature rates the work Mature.
func AsMature(work *model.Work) {
	work.ContentRating = new(api.ContentRatingMature)
}

// CreateWork inserts a draft whose metadata is complete enough to publish.
func (s *Server) CreateWork(author *User, options ...func(*model.Work)) model.Work {
	s.t.Helper()
	work := model.Work{
		ID:            uuid.New(),
		AuthorID:      author.ID,
		Title:         "The Lantern Road",
		Summary:       "A courier carries the last lamp north.",
		Category:      new(api.CategoryFantasy),
		Language:      new(api.LanguageEn),
		ContentRating: new(api.ContentRatingGeneral),
		Completion:    api.CompletionOngoing,
		Visibility:    api.VisibilityDraft,
	}
	for _, option := range options {
		option(&work)
	}
	require.NoError(s.t, s.DB.Create(&work).Error)
	require.NoError(s.t, searchindex.IndexWork(s.DB, work.ID))
	return work
}

// CreateChapter appends an unpublished chapter at revision 1.
func (s *Server) CreateChapter(work model.Work, options ...func(*model.Chapter)) model.Chapter {
	s.t.Helper()
	chapter := model.Chapter{ID: uuid.New(), WorkID: work.ID, Title: "First Light", Body: "The road began at the *last* house.", Revision: 1}
	require.NoError(s.t, s.DB.Raw("SELECT coalesce(max(index) + 1, 0) FROM chapters WHERE work_id = ?", work.ID).Scan(&chapter.Index).Error)
	for _, option := range options {
		option(&chapter)
	}
	chapter.WordCount = prose.CountWords(chapter.Body)
	require.NoError(s.t, s.DB.Create(&chapter).Error)
	return chapter
}

// Publish publishes the work, unless it is published already, and the chapters, at the clock's time.
func (s *Server) Publish(work model.Work, chapters ...model.Chapter) {
	s.t.Helper()
	isPublished := Reload(s, model.Work{ID: work.ID}).Visibility == api.VisibilityPublished
	require.NoError(s.t, s.DB.Transaction(func(tx *gorm.DB) error {
		if !isPublished {
			if err := publication.PublishWork(tx, work.ID, s.Clock.Now()); err != nil {
				return err
			}
		}
		for _, chapter := range chapters {
			if err := publication.PublishWorkingCopies(tx, work.ID, []uuid.UUID{chapter.ID}, s.Clock.Now()); err != nil {
				return err
			}
		}
		return nil
	}))
}

// CreatePublishedWork inserts a readable work with one chapter.
func (s *Server) CreatePublishedWork(author *User, options ...func(*model.Work)) (model.Work, model.Chapter) {
	s.t.Helper()
	work := s.CreateWork(author, options...)
	chapter := s.CreateChapter(work)
	s.Publish(work, chapter)
	return Reload(s, work), Reload(s, chapter)
}

// Reload returns the stored state of the row that has the primary key of row.
func Reload[Row any](server *Server, row Row) Row {
	server.t.Helper()
	require.NoError(server.t, server.DB.Take(&row).Error)
	return row
}
