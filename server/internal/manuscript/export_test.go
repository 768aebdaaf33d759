package manuscript_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"mime"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

func exportWork(author *testutil.User, work model.Work, format api.ExportFormat) *testutil.Response {
	return author.Get("/works/" + work.ID.String() + "/export?format=" + string(format))
}

// exportSampleEPUB exports an Arabic work with a cover and with characters that XML and file names reserve.
func exportSampleEPUB(t *testing.T) *testutil.Response {
	t.Helper()
	server := testutil.NewServer(t)
	author := server.CreateUser()
	work := server.CreateWork(author, func(work *model.Work) { work.Title, work.Language = "Ash: 1/2?", new(api.LanguageAr) })
	author.AttachCover(work)
	server.CreateChapter(work, func(chapter *model.Chapter) {
		chapter.Title, chapter.Body = "Salt & <Smoke>", "قال *انتظر* ***<b>***\n* * *\nA control \x01 character."
	})
	server.CreateChapter(work, func(chapter *model.Chapter) { chapter.Title, chapter.Body = "", "" })
	return exportWork(author, work, api.ExportFormatEpub).RequireStatus(http.StatusOK)
}

func readEntry(t *testing.T, epub *testutil.Response, name string) string {
	t.Helper()
	archive, err := zip.NewReader(bytes.NewReader(epub.Body.Bytes()), int64(epub.Body.Len()))
	require.NoError(t, err)
	content, err := fs.ReadFile(archive, name)
	require.NoError(t, err)
	return string(content)
}

func getFileName(t *testing.T, response *testutil.Response) string {
	t.Helper()
	_, parameters, err := mime.ParseMediaType(response.Header().Get("Content-Disposition"))
	require.NoError(t, err)
	return parameters["filename"]
}

func TestEPUBKeepsTitlesAsTyped(t *testing.T) {
	epub := exportSampleEPUB(t)

	assert.Contains(t, readEntry(t, epub, "EPUB/package.opf"), "<dc:title>Ash: 1/2?</dc:title>")
	contents := readEntry(t, epub, "EPUB/navigation.xhtml")
	assert.Contains(t, contents, ">Salt &amp; &lt;Smoke&gt;</a>")
	assert.Contains(t, contents, ">Chapter 2</a>")
}

func TestEPUBKeepsEmphasisAndSceneBreaks(t *testing.T) {
	chapter := readEntry(t, exportSampleEPUB(t), "EPUB/chapter-1.xhtml")

	assert.Contains(t, chapter, "<p>قال <em>انتظر</em> <strong><em>&lt;b&gt;</em></strong></p>\n<hr/>")
}

func TestEPUBHasCoverLanguageAndDirection(t *testing.T) {
	epub := exportSampleEPUB(t)

	assert.Equal(t, "image/jpeg", http.DetectContentType([]byte(readEntry(t, epub, "EPUB/cover.jpg"))))
	assert.Contains(t, readEntry(t, epub, "EPUB/package.opf"), `page-progression-direction="rtl"`)
	assert.Contains(t, readEntry(t, epub, "EPUB/chapter-1.xhtml"), `xml:lang="ar" dir="rtl"`)
}

func TestExportHasValidFileName(t *testing.T) {
	server := testutil.NewServer(t)
	author := server.CreateUser()

	for title, expected := range map[string]string{
		"Ash: 1/2?": "Ash 1 2.md", "雾\r\n\"灯\"": "雾 灯.md", "../..": "Untitled.md", "": "Untitled.md",
	} {
		work := server.CreateWork(author, func(work *model.Work) { work.Title = title })

		assert.Equal(t, expected, getFileName(t, exportWork(author, work, api.ExportFormatMarkdown)))
	}
}

func TestExportHoldsWorkingCopiesOutsideTrash(t *testing.T) {
	server := testutil.NewServer(t)
	author := server.CreateUser()
	work, chapter := server.CreatePublishedWork(author)
	server.CreateChapter(work, func(chapter *model.Chapter) { chapter.DeletedAt = &testutil.StartTime })
	require.NoError(t, server.DB.Model(&chapter).Update("body", "Edited.").Error)

	response := exportWork(author, work, api.ExportFormatMarkdown)

	assert.Equal(t, "# The Lantern Road\n\n## First Light\n\nEdited.\n", response.Body.String())
}

func TestTakenDownWorkIsExportedForItsAuthorOnly(t *testing.T) {
	server := testutil.NewServer(t)
	author := server.CreateUser()
	work := server.CreateWork(author, func(work *model.Work) { work.Visibility = api.VisibilityTakenDown })

	exportWork(author, work, api.ExportFormatEpub).RequireStatus(http.StatusOK)
	exportWork(server.CreateUser(), work, api.ExportFormatEpub).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}
