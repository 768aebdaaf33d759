package seed

import (
	"math"
	"math/rand/v2"

	"github.com/google/uuid"

	"talewick/server/internal/model"
)

const (
	readerHandle    = "night_reader"
	proAuthorHandle = "marsh_light"
	// unreadWorkSlug has no audience, so that one work shows "No ratings".
	unreadWorkSlug = "what-the-walled-garden-kept"

	continueProbability = 0.94
	saveProbability     = 0.55
	rateProbability     = 0.7
)

// readerLibrary is the Library of the adult reader login. Zero stars means no rating.
var readerLibrary = []struct {
	slug          string
	chapterIndex  int
	offsetPct     float64
	openedDaysAgo int
	stars         float64
}{
	{slug: "the-salt-cartographer", chapterIndex: 2, offsetPct: 40, openedDaysAgo: 1},
	{slug: "kiri-no-yubinkyoku", chapterIndex: 0, offsetPct: 65, openedDaysAgo: 3},
	{slug: "how-to-return-a-dragon", chapterIndex: 1, offsetPct: 100, openedDaysAgo: 4, stars: 4.5},
	{slug: "harisat-al-bir", chapterIndex: 0, offsetPct: 20, openedDaysAgo: 9},
	{slug: "nine-small-weathers", chapterIndex: 0, offsetPct: 100, openedDaysAgo: 14, stars: 4},
}

// activity collects the rows to insert. Triggers derive the works' counters from them.
type activity struct {
	reads    []model.ReadEvent
	saves    []model.LibraryEntry
	ratings  []model.Rating
	progress []model.ReadingProgress
}

func (s seeder) insertActivity() error {
	// A fixed seed gives every database the same figures.
	random := rand.New(rand.NewPCG(1, 2))
	var rows activity
	for _, work := range s.works {
		if work.countPublishedChapters() > 0 && work.slug != unreadWorkSlug {
			s.addAudience(&rows, work, random)
		}
	}
	s.addReaderLibrary(&rows)
	return s.insertRows(rows.reads, rows.saves, rows.ratings, rows.progress)
}

func (s seeder) addAudience(rows *activity, work sampleWork, random *rand.Rand) {
	readerCount, meanStars := 8+random.IntN(audienceSize/3), 3.8+random.Float64()
	if work.AuthorHandle == proAuthorHandle {
		readerCount, meanStars = audienceSize, 4.6
	}
	for _, audienceIndex := range random.Perm(audienceSize)[:readerCount] {
		readerID, workID := getUserID(formatAudienceHandle(audienceIndex)), getWorkID(work.slug)
		lastReadAt := s.subtractDays(s.addReads(rows, work, readerID, random))
		if random.Float64() < saveProbability {
			rows.saves = append(rows.saves,
				model.LibraryEntry{UserID: readerID, WorkID: workID, SavedAt: lastReadAt, LastOpenedAt: lastReadAt})
		}
		if random.Float64() < rateProbability {
			stars := min(max(math.Round(2*(meanStars+0.7*random.NormFloat64()))/2, 0.5), 5)
			rows.ratings = append(rows.ratings, model.Rating{UserID: readerID, WorkID: workID, Stars: stars, UpdatedAt: lastReadAt})
		}
	}
}

// addReads makes one reader start on a random day and read in order, never before a chapter's
// release, until they lose interest. It returns the age of the last read, in days.
func (s seeder) addReads(rows *activity, work sampleWork, readerID uuid.UUID, random *rand.Rand) int {
	daysAgo := random.IntN(work.PublishedDaysAgo + 1)
	for index := range work.countPublishedChapters() {
		if index > 0 && random.Float64() > continueProbability {
			break
		}
		daysAgo = min(daysAgo, work.getChapterAgeDays(index))
		daysAgo -= random.IntN(min(daysAgo/2, 4) + 1)
		rows.reads = append(rows.reads, s.buildRead(work.slug, index, readerID, daysAgo))
	}
	return daysAgo
}

func (s seeder) addReaderLibrary(rows *activity) {
	readerID := getUserID(readerHandle)
	for _, entry := range readerLibrary {
		workID, openedAt := getWorkID(entry.slug), s.subtractDays(entry.openedDaysAgo)
		for index := range entry.chapterIndex + 1 {
			rows.reads = append(rows.reads, s.buildRead(entry.slug, index, readerID, entry.openedDaysAgo))
		}
		rows.saves = append(rows.saves, model.LibraryEntry{UserID: readerID, WorkID: workID, SavedAt: openedAt, LastOpenedAt: openedAt})
		rows.progress = append(rows.progress, model.ReadingProgress{
			UserID:       readerID,
			WorkID:       workID,
			ChapterID:    getChapterID(entry.slug, entry.chapterIndex),
			ChapterIndex: entry.chapterIndex,
			OffsetPct:    entry.offsetPct,
			UpdatedAt:    openedAt,
		})
		if entry.stars > 0 {
			rows.ratings = append(rows.ratings, model.Rating{UserID: readerID, WorkID: workID, Stars: entry.stars, UpdatedAt: openedAt})
		}
	}
}

func (s seeder) buildRead(slug string, chapterIndex int, readerID uuid.UUID, daysAgo int) model.ReadEvent {
	return model.ReadEvent{
		WorkID:    getWorkID(slug),
		ChapterID: getChapterID(slug, chapterIndex),
		ReaderID:  &readerID,
		Day:       s.subtractDays(daysAgo),
	}
}
