package manuscript

import (
	"archive/zip"
	"bytes"
	"errors"
	"io/fs"
	"path"
	"strings"

	"talewick/server/api"
	"talewick/server/internal/apperror"
	"talewick/server/internal/upload"
)

const maxUnpackedByteCount = 100 << 20

// readDOCX reads the body, footnotes and endnotes of a Word document with its tracked changes accepted.
func readDOCX(content []byte) (*outline, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, newDamagedFileError()
	}
	// archive/zip fails a read that passes the declared size, so the declared sizes are a true bound.
	var unpackedByteCount uint64
	for _, file := range archive.File {
		unpackedByteCount += min(file.UncompressedSize64, maxUnpackedByteCount+1)
	}
	if unpackedByteCount > maxUnpackedByteCount {
		return nil, upload.NewFileError(apperror.CodePayloadTooLarge, "unpacked_too_large", "the file exceeds 100 MB when unpacked")
	}
	documentPath, err := findDocumentPath(archive)
	if err != nil {
		return nil, newDamagedFileError()
	}
	if path.Dir(documentPath) != "word" {
		return nil, newUnsupportedFormatError()
	}

	reader := &docxReader{document: &outline{format: api.ImportFormatDocx}, styles: styleSheet{}, notes: map[string]string{}}
	err = errors.Join(
		visitOptionalPart(archive, "word/styles.xml", "style", reader.styles.addStyle),
		visitOptionalPart(archive, "word/footnotes.xml", "footnote", reader.addNote),
		visitOptionalPart(archive, "word/endnotes.xml", "endnote", reader.addNote),
		visitPart(archive, documentPath, "p", reader.addParagraph),
	)
	if err != nil {
		return nil, newDamagedFileError()
	}
	reader.flushParagraph(paragraphStyle{})
	return reader.document, nil
}

// findDocumentPath reads the package relationships, because Word for the web names the part document2.xml.
// It returns "" for a ZIP file that is no Office document.
func findDocumentPath(archive *zip.Reader) (string, error) {
	documentPath := ""
	if _, err := fs.Stat(archive, "word/document.xml"); err == nil {
		documentPath = "word/document.xml"
	}
	err := visitOptionalPart(archive, "_rels/.rels", "Relationship", func(relationship *xmlNode) {
		if strings.HasSuffix(relationship.getAttribute("Type"), "/officeDocument") {
			documentPath = strings.TrimPrefix(path.Clean(relationship.getAttribute("Target")), "/")
		}
	})
	return documentPath, err
}

func visitPart(archive *zip.Reader, partPath, elementName string, visit func(*xmlNode)) error {
	part, err := archive.Open(partPath)
	if err != nil {
		return err
	}
	return errors.Join(visitElements(part, elementName, visit), part.Close())
}

func visitOptionalPart(archive *zip.Reader, partPath, elementName string, visit func(*xmlNode)) error {
	if err := visitPart(archive, partPath, elementName, visit); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
