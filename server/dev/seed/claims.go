package seed

import (
	"fmt"
	"time"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/publication"
)

const moderatorHandle = "lamp_keeper"

// sampleClaim is open, unless takedownReason is set; it is then appealed if appealText is set too.
type sampleClaim struct {
	slug, claimantHandle, description, originalSource string
	filedDaysAgo                                      int
	takedownReason, appealText                        string
}

var sampleClaims = []sampleClaim{
	{
		slug:           "the-beekeepers-alibi",
		claimantHandle: readerHandle,
		description:    "The first chapter follows my story “Dark Honey” scene for scene, including the jar at the village show.",
		originalSource: "“Dark Honey”, in the Hedgerow Crime Annual, pages 41 to 48",
		filedDaysAgo:   1,
	},
	{
		slug:           "letters-to-the-night-baker",
		claimantHandle: "wren_and_rye",
		description:    "The notes between the two neighbours are taken from my radio play, with only the bread changed.",
		originalSource: "https://example.com/plays/the-early-loaf",
		filedDaysAgo:   5,
		takedownReason: "Several of the notes match the script word for word.",
	},
	{
		slug:           "a-map-of-borrowed-coats",
		claimantHandle: "fernhollow",
		description:    "This story appeared on a blog two years before it was published here, under a different name.",
		originalSource: "https://example.com/blog/the-coat",
		filedDaysAgo:   8,
		takedownReason: "The text is identical to the earlier blog post.",
		appealText:     "That blog is mine. I wrote it under my previous pen name, and its About page now links to this profile.",
	},
}

func (s seeder) insertClaims() error {
	for _, sample := range sampleClaims {
		if err := s.insertClaim(sample); err != nil {
			return fmt.Errorf("insert claim against %s: %w", sample.slug, err)
		}
	}
	return nil
}

func (s seeder) insertClaim(sample sampleClaim) error {
	var work model.Work
	if err := s.tx.Take(&work, "id = ?", getWorkID(sample.slug)).Error; err != nil {
		return err
	}
	claim := model.Claim{
		ID:             deriveID("claim", sample.slug),
		Kind:           api.ClaimKindCopyright,
		WorkID:         &work.ID,
		AuthorID:       &work.AuthorID,
		ClaimantID:     new(getUserID(sample.claimantHandle)),
		Description:    sample.description,
		OriginalSource: sample.originalSource,
		CreatedAt:      s.subtractDays(sample.filedDaysAgo),
	}
	// The claim enters one state a day.
	var events []model.ClaimEvent
	enterState := func(state api.ClaimState, reason *string) {
		claim.State, claim.UpdatedAt = state, claim.CreatedAt.AddDate(0, 0, len(events))
		events = append(events, model.ClaimEvent{ClaimID: claim.ID, State: state, Reason: reason, At: claim.UpdatedAt})
	}

	enterState(api.ClaimStateOpen, nil)
	if sample.takedownReason != "" {
		enterState(api.ClaimStateTakenDown, &sample.takedownReason)
		claim.TakenDownAt, claim.DecidedBy = new(claim.UpdatedAt), new(getUserID(moderatorHandle))
		if err := s.takeDownWork(work, claim.UpdatedAt); err != nil {
			return err
		}
	}
	if sample.appealText != "" {
		enterState(api.ClaimStateAppealed, nil)
		claim.AppealText = &sample.appealText
	}
	return s.insertRows([]model.Claim{claim}, events)
}

func (s seeder) takeDownWork(work model.Work, at time.Time) error {
	changes := model.Work{Visibility: api.VisibilityTakenDown, VisibilityBeforeTakedown: new(work.Visibility)}
	if err := s.tx.Model(&work).UpdateColumns(changes).Error; err != nil {
		return err
	}
	return publication.WriteWorkRecord(s.tx, work.ID, api.PublicationActionTakedown, false, at)
}
