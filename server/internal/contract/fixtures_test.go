package contract_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"talewick/server/dev/fakereceipt"
	"talewick/server/internal/identity"
	"talewick/server/internal/testutil"
)

type object = testutil.JSON

// fixtures builds a valid request for each operation, by its id in the generated package. The client defaults
// to the scenario's author. Each array has one element, so that the tests can replace that element.
var fixtures = map[string]func(scenario) request{
	"GetHealth":    buildEmptyRequest,
	"GetReadiness": buildEmptyRequest,
	"GetAbout":     buildEmptyRequest,

	"RequestEmailCode": func(s scenario) request { return request{client: s.Anonymous, body: object{"email": s.author.Email}} },
	"VerifyEmailCode": func(s scenario) request {
		return request{client: s.Anonymous, body: object{"email": s.author.Email, "code": s.ReceiveEmailCode(s.author.Email)}}
	},
	"SignInWithGoogle": func(s scenario) request { return buildSignInRequest(s, identity.Google) },
	"SignInWithApple":  func(s scenario) request { return buildSignInRequest(s, identity.Apple) },
	"RenewSession":     buildEmptyRequest,
	"SignOut":          buildEmptyRequest,

	"GetHandleAvailability": buildHandleRequest,
	"CompleteOnboarding": func(s scenario) request {
		return request{client: s.CreateAccount(), body: object{
			"birthDate": "1990-06-15", "handle": strings.ToLower(s.marker), "displayName": "Reader", "readingLanguages": []any{"en"},
		}}
	},
	"GetMe":    buildEmptyRequest,
	"UpdateMe": func(scenario) request { return request{body: object{"readingLanguages": []any{"en"}}} },
	"DeleteMe": buildEmptyRequest,

	"GetContentFilters":    buildEmptyRequest,
	"UpdateContentFilters": func(scenario) request { return request{body: object{"hiddenWarnings": []any{"violence"}}} },
	"BlockAuthor":          buildBlockRequest,
	"UnblockAuthor":        buildBlockRequest,
	"ListWorks":            buildEmptyRequest,
	"Search":               func(s scenario) request { return request{parameters: object{"q": s.marker}} },
	"GetAuthor":            buildHandleRequest,

	"GetWork":               buildWorkRequest,
	"ListPublishedChapters": buildWorkRequest,
	"GetChapter":            buildChapterRequest,
	"ListLibrary":           func(s scenario) request { return request{client: s.createReader()} },
	"SaveWork":              buildReaderRequest,
	"UnsaveWork":            buildReaderRequest,
	"RemoveRating":          buildReaderRequest,
	"RateWork": func(s scenario) request {
		return request{client: s.createReader(), body: object{"workId": s.work.ID, "stars": 3.5}, readPath: "/works/" + s.work.ID.String()}
	},
	"SaveProgress": func(s scenario) request {
		body := object{"workId": s.work.ID, "chapterId": s.chapter.ID, "offsetPct": 40, "updatedAt": testutil.StartTime}
		return request{client: s.CreateUser().Client, body: body, readPath: "/library?view=recent"}
	},
	"RecordRead": func(s scenario) request {
		return request{client: s.createReader(), body: object{"chapterId": s.chapter.ID}, readPath: "/library"}
	},

	"ListOwnWorks":           buildEmptyRequest,
	"ListTrash":              buildEmptyRequest,
	"GetOwnWork":             buildWorkRequest,
	"ListOwnChapters":        buildWorkRequest,
	"ListPublicationRecords": buildWorkRequest,
	"UnpublishWork":          buildWorkRequest,
	"DeleteWork":             buildWorkRequest,
	"CreateWork": func(s scenario) request {
		return request{body: object{"id": uuid.New(), "title": s.marker, "warnings": []any{"violence"}, "coverKey": s.createCover()}}
	},
	"UpdateWork": func(s scenario) request {
		return request{parameters: object{"id": s.work.ID}, body: object{"warnings": []any{"violence"}, "coverKey": s.createCover()}}
	},
	"RestoreWork": func(s scenario) request {
		s.author.Delete("/works/" + s.work.ID.String()).RequireStatus(http.StatusNoContent)
		return buildWorkRequest(s)
	},
	"ReorderChapters": func(s scenario) request {
		return request{parameters: object{"id": s.work.ID}, body: object{"chapterIds": []any{s.createDraftChapter().ID}}}
	},
	"PublishWork": func(s scenario) request {
		chapters := []any{object{"id": s.createDraftChapter().ID, "revision": 1}}
		return request{parameters: object{"id": s.work.ID}, body: object{"rightsConfirmed": true, "chapters": chapters}}
	},
	"ScheduleChapters": func(s scenario) request {
		chapters := []any{object{"id": s.createDraftChapter().ID, "revision": 1, "scheduledAt": tomorrow}}
		return request{parameters: object{"id": s.work.ID}, body: object{"rightsConfirmed": true, "chapters": chapters}}
	},

	"GetOwnChapter":       buildChapterRequest,
	"ListChapterVersions": buildChapterRequest,
	"UnpublishChapter":    buildChapterRequest,
	"DeleteChapter":       buildChapterRequest,
	"PushChapter": func(s scenario) request {
		body := object{"workId": s.work.ID, "title": "Dusk", "body": "Rain fell.", "baseRevision": 1, "mutationId": uuid.New()}
		return request{parameters: object{"id": s.chapter.ID}, body: body, readPath: "/me/chapters/" + s.chapter.ID.String()}
	},
	"RestoreChapter": func(s scenario) request {
		s.author.Delete("/chapters/" + s.chapter.ID.String()).RequireStatus(http.StatusNoContent)
		return buildChapterRequest(s)
	},
	"PublishChapter": func(s scenario) request {
		return request{parameters: object{"id": s.createDraftChapter().ID}, body: object{"revision": 1, "rightsConfirmed": true}}
	},
	"RescheduleChapter": func(s scenario) request {
		return request{parameters: object{"id": s.createScheduledChapter().ID}, body: object{"scheduledAt": tomorrow.AddDate(0, 0, 1)}}
	},
	"CancelChapterSchedule": func(s scenario) request { return request{parameters: object{"id": s.createScheduledChapter().ID}} },
	"CreateChapterVersion": func(s scenario) request {
		body := object{"id": uuid.New(), "title": s.marker, "body": s.marker}
		return request{parameters: object{"id": s.chapter.ID}, body: body, readPath: "/chapters/" + s.chapter.ID.String() + "/versions"}
	},
	"GetChapterVersion": func(s scenario) request {
		return request{parameters: object{"id": s.chapter.ID, "versionId": s.createVersion()}}
	},

	"UploadCover":   func(s scenario) request { return request{body: object{"file": testutil.EncodeBlankPNG(s.t)}} },
	"GetCover":      func(s scenario) request { return request{parameters: object{"key": s.createCover()}} },
	"PreviewImport": func(scenario) request { return request{body: object{"file": []byte("Chapter 1\nRain fell.\n")}} },
	"ExportWork":    func(s scenario) request { return request{parameters: object{"id": s.work.ID, "format": "markdown"}} },

	"VerifySubscription": func(scenario) request {
		return request{body: object{"receipt": fakereceipt.BuildReceipt(uuid.NewString(), tomorrow)}}
	},
	"GetWorkAnalytics":   func(s scenario) request { return request{parameters: object{"id": s.work.ID, "windowDays": 7}} },
	"GetAuthorAnalytics": func(scenario) request { return request{parameters: object{"windowDays": 7}} },

	"CreateClaim": func(s scenario) request {
		return request{client: s.CreateUser().Client, body: testutil.BuildClaimBody(s.work)}
	},
	"ListOwnClaims": func(s scenario) request {
		s.createClaim()
		return request{}
	},
	"GetClaim": func(s scenario) request { return request{parameters: object{"id": s.createClaim()}} },
	"AppealClaim": func(s scenario) request {
		return request{parameters: object{"id": s.TakeDownWork(s.work)}, body: object{"appealText": "I wrote it first, and my drafts show that."}}
	},
	"DecideClaim": func(s scenario) request {
		body := object{"action": "take_down", "reason": "The texts match."}
		return request{client: s.createModerator(), parameters: object{"id": s.createClaim()}, body: body}
	},
	"ListModerationQueue": func(s scenario) request {
		s.createClaim()
		return request{client: s.createModerator()}
	},
	"GetModerationCase": func(s scenario) request {
		return request{client: s.createModerator(), parameters: object{"id": s.createClaim()}}
	},
	"GetModerationChapter": func(s scenario) request {
		return request{client: s.createModerator(), parameters: object{"id": s.createClaim(), "chapterId": s.chapter.ID}}
	},
}

