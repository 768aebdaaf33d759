package work

import (
	"context"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/database"
	"talewick/server/internal/events"
	"talewick/server/internal/model"
	"talewick/server/internal/prose"
)

const (
	snapshotInterval = 10 * time.Minute
	// After mutationRetention a repeated push gets a conflict, which loses no text either.
	mutationRetention = 30 * 24 * time.Hour
	// A removal of over a fifth of the body covers at least two of ten evenly spaced samples.
	bodySampleCount     = 10
	bodySampleByteCount = 32
)

// pushStatement checks the author and the revision, snapshots the previous text if that is due, saves the
// new one and stores the mutation, in one round trip. Its parameters are numbered so that the body is sent once.
// Every part reads chapters as it was before the update, and previous has no body, which a join would decompress.
// The samples detect a replacement by other text of the same length. split_part returns the whole body for a
// missing sample, and is several times faster than strpos, which counts the characters before a match.
const pushStatement = `
	WITH previous AS MATERIALIZED (
		SELECT
			CASE
				WHEN octet_length($6::text) * 5 < octet_length(body) * 4
					OR (SELECT count(*) FROM unnest(body_samples) AS sample WHERE split_part($6, sample, 1) = $6) >= 2 THEN 'large_deletion'
				WHEN snapshot_at IS NULL OR snapshot_at <= $10 THEN 'autosave'
			END AS reason
		FROM chapters JOIN works ON works.id = chapters.work_id
		WHERE chapters.id = $1 AND works.id = $2 AND works.author_id = $3 AND chapters.revision = $4
	), saved AS (
		UPDATE chapters SET title = $5, body = $6, word_count = $7, body_samples = $8, updated_at = $9,
			revision = chapters.revision + 1, snapshot_at = CASE WHEN reason IS NULL THEN snapshot_at ELSE $9 END
		FROM previous WHERE chapters.id = $1 AND chapters.revision = $4
		RETURNING chapters.revision
	), snapshot AS (
		INSERT INTO chapter_versions (id, chapter_id, revision, title, body, word_count, reason, created_at)
		SELECT gen_random_uuid(), id, chapters.revision, title, body, word_count, reason,
			CASE reason WHEN 'autosave' THEN updated_at ELSE $9 END
		FROM previous, saved, chapters
		WHERE chapters.id = $1 AND (reason = 'large_deletion'
			OR (reason = 'autosave' AND octet_length(body) > 0 AND published_revision IS DISTINCT FROM chapters.revision))
	)
	INSERT INTO chapter_mutations (chapter_id, mutation_id, revision, created_at) SELECT $1, $11, revision, $9 FROM saved`

// PushChapter implements PUT /chapters/{id}.
func (h *Handler) PushChapter(ctx context.Context, request api.PushChapterRequestObject) (api.PushChapterResponseObject, error) {
	save := h.replaceWorkingCopy
	if request.Body.BaseRevision == 0 {
		save = h.createChapter
	}
	isSaved, err := save(ctx, request.ID, request.Body)
	if err != nil {
		return nil, err
	}
	if isSaved {
		return api.PushChapter200JSONResponse{Revision: request.Body.BaseRevision + 1}, nil
	}
	revision, err := h.findRepeatedPush(ctx, request.ID, request.Body)
	return api.PushChapter200JSONResponse{Revision: revision}, err
}

func (h *Handler) replaceWorkingCopy(ctx context.Context, chapterID uuid.UUID, push *api.ChapterPushRequest) (isSaved bool, err error) {
	authorID, now := access.GetViewer(ctx).UserID, h.clock.Now()
	result := h.db.WithContext(ctx).Exec(pushStatement, chapterID, push.WorkID, authorID, push.BaseRevision,
		push.Title, push.Body, prose.CountWords(push.Body), sampleBody(push.Body), now, now.Add(-snapshotInterval), push.MutationID)
	if database.IsUniqueViolation(result.Error, "chapter_mutations_pkey") {
		return false, nil
	}
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	h.events.PublishToUsers(events.Event{Type: events.ChapterEdited, WorkID: push.WorkID, ChapterID: chapterID}, authorID)
	return true, nil
}

