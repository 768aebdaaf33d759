package manuscript

import (
	"cmp"
	"context"
	"errors"
	"io"
	"iter"
	"mime"
	"os"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/coverstore"
)

const (
	untitledWorkTitle = "Untitled"
	chapterBatchSize  = 20
	// maxFileNameLength keeps a name of four-byte characters under the 255 bytes that file systems allow.
	maxFileNameLength = 60
)

var forbiddenFileNamePattern = regexp.MustCompile(`[<>:"/\\|?*\p{Cc}\p{Cf}]`)

// temporaryFile removes itself when the response has been sent.
type temporaryFile struct{ *os.File }

func (file temporaryFile) Close() error {
	return errors.Join(file.File.Close(), os.Remove(file.Name()))
}

// ExportWork implements GET /works/{id}/export.
func (h *Handler) ExportWork(ctx context.Context, request api.ExportWorkRequestObject) (api.ExportWorkResponseObject, error) {
	book, coverKey, err := h.findBook(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if request.Params.Format == api.ExportFormatMarkdown {
		file, size, err := writeTemporaryFile(book, WriteMarkdown)
		return api.ExportWork200TextMarkdownResponse{Body: file, ContentLength: size, Headers: buildHeaders(book.Title, ".md")}, err
	}
	if coverKey != "" {
		// A missing object must not keep the author from their text.
		book.CoverJPEG, err = h.covers.Get(ctx, coverstore.BuildObjectKey(coverKey, api.CoverSizeDetail))
		if err != nil && !errors.Is(err, coverstore.ErrNotFound) {
			return nil, apperror.Unavailable(err)
		}
	}
	file, size, err := writeTemporaryFile(book, WriteEPUB)
	return api.ExportWork200ApplicationEpubZipResponse{Body: file, ContentLength: size, Headers: buildHeaders(book.Title, ".epub")}, err
}

func (h *Handler) findBook(ctx context.Context, workID uuid.UUID) (book Book, coverKey string, err error) {
	db := h.db.WithContext(ctx)
	var row struct {
		Title, Summary, AuthorName, Language, CoverKey string
		UpdatedAt                                      time.Time
	}
	err = db.Table("works").Joins("JOIN users ON users.id = works.author_id").Scopes(access.Authored(access.GetViewer(ctx))).
		Select(`title, summary, display_name AS author_name, language, cover_key,
			greatest(works.updated_at, (SELECT max(updated_at) FROM chapters WHERE work_id = works.id)) AS updated_at`).
		Take(&row, "works.id = ?", workID).Error
	return Book{
		ID: workID, Title: cmp.Or(row.Title, untitledWorkTitle), Summary: strings.TrimSpace(row.Summary), AuthorName: row.AuthorName,
		Language: cmp.Or(row.Language, "und"), UpdatedAt: row.UpdatedAt, Chapters: readChapters(db, workID),
	}, row.CoverKey, err
}

// readChapters fixes the order first, so that a concurrent reorder cannot repeat or drop a chapter.
func readChapters(db *gorm.DB, workID uuid.UUID) iter.Seq2[BookChapter, error] {
	return func(yield func(BookChapter, error) bool) {
		var chapterIDs []uuid.UUID
		if err := db.Table("chapters").Where("work_id = ? AND deleted_at IS NULL", workID).Order("index").Pluck("id", &chapterIDs).Error; err != nil {
			yield(BookChapter{}, err)
			return
		}
		for batch := range slices.Chunk(chapterIDs, chapterBatchSize) {
			var chapters []BookChapter
			if err := db.Table("chapters").Select("title, body").Where("id IN ?", batch).Order("index").Scan(&chapters).Error; err != nil {
				yield(BookChapter{}, err)
				return
			}
			for _, chapter := range chapters {
				if !yield(chapter, nil) {
					return
				}
			}
		}
	}
}

// writeTemporaryFile completes the export before the response starts, so that a failure is an error and
// never a truncated file, and a slow download holds neither memory nor a database connection.
func writeTemporaryFile(book Book, write func(io.Writer, Book) error) (content io.ReadCloser, size int64, err error) {
	created, err := os.CreateTemp("", "talewick-export-")
	if err != nil {
		return nil, 0, err
	}
	file := temporaryFile{created}
	writeError := write(file, book)
	size, sizeError := file.Seek(0, io.SeekCurrent)
	_, rewindError := file.Seek(0, io.SeekStart)
	if err := errors.Join(writeError, sizeError, rewindError); err != nil {
		return nil, 0, errors.Join(err, file.Close())
	}
	return file, size, nil
}

func buildHeaders(title, extension string) api.ExportWork200ResponseHeaders {
	name := collapseWhitespace(forbiddenFileNamePattern.ReplaceAllString(title, " "))
	name = cmp.Or(strings.Trim(truncate(name, maxFileNameLength), ". "), untitledWorkTitle)
	return api.ExportWork200ResponseHeaders{
		ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": name + extension}),
	}
}