func buildEmptyRequest(scenario) request {
	return request{}
}

func buildWorkRequest(s scenario) request {
	return request{parameters: object{"id": s.work.ID}}
}

func buildChapterRequest(s scenario) request {
	return request{parameters: object{"id": s.chapter.ID}}
}

func buildHandleRequest(s scenario) request {
	return request{parameters: object{"handle": s.author.Handle}}
}

func buildReaderRequest(s scenario) request {
	return request{client: s.createReader(), parameters: object{"workId": s.work.ID}}
}

func buildBlockRequest(s scenario) request {
	return request{client: s.CreateUser().Client, parameters: object{"id": s.author.ID}}
}

func buildSignInRequest(s scenario, provider identity.Provider) request {
	return request{client: s.Anonymous, body: s.BuildSignInBody(s.SignIdentityToken(provider, s.author.Email, nil))}
}

func TestFixturesMatchOperations(t *testing.T) {
	var operationIDs []string
	for _, operation := range listOperations(t) {
		operationIDs = append(operationIDs, operation.id)
	}

	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(fixtures)))
}

func TestUnmodifiedRequestSucceeds(t *testing.T) {
	s := newSuite(t)
	for _, operation := range s.operations {
		valid, _ := s.arrangeRequest(operation)

		response := s.sendRequest(valid)

		assert.True(t, isSuccess(response), "%s: %s", operation.id, describeResponse(response))
	}
}
