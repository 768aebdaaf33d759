package searchindex

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"talewick/server/internal/model"
)

const writeBatchSize = 1000

type document struct {
	ID uuid.UUID
	// Terms is a tsvector literal.
	Terms string
}

// IndexWork writes the search documents of a work and its author. Call it in the transaction that
// created the work or changed its title, summary, language or category, after the change.
func IndexWork(tx *gorm.DB, workID uuid.UUID) error {
	var work struct{ AuthorID uuid.UUID }
	if err := tx.Table("works").Select("author_id").Where("id = ?", workID).Take(&work).Error; err != nil {
		return fmt.Errorf("read author of work %s: %w", workID, err)
	}
	return indexAuthorWorks(tx, work.AuthorID, selectWorkSources(tx).Where("works.id = ?", workID))
}

// IndexAuthor writes the search documents of an author and all their works. Call it in the
// transaction that changed the author's display name or handle, after the change.
func IndexAuthor(tx *gorm.DB, authorID uuid.UUID) error {
	return indexAuthorWorks(tx, authorID, selectWorkSources(tx).Where("works.author_id = ?", authorID))
}

func indexAuthorWorks(tx *gorm.DB, authorID uuid.UUID, workSources *gorm.DB) error {
	// Documents combine several rows. Without the lock, two transactions of one author could each
	// write a document that lacks the other's change.
	err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "search:"+authorID.String()).Error
	if err != nil {
		return fmt.Errorf("lock search documents of author %s: %w", authorID, err)
	}
	if _, err := writeDocuments[workSource](tx, WorkTable, workSources); err != nil {
		return err
	}
	_, err = writeDocuments[authorSource](tx, AuthorTable, selectAuthorSources(tx).Where("users.id = ?", authorID))
	return err
}

// source is a row from which a document is built.
type source interface {
	buildDocument() document
}

type workSource struct {
	ID                                             uuid.UUID
	Title, Summary, Language, Category, AuthorName string
}

func selectWorkSources(db *gorm.DB) *gorm.DB {
	return db.Table("works").Joins("JOIN users ON users.id = works.author_id").
		Select(`works.id, works.title, works.summary, coalesce(works.language, '') AS language,
			coalesce(works.category, '') AS category, users.display_name AS author_name`)
}

func (work workSource) buildDocument() document {
	terms := termSet{}
	terms.add(categoryPrefix, work.Category)
	terms.addExactName(work.Title)
	terms.addName(work.Title)
	terms.addName(work.AuthorName)
	terms.addSummary(work.Summary)
	return document{ID: work.ID, Terms: terms.formatVector(work.Language)}
}

type authorSource struct {
	ID                  uuid.UUID
	Handle, DisplayName string
	// Languages and Categories are those of the author's works.
	Languages, Categories model.TextArray[string]
}

// selectAuthorSources leaves out users without works, who cannot be a result.
func selectAuthorSources(db *gorm.DB) *gorm.DB {
	return db.Table("users").Select("users.id, users.handle, users.display_name, authored.*").
		Joins(`JOIN LATERAL (
			SELECT array_agg(DISTINCT coalesce(language, '')) AS languages, array_agg(DISTINCT coalesce(category, '')) AS categories
			FROM works WHERE author_id = users.id
		) AS authored ON authored.languages IS NOT NULL`)
}

func (author authorSource) buildDocument() document {
	terms := termSet{}
	terms.add(categoryPrefix, author.Categories...)
	for _, name := range []string{author.DisplayName, author.Handle} {
		terms.addExactName(name)
		terms.addName(name)
	}
	return document{ID: author.ID, Terms: terms.formatVector(author.Languages...)}
}

// writeDocuments builds and stores a document for each row of sources, and returns the documents.
func writeDocuments[Source source](tx *gorm.DB, table Table, sources *gorm.DB) ([]document, error) {
	var rows []Source
	if err := sources.Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("read sources of %s: %w", table, err)
	}
	documents := make([]document, len(rows))
	for index, row := range rows {
		documents[index] = row.buildDocument()
	}
	err := tx.Table(string(table)).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"terms"}),
		// An update inserts every term into the GIN index again, so unchanged documents are skipped.
		Where: clause.Where{Exprs: []clause.Expression{gorm.Expr(string(table) + ".terms <> excluded.terms")}},
	}).CreateInBatches(documents, writeBatchSize).Error
	if err != nil {
		return nil, fmt.Errorf("write %d documents to %s: %w", len(documents), table, err)
	}
	return documents, nil
}