func (h *Handler) createChapter(ctx context.Context, chapterID uuid.UUID, push *api.ChapterPushRequest) (isSaved bool, err error) {
	err = h.changeOwnWork(ctx, push.WorkID, func(c *change) error {
		chapter := model.Chapter{
			ID: chapterID, WorkID: push.WorkID, Title: push.Title, Body: push.Body, WordCount: prose.CountWords(push.Body),
			Revision: 1, BodySamples: sampleBody(push.Body), SnapshotAt: &c.now,
		}
		if err := c.tx.Raw("SELECT coalesce(max(index) + 1, 0) FROM chapters WHERE work_id = ?", push.WorkID).Scan(&chapter.Index).Error; err != nil {
			return err
		}
		result := c.tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(&chapter)
		if isSaved = result.RowsAffected > 0; result.Error != nil || !isSaved {
			return result.Error
		}
		// Indexes are unique and start at 0, so a lower index proves that the limit holds.
		if chapter.Index >= model.MaxChapterCount {
			if err := c.requireChapterCountWithinLimit(); err != nil {
				return err
			}
		}
		c.authorEvent.ChapterID = chapterID
		return c.tx.Create(&model.ChapterMutation{ChapterID: chapterID, MutationID: push.MutationID, Revision: 1}).Error
	})
	return isSaved, err
}

// findRepeatedPush explains a push that saved nothing. It returns the first result for a repeat, and otherwise an error.
func (h *Handler) findRepeatedPush(ctx context.Context, chapterID uuid.UUID, push *api.ChapterPushRequest) (revision int, err error) {
	chapter, err := h.findOwnChapter(ctx, chapterID)
	if err != nil {
		return 0, err
	}
	if chapter.WorkID != push.WorkID {
		return 0, apperror.NotFound("chapter")
	}
	var mutation model.ChapterMutation
	result := h.db.WithContext(ctx).Find(&mutation, "chapter_id = ? AND mutation_id = ?", chapterID, push.MutationID)
	if result.Error == nil && result.RowsAffected == 0 {
		return 0, newRevisionConflict(chapter, push.BaseRevision)
	}
	return mutation.Revision, result.Error
}

// requireChapterCountWithinLimit runs after the transaction has added a chapter.
func (c *change) requireChapterCountWithinLimit() error {
	var chapterCount int64
	if err := c.tx.Model(&model.Chapter{}).Where("work_id = ? AND deleted_at IS NULL", c.work.ID).Count(&chapterCount).Error; err != nil {
		return err
	}
	if chapterCount > model.MaxChapterCount {
		return newFieldError("workId", "too_many_chapters", fmt.Sprintf("a work has at most %d chapters", model.MaxChapterCount))
	}
	return nil
}

func (h *Handler) purgeMutations(ctx context.Context) error {
	return database.RepeatUntilDone(h.db.WithContext(ctx),
		"DELETE FROM chapter_mutations WHERE ctid = ANY (ARRAY(SELECT ctid FROM chapter_mutations WHERE created_at < ? LIMIT 10000))",
		h.clock.Now().Add(-mutationRetention))
}

func newRevisionConflict(chapter api.OwnChapter, expectedRevision int) error {
	return apperror.New(apperror.CodeRevisionConflict, "the chapter is at revision %d, not %d", chapter.Revision, expectedRevision).
		WithExtension("chapter", chapter)
}

// sampleBody returns the start of each tenth of body, cut at character boundaries.
func sampleBody(body string) model.TextArray[string] {
	alignOffset := func(offset int) int {
		for offset < len(body) && !utf8.RuneStart(body[offset]) {
			offset++
		}
		return offset
	}
	sampleByteCount := min(bodySampleByteCount, len(body)/bodySampleCount)
	var samples model.TextArray[string]
	for index := range bodySampleCount {
		start := index * len(body) / bodySampleCount
		if sample := body[alignOffset(start):alignOffset(start+sampleByteCount)]; sample != "" {
			samples = append(samples, sample)
		}
	}
	return samples
}
