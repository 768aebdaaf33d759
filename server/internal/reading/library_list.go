package reading

import (
	"context"
	"strings"
	"time"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/catalog"
	"talewick/server/internal/pagination"
)

const libraryPageSize = 50

// newChaptersSource selects the chapters published since the viewer last opened the work.
const newChaptersSource = `FROM chapters WHERE chapters.work_id = works.id AND ` + access.PublishedChapterCondition + `
	AND chapters.published_at > greatest(library_entries.last_opened_at, reading_progress.updated_at)`

const libraryChapterColumns = `(SELECT count(*) ` + newChaptersSource + `) AS new_chapter_count,
	progress_chapter.published_title AS progress_chapter_title,
	(SELECT count(*) FROM chapters WHERE chapters.work_id = progress_chapter.work_id
		AND ` + access.PublishedChapterCondition + ` AND chapters.index <= progress_chapter.index) AS progress_chapter_number`

type libraryRow struct {
	catalog.WorkRow
	Progress              progressRow `gorm:"embedded;embeddedPrefix:progress_"`
	Availability          api.Availability
	IsSaved               bool
	LastOpenedAt          time.Time
	NewChapterCount       int
	ProgressChapterTitle  *string
	ProgressChapterNumber int
}

// ListLibrary returns a page of the viewer's saved or recently read works, the last opened first.
func (h *Handler) ListLibrary(ctx context.Context, request api.ListLibraryRequestObject) (api.ListLibraryResponseObject, error) {
	viewer, params := access.GetViewer(ctx), request.Params
	after, err := pagination.DecodeToken[pagination.TimeKey](params.Page)
	if err != nil {
		return nil, err
	}

	query, timeColumn, idColumn := selectLibraryView(h.db.WithContext(ctx), viewer, params.View)
	if after != nil {
		query = query.Where("("+timeColumn+", "+idColumn+") < (?, ?)", after.At, after.ID)
	}
	if params.Q != nil && strings.TrimSpace(*params.Q) != "" {
		// Readable keeps the filter from revealing the title of an unavailable work.
		query = query.Scopes(access.Readable(viewer)).
			Where(`strpos(lower(works.title || E'\n' || users.display_name), lower(?)) > 0`, strings.TrimSpace(*params.Q))
	}

	var rows []libraryRow
	err = query.
		Select(catalog.WorkColumns + ", " + viewerStateColumns + ", " + libraryChapterColumns + ", " +
			access.BuildAvailabilityColumn(viewer) + " AS availability, " + timeColumn + " AS last_opened_at").
		Joins(`LEFT JOIN chapters AS progress_chapter ON progress_chapter.id = reading_progress.chapter_id
			AND progress_chapter.published AND progress_chapter.deleted_at IS NULL`).
		Order(timeColumn + " DESC, " + idColumn + " DESC").
		Limit(libraryPageSize + 1).
		Scan(&rows).Error
	if err != nil {
		return nil, err
	}

	rows, nextPage := pagination.SplitPage(rows, libraryPageSize, func(row libraryRow) pagination.TimeKey {
		return pagination.TimeKey{At: row.LastOpenedAt, ID: row.ID}
	})
	entries := make([]api.LibraryEntry, len(rows))
	for index, row := range rows {
		entries[index] = row.toAPI()
	}
	return api.ListLibrary200JSONResponse{Items: entries, NextPage: nextPage}, nil
}

// selectLibraryView returns the works of view, and the two indexed columns that order them.
func selectLibraryView(db *gorm.DB, viewer access.Viewer, view *api.LibraryView) (query *gorm.DB, timeColumn, idColumn string) {
	query = joinViewerState(catalog.SelectWorks(db), viewer)
	if view != nil && *view == api.LibraryViewRecent {
		query = query.Where("reading_progress.user_id = ?", viewer.UserID).Scopes(access.Readable(viewer))
		return query, "reading_progress.updated_at", "reading_progress.work_id"
	}
	query = query.Where("library_entries.user_id = ?", viewer.UserID)
	if view != nil && *view == api.LibraryViewNewChapters {
		query = query.Scopes(access.Readable(viewer)).Where("EXISTS (SELECT 1 " + newChaptersSource + ")")
	}
	return query, "library_entries.last_opened_at", "library_entries.work_id"
}

// toAPI leaves out everything about a work that the viewer cannot read.
func (r libraryRow) toAPI() api.LibraryEntry {
	entry := api.LibraryEntry{WorkID: r.ID, Availability: r.Availability, IsSaved: r.IsSaved, LastOpenedAt: r.LastOpenedAt}
	if r.Availability != api.AvailabilityAvailable {
		return entry
	}
	work := r.ToSummary()
	entry.Work = &work
	entry.NewChapterCount = r.NewChapterCount
	entry.Progress = r.Progress.toAPI()
	if r.ProgressChapterTitle != nil {
		entry.ProgressChapter = &api.LibraryChapter{Title: *r.ProgressChapterTitle, Number: r.ProgressChapterNumber}
	}
	return entry
}
