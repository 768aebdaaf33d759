package reading

import (
	"context"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/catalog"
	"talewick/server/internal/database"
	"talewick/server/internal/pagination"
)

const libraryPageSize = 50

// newChaptersSource selects the chapters published since the viewer last opened the work.
const newChaptersSource = `FROM chapters WHERE chapters.work_id = works.id AND ` + access.PublishedChapterCondition + `
	AND chapters.published_at > greatest(library_entries.last_opened_at, reading_progress.updated_at)`

const libraryChapterColumns = `(SELECT count(*) ` + newChaptersSource + `), progress_chapter.published_title,
	(SELECT count(*) FROM chapters WHERE chapters.work_id = progress_chapter.work_id
		AND ` + access.PublishedChapterCondition + ` AND chapters.index <= progress_chapter.index)`

type libraryRow struct {
	work                  api.WorkSummary
	viewerState           viewerState
	newChapterCount       int
	progressChapterTitle  *string
	progressChapterNumber int
	availability          api.Availability
	lastOpenedAt          time.Time
}

func (r *libraryRow) listTargets() []any {
	return slices.Concat(catalog.ListSummaryTargets(&r.work), r.viewerState.listTargets(),
		[]any{&r.newChapterCount, &r.progressChapterTitle, &r.progressChapterNumber, &r.availability, &r.lastOpenedAt})
}

// ListLibrary returns a page of the viewer's saved or recently read works, the last opened first.
func (h *Handler) ListLibrary(ctx context.Context, request api.ListLibraryRequestObject) (api.ListLibraryResponseObject, error) {
	viewer, params := access.GetViewer(ctx), request.Params
	query, timeColumn, idColumn := selectLibraryView(h.db.WithContext(ctx), viewer, params.View)
	query, err := pagination.SelectNewestFirst(query, timeColumn, idColumn, params.Page, libraryPageSize)
	if err != nil {
		return nil, err
	}
	if params.Q != nil && strings.TrimSpace(*params.Q) != "" {
		// Readable keeps the filter from revealing the title of an unavailable work.
		query = query.Scopes(access.Readable(viewer)).
			Where(`strpos(lower(works.title || E'\n' || users.display_name), lower(?)) > 0`, strings.TrimSpace(*params.Q))
	}

	query = query.
		Select(catalog.WorkColumns + ", " + viewerStateColumns + ", " + libraryChapterColumns + ", " +
			access.BuildAvailabilityColumn(viewer) + ", " + timeColumn).
		Joins(`LEFT JOIN chapters AS progress_chapter ON progress_chapter.id = reading_progress.chapter_id
			AND progress_chapter.published AND progress_chapter.deleted_at IS NULL`)
	rows, err := database.ScanRows(query, (*libraryRow).listTargets)
	if err != nil {
		return nil, err
	}

	rows, nextPage := pagination.SplitPage(rows, libraryPageSize, func(row libraryRow) pagination.TimeKey {
		return pagination.TimeKey{At: row.lastOpenedAt, ID: row.work.ID}
	})
	entries := make([]api.LibraryEntry, len(rows))
	for index := range rows {
		entries[index] = rows[index].toEntry()
	}
	return api.ListLibrary200JSONResponse{Items: entries, NextPage: nextPage}, nil
}

// selectLibraryView returns the works of view, and the two indexed columns that order them.
func selectLibraryView(db *gorm.DB, viewer access.Viewer, view *api.LibraryView) (query *gorm.DB, timeColumn, idColumn string) {
	// An unavailable work keeps its entry. Only a work that was never readable can lack the fields of a summary.
	query = joinViewerState(catalog.SelectWorks(db), viewer).Where("works.first_published_at IS NOT NULL")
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

// toEntry leaves out everything about a work that the viewer cannot read.
func (r *libraryRow) toEntry() api.LibraryEntry {
	entry := api.LibraryEntry{WorkID: r.work.ID, Availability: r.availability, IsSaved: r.viewerState.isSaved, LastOpenedAt: r.lastOpenedAt}
	if r.availability != api.AvailabilityAvailable {
		return entry
	}
	entry.Work = &r.work
	entry.NewChapterCount = r.newChapterCount
	entry.Progress = r.viewerState.toProgress()
	if r.progressChapterTitle != nil {
		entry.ProgressChapter = &api.LibraryChapter{Title: *r.progressChapterTitle, Number: r.progressChapterNumber}
	}
	return entry
}
