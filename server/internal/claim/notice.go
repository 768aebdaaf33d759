package claim

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/jobs"
	"talewick/server/internal/mail"
)

// An account whose identity provider did not verify its address has no email, and sees the decision in the app only.
const insertNoticeSQL = `
	INSERT INTO claim_notices (account_id, recipient, subject, text, attempt_at)
	SELECT accounts.id, accounts.email, ?, ?, ?
	FROM accounts JOIN users ON users.auth_id = accounts.id
	WHERE users.id = ? AND accounts.email IS NOT NULL`

// notice is a row of claim_notices.
type notice struct {
	ID        int64
	Recipient string
	Subject   string
	Text      string
}

// queueNotice stores the author's email with the decision, so that it survives an SMTP or Redis outage.
func (d *decision) queueNotice(tx *gorm.DB) error {
	subject, outcome := d.describeOutcome()
	paragraphs := []string{outcome, "The moderator's reason:\n" + d.reason}
	if d.canceledScheduleCount > 0 {
		paragraphs = append(paragraphs, "Its scheduled chapters will not be published.")
	}
	if deadline := d.claim.GetAppealDeadline(d.now); deadline != nil {
		paragraphs = append(paragraphs, "You can still read, edit and export your work. If you think this is a mistake, "+
			"you can appeal once, until "+deadline.Format("2 January 2006, 15:04 MST")+".")
	}
	paragraphs = append(paragraphs, "For the details, open Talewick and go to Profile, Settings, My Claims.\n")
	return tx.Exec(insertNoticeSQL, subject, strings.Join(paragraphs, "\n\n"), d.now, d.work.AuthorID).Error
}

// describeOutcome keeps users' text out of the subject, which is a header.
func (d *decision) describeOutcome() (subject, outcome string) {
	title := "“" + d.work.Title + "”"
	switch {
	case d.state == api.ClaimStateTakenDown:
		cause := "a report"
		if d.claim.Kind == api.ClaimKindCopyright {
			cause = "a copyright claim"
		}
		return "Your work was taken down", fmt.Sprintf("A moderator reviewed %s and took down %s. Readers can no longer see it.", cause, title)
	case d.state == api.ClaimStateUpheld:
		return "Your appeal was declined", fmt.Sprintf("A moderator reviewed your appeal and upheld the takedown of %s.", title)
	case d.work.Visibility == api.VisibilityTakenDown:
		return "A takedown of your work was reversed",
			fmt.Sprintf("A moderator reversed one takedown of %s. It stays hidden because another takedown still stands.", title)
	default:
		return "Your work was reinstated", fmt.Sprintf("A moderator reversed the takedown of %s and reinstated it.", title)
	}
}

func (h *Handler) sendNotices(ctx context.Context) error {
	return jobs.DrainOutbox(ctx, h.db, h.clock, "claim_notices", func(row notice) error {
		err := h.mail.Send(ctx, mail.Message{To: row.Recipient, Subject: row.Subject, Text: row.Text})
		if errors.Is(err, mail.ErrRecipientRejected) {
			return nil
		}
		return err
	})
}
