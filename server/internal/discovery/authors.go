package discovery

import (
	"context"
	"fmt"
	"strings"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/catalog"
	"talewick/server/internal/pagination"
)

// authorSummaryColumns lists every column of users that another user may see.
const authorSummaryColumns = "users.id, users.handle, users.display_name, users.bio"

// GetAuthor returns a public profile and a page of its readable works, newest first.
func (h *Handler) GetAuthor(ctx context.Context, request api.GetAuthorRequestObject) (api.GetAuthorResponseObject, error) {
	after, err := pagination.DecodeToken[pagination.TimeKey](request.Params.Page)
	if err != nil {
		return nil, err
	}

	db, viewer := h.db.WithContext(ctx), access.GetViewer(ctx)
	var author struct {
		api.AuthorSummary
		IsBlocked bool
	}
	err = db.Table("users").
		Select(authorSummaryColumns+", EXISTS (SELECT FROM author_blocks WHERE user_id = ? AND author_id = users.id) AS is_blocked",
			viewer.UserID).
		Where("users.handle = ?", strings.ToLower(request.Handle)).Take(&author).Error
	if err != nil {
		return nil, fmt.Errorf("read author by handle: %w", err)
	}

	authorWorks := catalog.SelectWorks(db).Scopes(access.Readable(viewer)).Where("works.author_id = ?", author.ID)
	works, err := newOrder.readWorks(authorWorks, after)
	if err != nil {
		return nil, err
	}
	return api.GetAuthor200JSONResponse{
		ID:          author.ID,
		Handle:      author.Handle,
		DisplayName: author.DisplayName,
		Bio:         author.Bio,
		IsBlocked:   author.IsBlocked,
		Works:       newOrder.buildList(works),
	}, nil
}
