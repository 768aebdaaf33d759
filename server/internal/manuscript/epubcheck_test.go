//go:build epubcheck

package manuscript_test

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

func requireValidEPUB(t *testing.T, epub *testutil.Response) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "export.epub")
	require.NoError(t, os.WriteFile(path, epub.Body.Bytes(), 0o600))
	// Debian installs the JAR file itself as the command, which a shell cannot run without binfmt support.
	jarPath, err := exec.LookPath("epubcheck")
	require.NoError(t, err)

	output, err := exec.CommandContext(t.Context(), "java", "-jar", jarPath, "--failonwarnings", path).CombinedOutput()

	require.NoError(t, err, string(output))
}

func TestEPUBCheckAcceptsWorkWithCoverAndReservedCharacters(t *testing.T) {
	requireValidEPUB(t, exportSampleEPUB(t))
}

func TestEPUBCheckAcceptsDraftWithoutMetadataOrChapters(t *testing.T) {
	server := testutil.NewServer(t)
	author := server.CreateUser()
	work := server.CreateWork(author, func(work *model.Work) { work.Title, work.Summary, work.Language = "", " ", nil })

	requireValidEPUB(t, exportWork(author, work, api.ExportFormatEpub).RequireStatus(http.StatusOK))
}
