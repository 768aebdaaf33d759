package manuscript

import (
	"archive/zip"
	"embed"
	"encoding/xml"
	"fmt"
	"hash/crc32"
	"io"
	"iter"
	"slices"
	"strings"
	"text/template"
	"time"

	"github.com/google/uuid"

	"talewick/server/internal/prose"
)

// Book is a work to export. Chapters is a sequence, so that a long work is never in memory at once.
type Book struct {
	ID         uuid.UUID
	Title      string
	Summary    string
	AuthorName string
	// Language is an ISO 639-1 code, or "und" while the author has chosen none.
	Language  string
	UpdatedAt time.Time
	// CoverJPEG is nil for a work without a cover.
	CoverJPEG []byte
	Chapters  iter.Seq2[BookChapter, error]
}

// BookChapter is the working copy of a chapter.
type BookChapter struct {
	Title string
	Body  string
}

const epubMediaType = "application/epub+zip"

var rightToLeftLanguages = []string{"ar", "fa", "he", "ur"}

//go:embed epub
var epubFiles embed.FS

// html/template would escape the XML declaration, so the templates pass every text through escape.
var epubTemplates = template.Must(template.New("").Funcs(template.FuncMap{"escape": escapeXML}).ParseFS(epubFiles, "epub/*"))

type epubChapter struct {
	ID     string
	Title  string
	Blocks []prose.Block
}

// epubData is the input of every template. Chapter is set for chapter.xhtml only.
type epubData struct {
	Book
	Direction string
	Contents  []epubChapter
	Chapter   epubChapter
}

// WriteEPUB writes book as an EPUB 3 publication.
func WriteEPUB(writer io.Writer, book Book) error {
	archive := zip.NewWriter(writer)
	if err := writeStoredEntry(archive, "mimetype", []byte(epubMediaType)); err != nil {
		return err
	}
	data := epubData{Book: book, Direction: "ltr"}
	if slices.Contains(rightToLeftLanguages, book.Language) {
		data.Direction = "rtl"
	}
	for chapter, err := range book.Chapters {
		if err != nil {
			return err
		}
		number := len(data.Contents) + 1
		entry := epubChapter{ID: fmt.Sprintf("chapter-%d", number), Title: chapter.Title}
		if isBlank(entry.Title) {
			entry.Title = fmt.Sprintf("Chapter %d", number)
		}
		data.Contents = append(data.Contents, entry)
		data.Chapter = epubChapter{Title: entry.Title, Blocks: prose.Parse(chapter.Body)}
		if err := writeTemplateEntry(archive, "EPUB/"+entry.ID+".xhtml", "chapter.xhtml", data); err != nil {
			return err
		}
	}
	if err := writePackageEntries(archive, data); err != nil {
		return err
	}
	return archive.Close()
}

func writePackageEntries(archive *zip.Writer, data epubData) error {
	templateNames := []string{"package.opf", "navigation.xhtml", "title.xhtml", "style.css"}
	if data.CoverJPEG != nil {
		templateNames = append(templateNames, "cover.xhtml")
		if err := writeStoredEntry(archive, "EPUB/cover.jpg", data.CoverJPEG); err != nil {
			return err
		}
	}
	for _, name := range templateNames {
		if err := writeTemplateEntry(archive, "EPUB/"+name, name, data); err != nil {
			return err
		}
	}
	return writeTemplateEntry(archive, "META-INF/container.xml", "container.xml", data)
}

// writeStoredEntry writes no compression, extra field or data descriptor, as EPUB requires of mimetype.
func writeStoredEntry(archive *zip.Writer, name string, content []byte) error {
	size := uint64(len(content))
	entry, err := archive.CreateRaw(&zip.FileHeader{
		Name: name, Method: zip.Store, ReaderVersion: 10, CRC32: crc32.ChecksumIEEE(content), CompressedSize64: size, UncompressedSize64: size,
	})
	if err != nil {
		return err
	}
	_, err = entry.Write(content)
	return err
}

func writeTemplateEntry(archive *zip.Writer, name, templateName string, data epubData) error {
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: data.UpdatedAt})
	if err != nil {
		return err
	}
	return epubTemplates.ExecuteTemplate(entry, templateName, data)
}

// escapeXML also replaces the control characters that XML forbids.
func escapeXML(text string) (string, error) {
	var escaped strings.Builder
	err := xml.EscapeText(&escaped, []byte(text))
	return escaped.String(), err
}
