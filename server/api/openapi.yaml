openapi: 3.0.3
info:
  title: Talewick API
  version: 1.0.0
  description: >-
    The contract between the Talewick app and its server. A list is `{ items, nextPage }`, and `page` takes the
    `nextPage` of the previous response. Lengths count Unicode code points.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Report that the process is running
      security: []
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Report that the database is reachable
      security: []
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/email/code:
    post:
      operationId: requestEmailCode
      tags: [auth]
      summary: Send a sign-in code, whether or not the account exists
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailCodeRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      tags: [auth]
      summary: Exchange a sign-in code for a session
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailVerifyRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [auth]
      summary: Exchange a Google identity token for a session
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GoogleSignInRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/apple:
    post:
      operationId: signInWithApple
      tags: [auth]
      summary: Exchange an Apple identity token for a session
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AppleSignInRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/session/renew:
    post:
      operationId: renewSession
      x-before-onboarding: true
      tags: [auth]
      summary: Extend the current session and issue a new token for it
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionToken' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/session:
    delete:
      operationId: signOut
      x-before-onboarding: true
      tags: [auth]
      summary: Revoke the current session
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /about:
    get:
      operationId: getAbout
      tags: [account]
      summary: Get the details of the operator
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/About' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /handles/{handle}:
    get:
      operationId: getHandleAvailability
      x-before-onboarding: true
      tags: [account]
      summary: Check whether the viewer can take a handle
      parameters:
        - $ref: '#/components/parameters/AuthorHandle'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/HandleAvailability' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me:
    post:
      operationId: completeOnboarding
      x-before-onboarding: true
      tags: [account]
      summary: Create the profile and record acceptance of the terms
      description: >-
        Under 16, the account is deleted and the answer is `under_minimum_age`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OnboardingRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    get:
      operationId: getMe
      x-before-onboarding: true
      tags: [account]
      summary: Get the signed-in user
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateMe
      tags: [account]
      summary: Change the given profile fields
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserPatch' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteMe
      x-before-onboarding: true
      tags: [account]
      summary: Delete the account and its data
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/content-filters:
    get:
      operationId: getContentFilters
      tags: [discovery]
      summary: Get what the viewer hides from Discover and Search
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ContentFilters' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateContentFilters
      tags: [discovery]
      summary: Change the given content filters
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContentFiltersPatch' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ContentFilters' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/blocked-authors/{id}:
    put:
      operationId: blockAuthor
      tags: [discovery]
      summary: Hide an author from Discover and Search
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: unblockAuthor
      tags: [discovery]
      summary: Show a blocked author again
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /works:
    get:
      operationId: listWorks
      tags: [discovery]
      summary: List discoverable works, 20 a page
      description: >-
        `list` defaults to `new`. `lang` narrows the viewer's reading languages and never widens them.
      parameters:
        - { name: list, in: query, schema: { $ref: '#/components/schemas/WorkListOrder' } }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
        - { name: lang, in: query, schema: { $ref: '#/components/schemas/Language' } }
        - { name: completion, in: query, schema: { $ref: '#/components/schemas/Completion' } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkSummaryList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createWork
      tags: [work]
      summary: Create a draft work; a repeat returns the existing work
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkCreateRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnWork' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /search:
    get:
      operationId: search
      tags: [discovery]
      summary: Search discoverable works or their authors
      description: >-
        `type` defaults to `works`.
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, minLength: 2, maxLength: 100 } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/SearchType' } }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchResultList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /authors/{handle}:
    get:
      operationId: getAuthor
      tags: [discovery]
      summary: Get a public profile and a page of its readable works
      parameters:
        - $ref: '#/components/parameters/AuthorHandle'
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthorProfile' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /works/{id}:
    get:
      operationId: getWork
      tags: [reading]
      summary: Get a readable work with its chapter list and the viewer's state
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkDetail' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    patch:
      operationId: updateWork
      tags: [work]
      summary: Change the given metadata fields
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkPatch' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnWork' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteWork
      tags: [work]
      summary: Move a work to the trash
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /works/{id}/chapters:
    get:
      operationId: listPublishedChapters
      tags: [reading]
      summary: List published copies with bodies, in order, for downloads
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ChapterList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /chapters/{id}:
    get:
      operationId: getChapter
      tags: [reading]
      summary: Get the published copy of a chapter
      description: >-
        The ETag is the chapter's `contentHash` in double quotes.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: OK
          headers: { ETag: { required: true, schema: { type: string } } }
          content: { application/json: { schema: { $ref: '#/components/schemas/Chapter' } } }
        '304': { description: Not modified, headers: { ETag: { required: true, schema: { type: string } } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: pushChapter
      x-max-body-bytes: 6291456
      tags: [work]
      summary: Create a chapter or replace its working copy
      description: >-
        `baseRevision` 0 creates. A stale one gets `revision_conflict` with the server's `chapter`.
        A repeated `mutationId` returns the first result. A purged chapter or work gets `not_found`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChapterPushRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ChapterPushResult' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteChapter
      tags: [work]
      summary: Move a chapter to the trash
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /library:
    get:
      operationId: listLibrary
      tags: [reading]
      summary: List the viewer's works by last opened, 50 a page
      description: >-
        `view` defaults to `saved`. `q` keeps the readable works whose title or author name contains it.
      parameters:
        - { name: view, in: query, schema: { $ref: '#/components/schemas/LibraryView' } }
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/LibraryEntryList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /library/{workId}:
    put:
      operationId: saveWork
      tags: [reading]
      summary: Save a work to the Library
      parameters:
        - $ref: '#/components/parameters/WorkId'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: unsaveWork
      tags: [reading]
      summary: Remove a work from the Library
      parameters:
        - $ref: '#/components/parameters/WorkId'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /progress:
    put:
      operationId: saveProgress
      tags: [reading]
      summary: Store a reading position, unless a newer one is stored
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProgressRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /read-events:
    post:
      operationId: recordRead
      tags: [reading]
      summary: Record that the viewer opened a chapter
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReadEventRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /ratings:
    put:
      operationId: rateWork
      tags: [reading]
      summary: Set the viewer's rating of a work
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RatingRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /ratings/{workId}:
    delete:
      operationId: removeRating
      tags: [reading]
      summary: Remove the viewer's rating of a work
      parameters:
        - $ref: '#/components/parameters/WorkId'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/works:
    get:
      operationId: listOwnWorks
      tags: [work]
      summary: List the author's works outside the trash
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnWorkList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/works/{id}:
    get:
      operationId: getOwnWork
      tags: [work]
      summary: Get one of the author's works with its chapters outside the trash
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnWorkDetail' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/works/{id}/chapters:
    get:
      operationId: listOwnChapters
      tags: [work]
      summary: List working copies with bodies, in order
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnChapterList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/chapters/{id}:
    get:
      operationId: getOwnChapter
      tags: [work]
      summary: Get the working copy of a chapter, also in the trash
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnChapter' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/trash:
    get:
      operationId: listTrash
      tags: [work]
      summary: List the works and chapters that can be restored
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TrashItemList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /works/{id}/restore:
    post:
      operationId: restoreWork
      tags: [work]
      summary: Restore a work from the trash
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /works/{id}/chapter-order:
    put:
      operationId: reorderChapters
      x-max-body-bytes: 1048576
      tags: [work]
      summary: Set the chapter order; unknown ids are ignored and missing ones appended
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChapterOrderRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /works/{id}/publish:
    post:
      operationId: publishWork
      x-max-body-bytes: 1048576
      tags: [work]
      summary: Publish a work and the given chapters
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkPublishRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnWorkDetail' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /works/{id}/unpublish:
    post:
      operationId: unpublishWork
      tags: [work]
      summary: Hide a work from readers and cancel its schedules
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnWorkDetail' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /works/{id}/schedule:
    put:
      operationId: scheduleChapters
      x-max-body-bytes: 1048576
      tags: [work]
      summary: Schedule the current text of several chapters
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkScheduleRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnWorkDetail' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /works/{id}/publication-records:
    get:
      operationId: listPublicationRecords
      tags: [work]
      summary: List the publication history, newest first
      description: >-
        For the author, and for moderators once the work has a claim.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PublicationRecordList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /chapters/{id}/restore:
    post:
      operationId: restoreChapter
      tags: [work]
      summary: Restore a chapter from the trash
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /chapters/{id}/publish:
    post:
      operationId: publishChapter
      tags: [work]
      summary: Publish the working copy now, or snapshot it for `scheduledAt`
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChapterPublishRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnWorkDetail' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /chapters/{id}/unpublish:
    post:
      operationId: unpublishChapter
      tags: [work]
      summary: Hide a chapter from readers
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnWorkDetail' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /chapters/{id}/schedule:
    patch:
      operationId: rescheduleChapter
      tags: [work]
      summary: Move a schedule and keep its text
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RescheduleRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnWorkDetail' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: cancelChapterSchedule
      tags: [work]
      summary: Cancel a schedule
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnWorkDetail' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /chapters/{id}/versions:
    get:
      operationId: listChapterVersions
      tags: [work]
      summary: List snapshots, newest first
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ChapterVersionList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createChapterVersion
      x-max-body-bytes: 6291456
      tags: [work]
      summary: Store a snapshot; a repeated id is ignored
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChapterVersionRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /chapters/{id}/versions/{versionId}:
    get:
      operationId: getChapterVersion
      tags: [work]
      summary: Get a snapshot with its text
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: versionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ChapterVersion' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /covers:
    post:
      operationId: uploadCover
      x-max-body-bytes: 5308416
      tags: [cover]
      summary: Upload a JPEG or PNG of at most 5 MB and 25 megapixels
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/CoverUpload' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CoverUploadResult' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /covers/{key}:
    get:
      operationId: getCover
      tags: [cover]
      summary: Get a cover image
      description: >-
        `size` defaults to `detail`.
      parameters:
        - { name: key, in: path, required: true, schema: { type: string, maxLength: 100 } }
        - { name: size, in: query, schema: { $ref: '#/components/schemas/CoverSize' } }
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: OK
          headers: { ETag: { required: true, schema: { type: string } } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        '304': { description: Not modified, headers: { ETag: { required: true, schema: { type: string } } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /imports:
    post:
      operationId: previewImport
      x-max-body-bytes: 21037056
      tags: [manuscript]
      summary: Split a DOCX, Markdown or text file into chapters; stores nothing
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /works/{id}/export:
    get:
      operationId: exportWork
      tags: [manuscript]
      summary: Export the working copies of the author's work
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/ExportFormat' } }
      responses:
        '200':
          description: OK
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content:
            application/epub+zip: { schema: { type: string, format: binary } }
            text/markdown: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /subscription/verify:
    post:
      operationId: verifySubscription
      tags: [subscription]
      summary: Set proUntil from a store receipt
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Subscription' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /works/{id}/analytics:
    get:
      operationId: getWorkAnalytics
      tags: [analytics]
      summary: Get the analytics of one of the author's works
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/WindowDays'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Analytics' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/analytics:
    get:
      operationId: getAuthorAnalytics
      tags: [analytics]
      summary: Get the analytics of all the author's works together
      parameters:
        - $ref: '#/components/parameters/WindowDays'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Analytics' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /claims:
    post:
      operationId: createClaim
      tags: [claim]
      summary: File a copyright claim or another report; a repeated id returns the existing claim
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClaimRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Claim' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/claims:
    get:
      operationId: listOwnClaims
      tags: [claim]
      summary: List claims against the viewer or filed by the viewer, newest first
      parameters:
        - { name: role, in: query, schema: { $ref: '#/components/schemas/ClaimRole' } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ClaimList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /claims/{id}:
    get:
      operationId: getClaim
      tags: [claim]
      summary: Get a claim as one of its parties
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Claim' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /claims/{id}/appeal:
    post:
      operationId: appealClaim
      tags: [claim]
      summary: Appeal a takedown, once, within 30 days
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AppealRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Claim' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /claims/{id}/decision:
    post:
      operationId: decideClaim
      tags: [claim]
      summary: Decide a claim as a moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DecisionRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Claim' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /moderation/claims:
    get:
      operationId: listModerationQueue
      tags: [claim]
      summary: List open claims and appeals, oldest first
      parameters:
        - { name: queue, in: query, schema: { $ref: '#/components/schemas/ModerationQueueFilter' } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationQueue' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /moderation/claims/{id}:
    get:
      operationId: getModerationCase
      tags: [claim]
      summary: Get a claim with the evidence for its decision
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationCase' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /moderation/claims/{id}/chapters/{chapterId}:
    get:
      operationId: getModerationChapter
      tags: [claim]
      summary: Get the published copy of a chapter of the reported work
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: chapterId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Chapter' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /events:
    get:
      operationId: streamEvents
      tags: [events]
      summary: Receive live updates over a WebSocket
      description: >-
        The client's first message is `{ "token": SESSION_TOKEN }`, which keeps the token out of the URL.
        The server answers with a `ready` event, and closes with code 4401 once the session is invalid.
      security: []
      responses:
        '101':
          description: Each message is one event
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveEvent' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    WorkId: { name: workId, in: path, required: true, schema: { type: string, format: uuid } }
    AuthorHandle: { name: handle, in: path, required: true, schema: { type: string, maxLength: 100 } }
    Page: { name: page, in: query, schema: { type: string, maxLength: 500 } }
    IfNoneMatch: { name: If-None-Match, in: header, schema: { type: string } }
    WindowDays: { name: windowDays, in: query, required: true, schema: { type: integer, enum: [7, 30, 90] } }
  responses:
    ProblemResponse:
      description: An error. `rate_limited` comes with a Retry-After header.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }
  schemas:
    ErrorCode:
      type: string
      enum: [validation_failed, encoding_required, unauthenticated, invalid_credentials, onboarding_required, under_minimum_age, age_restricted, subscription_required, rating_not_allowed, forbidden, not_found, revision_conflict, handle_taken, invalid_transition, claim_already_open, receipt_in_use, payload_too_large, unsupported_media_type, rate_limited, service_unavailable, internal_error]
    FieldError:
      type: object
      required: [field, message]
      properties:
        field: { type: string }
        message: { type: string }
        code: { type: string, description: 'A stable cause that the app maps to user text' }
    Problem:
      description: RFC 9457 problem details. `chapter` comes with `revision_conflict`.
      type: object
      required: [title, status, code]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string }
        fieldErrors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        chapter: { $ref: '#/components/schemas/OwnChapter' }
    Category:
      type: string
      enum: [fantasy, romance, mystery, science_fiction, horror, thriller, adventure, historical, contemporary, literary, young_adult, paranormal, humor, poetry, short_stories]
    Language:
      description: An ISO 639-1 code.
      type: string
      enum: [en, es, fr, de, pt, it, nl, pl, ru, uk, tr, ar, he, fa, ur, hi, bn, pa, mr, gu, ta, te, kn, ml, zh, ja, ko, vi, th, id, ms, tl, my, sw, am, ha, yo, sv, da, 'no', fi, cs, sk, hu, ro, bg, el, sr, hr, ca]
    ContentRating:
      type: string
      enum: [general, teen, mature]
    Warning:
      type: string
      enum: [violence, sexual_content, self_harm, substance_use, other]
    Completion:
      type: string
      enum: [ongoing, complete]
    Visibility:
      type: string
      enum: [draft, published, unpublished, taken_down]
    Role:
      type: string
      enum: [user, moderator]
    Handle: { type: string, pattern: '^[a-z0-9_]{3,30}$' }
    DisplayName: { type: string, minLength: 1, maxLength: 50 }
    ReadingLanguages: { type: array, items: { $ref: '#/components/schemas/Language' }, minItems: 1, uniqueItems: true }
    Warnings: { type: array, items: { $ref: '#/components/schemas/Warning' }, uniqueItems: true }
    ChapterTitle: { type: string, maxLength: 200 }
    ChapterBody: { type: string, maxLength: 500000 }
    Stars: { type: number, format: double, minimum: 0.5, maximum: 5, multipleOf: 0.5 }
    EmailCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    EmailVerifyRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 20 }
    GoogleSignInRequest:
      type: object
      required: [identityToken]
      properties:
        identityToken: { type: string, maxLength: 8192 }
    AppleSignInRequest:
      type: object
      required: [identityToken, nonce, authorizationCode]
      properties:
        identityToken: { type: string, maxLength: 8192 }
        nonce: { type: string, minLength: 1, maxLength: 200 }
        authorizationCode: { type: string, maxLength: 1000 }
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { allOf: [{ $ref: '#/components/schemas/User' }], nullable: true, description: 'Null before onboarding' }
    About:
      type: object
      required: [operatorName, operatorAddress, contactEmail]
      properties:
        operatorName: { type: string }
        operatorAddress: { type: string }
        contactEmail: { type: string }
    HandleAvailability:
      type: object
      required: [available]
      properties:
        available: { type: boolean }
    OnboardingRequest:
      type: object
      required: [birthDate, handle, displayName, readingLanguages]
      properties:
        birthDate: { type: string, format: date }
        handle: { $ref: '#/components/schemas/Handle' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        readingLanguages: { $ref: '#/components/schemas/ReadingLanguages' }
    User:
      description: The private record, returned to its owner only.
      type: object
      required: [id, email, birthDate, handle, displayName, bio, readingLanguages, role, proUntil, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, nullable: true }
        birthDate: { type: string, format: date }
        handle: { type: string }
        displayName: { type: string }
        bio: { type: string }
        readingLanguages: { type: array, items: { $ref: '#/components/schemas/Language' } }
        role: { $ref: '#/components/schemas/Role' }
        proUntil: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    UserPatch:
      type: object
      properties:
        handle: { $ref: '#/components/schemas/Handle' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        bio: { type: string, maxLength: 500 }
        readingLanguages: { $ref: '#/components/schemas/ReadingLanguages' }
    ContentFilters:
      type: object
      required: [hiddenWarnings, hideMature, blockedAuthors]
      properties:
        hiddenWarnings: { type: array, items: { $ref: '#/components/schemas/Warning' } }
        hideMature: { type: boolean }
        blockedAuthors: { type: array, items: { $ref: '#/components/schemas/Author' } }
    ContentFiltersPatch:
      type: object
      properties:
        hiddenWarnings: { $ref: '#/components/schemas/Warnings' }
        hideMature: { type: boolean }
    WorkListOrder:
      type: string
      enum: [new, updated]
    SearchType:
      type: string
      enum: [works, authors]
    Author:
      type: object
      required: [id, handle, displayName]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
    AuthorSummary:
      type: object
      required: [id, handle, displayName, bio]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
        bio: { type: string }
    AuthorProfile:
      type: object
      required: [id, handle, displayName, bio, isBlocked, works]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
        bio: { type: string }
        isBlocked: { type: boolean }
        works: { $ref: '#/components/schemas/WorkSummaryList' }
    WorkSummary:
      description: A work as readers see it. The counts cover published chapters.
      type: object
      required: [id, title, summary, author, category, language, contentRating, warnings, coverKey, completion, ratingSum, ratingCount, saveCount, chapterCount, wordCount, firstPublishedAt, lastChapterPublishedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        summary: { type: string }
        author: { $ref: '#/components/schemas/Author' }
        category: { $ref: '#/components/schemas/Category' }
        language: { $ref: '#/components/schemas/Language' }
        contentRating: { $ref: '#/components/schemas/ContentRating' }
        warnings: { type: array, items: { $ref: '#/components/schemas/Warning' } }
        coverKey: { type: string, nullable: true }
        completion: { $ref: '#/components/schemas/Completion' }
        ratingSum: { type: number, format: double }
        ratingCount: { type: integer }
        saveCount: { type: integer }
        chapterCount: { type: integer }
        wordCount: { type: integer }
        firstPublishedAt: { type: string, format: date-time }
        lastChapterPublishedAt: { type: string, format: date-time }
    WorkSummaryList:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WorkSummary' } }
        nextPage: { type: string, nullable: true }
    SearchResult: { anyOf: [{ $ref: '#/components/schemas/WorkSummary' }, { $ref: '#/components/schemas/AuthorSummary' }] }
    SearchResultList:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SearchResult' } }
        nextPage: { type: string, nullable: true }
    WorkDetail:
      x-go-type: workDetail
      allOf: [{ $ref: '#/components/schemas/WorkSummary' }, { $ref: '#/components/schemas/WorkContents' }]
    WorkContents:
      type: object
      required: [chapters, nextChapterAt, viewer]
      properties:
        chapters: { type: array, items: { $ref: '#/components/schemas/ChapterSummary' } }
        nextChapterAt: { type: string, format: date-time, nullable: true, description: 'When the next scheduled chapter is due' }
        viewer: { $ref: '#/components/schemas/WorkViewerState' }
    ChapterSummary:
      type: object
      required: [id, index, title, wordCount, publishedAt, contentHash]
      properties:
        id: { type: string, format: uuid }
        index: { type: integer, description: 'Orders the work''s chapters, with gaps where drafts sit' }
        title: { type: string }
        wordCount: { type: integer }
        publishedAt: { type: string, format: date-time }
        contentHash: { type: string }
    WorkViewerState:
      type: object
      required: [isAuthor, isSaved, stars, progress, readChapterIds, canRate]
      properties:
        isAuthor: { type: boolean }
        isSaved: { type: boolean }
        stars: { type: number, format: double, nullable: true }
        progress: { allOf: [{ $ref: '#/components/schemas/ReadingProgress' }], nullable: true }
        readChapterIds: { type: array, items: { type: string, format: uuid }, description: 'The published chapters that the viewer has opened' }
        canRate: { type: boolean }
    ReadingProgress:
      type: object
      required: [chapterId, chapterIndex, offsetPct, anchorText, updatedAt]
      properties:
        chapterId: { type: string, format: uuid }
        chapterIndex: { type: integer, description: 'The chapter''s last known index, for finding the nearest chapter once it is gone' }
        offsetPct: { type: number, format: double }
        anchorText: { type: string }
        updatedAt: { type: string, format: date-time }
        movedAt: { type: string, format: date-time, description: 'As in ProgressRequest' }
    Chapter:
      description: The published copy of a chapter.
      type: object
      required: [id, workId, title, body, wordCount, contentHash]
      properties:
        id: { type: string, format: uuid }
        workId: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        wordCount: { type: integer }
        contentHash: { type: string }
    ChapterList:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Chapter' } }
        nextPage: { type: string, nullable: true }
    LibraryView:
      type: string
      enum: [saved, new_chapters, recent]
    Availability:
      type: string
      enum: [available, unavailable, age_restricted]
    LibraryEntry:
      type: object
      required: [workId, availability, work, isSaved, lastOpenedAt, newChapterCount, progress, progressChapter]
      properties:
        workId: { type: string, format: uuid }
        availability: { $ref: '#/components/schemas/Availability' }
        work: { allOf: [{ $ref: '#/components/schemas/WorkSummary' }], nullable: true, description: 'Null unless available' }
        isSaved: { type: boolean }
        lastOpenedAt: { type: string, format: date-time }
        newChapterCount: { type: integer }
        progress: { allOf: [{ $ref: '#/components/schemas/ReadingProgress' }], nullable: true }
        progressChapter: { allOf: [{ $ref: '#/components/schemas/LibraryChapter' }], nullable: true, description: 'Null once the chapter of the progress is gone' }
    LibraryChapter:
      type: object
      required: [title, number]
      properties:
        title: { type: string }
        number: { type: integer, description: 'The 1-based position among published chapters' }
    LibraryEntryList:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LibraryEntry' } }
        nextPage: { type: string, nullable: true }
    ProgressRequest:
      type: object
      required: [workId, chapterId, offsetPct, updatedAt]
      properties:
        workId: { type: string, format: uuid }
        chapterId: { type: string, format: uuid }
        offsetPct: { type: number, format: double, minimum: 0, maximum: 100 }
        anchorText: { type: string, maxLength: 200 }
        updatedAt: { type: string, format: date-time }
        movedAt:
          type: string
          format: date-time
          description: >-
            When the reader last moved in the work, as far as the device knows; by default updatedAt.
            The newest movedAt wins between devices, and then the newest updatedAt.
    ReadEventRequest:
      type: object
      required: [chapterId]
      properties:
        chapterId: { type: string, format: uuid }
        readAt: { type: string, format: date-time }
    RatingRequest:
      type: object
      required: [workId, stars]
      properties:
        workId: { type: string, format: uuid }
        stars: { $ref: '#/components/schemas/Stars' }
    WorkCreateRequest:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, maxLength: 120 }
        summary: { type: string, maxLength: 2000 }
        category: { $ref: '#/components/schemas/Category' }
        language: { $ref: '#/components/schemas/Language' }
        contentRating: { $ref: '#/components/schemas/ContentRating' }
        warnings: { $ref: '#/components/schemas/Warnings' }
        completion: { $ref: '#/components/schemas/Completion' }
        coverKey: { type: string, maxLength: 100, description: 'An empty string removes the cover' }
    WorkPatch:
      type: object
      properties:
        title: { type: string, maxLength: 120 }
        summary: { type: string, maxLength: 2000 }
        category: { $ref: '#/components/schemas/Category' }
        language: { $ref: '#/components/schemas/Language' }
        contentRating: { $ref: '#/components/schemas/ContentRating' }
        warnings: { $ref: '#/components/schemas/Warnings' }
        completion: { $ref: '#/components/schemas/Completion' }
        coverKey: { type: string, maxLength: 100, description: 'An empty string removes the cover' }
    OwnWork:
      description: A work as its author sees it. The counts cover working copies.
      type: object
      required: [id, title, summary, category, language, contentRating, warnings, coverKey, completion, visibility, firstPublishedAt, createdAt, updatedAt, chapterCount, wordCount, changeToken, takedown]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        summary: { type: string }
        category: { allOf: [{ $ref: '#/components/schemas/Category' }], nullable: true }
        language: { allOf: [{ $ref: '#/components/schemas/Language' }], nullable: true }
        contentRating: { allOf: [{ $ref: '#/components/schemas/ContentRating' }], nullable: true }
        warnings: { type: array, items: { $ref: '#/components/schemas/Warning' } }
        coverKey: { type: string, nullable: true }
        completion: { $ref: '#/components/schemas/Completion' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        firstPublishedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        chapterCount: { type: integer }
        wordCount: { type: integer }
        changeToken: { type: string, description: 'Differs whenever the work or one of its chapters has changed' }
        takedown: { allOf: [{ $ref: '#/components/schemas/Takedown' }], nullable: true }
    OwnWorkList:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnWork' } }
        nextPage: { type: string, nullable: true }
    OwnWorkDetail:
      x-go-type: ownWorkDetail
      allOf: [{ $ref: '#/components/schemas/OwnWork' }, { $ref: '#/components/schemas/OwnWorkContents' }]
    OwnWorkContents:
      type: object
      required: [chapters]
      properties:
        chapters: { type: array, items: { $ref: '#/components/schemas/OwnChapterSummary' } }
    Takedown:
      type: object
      required: [claimId, appealDeadline]
      properties:
        claimId: { type: string, format: uuid }
        appealDeadline: { type: string, format: date-time, nullable: true, description: 'Null once no appeal is possible' }
    OwnChapterSummary:
      type: object
      required: [id, index, title, revision, wordCount, updatedAt, published, publishedAt, publishedRevision, scheduledAt, scheduledRevision]
      properties:
        id: { type: string, format: uuid }
        index: { type: integer }
        title: { type: string }
        revision: { type: integer }
        wordCount: { type: integer }
        updatedAt: { type: string, format: date-time }
        published: { type: boolean }
        publishedAt: { type: string, format: date-time, nullable: true }
        publishedRevision: { type: integer, nullable: true, description: 'The revision of the published copy' }
        scheduledAt: { type: string, format: date-time, nullable: true }
        scheduledRevision: { type: integer, nullable: true, description: 'The revision of the scheduled text' }
    OwnChapter:
      description: The working copy of a chapter.
      type: object
      required: [id, workId, title, body, revision, wordCount, updatedAt, deletedAt]
      properties:
        id: { type: string, format: uuid }
        workId: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        revision: { type: integer }
        wordCount: { type: integer }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
    OwnChapterList:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnChapter' } }
        nextPage: { type: string, nullable: true }
    TrashItemType:
      type: string
      enum: [work, chapter]
    TrashItem:
      type: object
      required: [type, id, title, workId, workTitle, wordCount, deletedAt, purgeAt]
      properties:
        type: { $ref: '#/components/schemas/TrashItemType' }
        id: { type: string, format: uuid }
        title: { type: string }
        workId: { type: string, format: uuid }
        workTitle: { type: string }
        wordCount: { type: integer }
        deletedAt: { type: string, format: date-time }
        purgeAt: { type: string, format: date-time }
    TrashItemList:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TrashItem' } }
        nextPage: { type: string, nullable: true }
    ChapterOrderRequest:
      type: object
      required: [chapterIds]
      properties:
        chapterIds: { type: array, items: { type: string, format: uuid }, maxItems: 10000 }
    ChapterRevision:
      type: object
      required: [id, revision]
      properties:
        id: { type: string, format: uuid }
        revision: { type: integer, minimum: 1, maximum: 2147483647 }
    WorkPublishRequest:
      type: object
      required: [rightsConfirmed]
      properties:
        rightsConfirmed: { type: boolean }
        chapters: { type: array, items: { $ref: '#/components/schemas/ChapterRevision' }, maxItems: 5000 }
    ChapterSchedule:
      type: object
      required: [id, revision, scheduledAt]
      properties:
        id: { type: string, format: uuid }
        revision: { type: integer, minimum: 1, maximum: 2147483647 }
        scheduledAt: { type: string, format: date-time }
    WorkScheduleRequest:
      type: object
      required: [rightsConfirmed, chapters]
      properties:
        rightsConfirmed: { type: boolean }
        chapters: { type: array, items: { $ref: '#/components/schemas/ChapterSchedule' }, minItems: 1, maxItems: 5000 }
    ChapterPublishRequest:
      type: object
      required: [revision, rightsConfirmed]
      properties:
        revision: { type: integer, minimum: 1, maximum: 2147483647 }
        rightsConfirmed: { type: boolean }
        scheduledAt: { type: string, format: date-time }
    RescheduleRequest:
      type: object
      required: [scheduledAt]
      properties:
        scheduledAt: { type: string, format: date-time }
    ChapterPushRequest:
      type: object
      required: [workId, title, body, baseRevision, mutationId]
      properties:
        workId: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/ChapterTitle' }
        body: { $ref: '#/components/schemas/ChapterBody' }
        baseRevision: { type: integer, minimum: 0, maximum: 2147483646 }
        mutationId: { type: string, format: uuid }
    ChapterPushResult:
      type: object
      required: [revision]
      properties:
        revision: { type: integer }
    PublicationAction:
      type: string
      enum: [publish, update, unpublish, takedown, reinstate]
    PublicationRecord:
      type: object
      required: [id, workId, chapterId, chapterTitle, action, rightsConfirmed, at, contentHash]
      properties:
        id: { type: string, format: uuid }
        workId: { type: string, format: uuid }
        chapterId: { type: string, format: uuid, nullable: true }
        chapterTitle: { type: string, nullable: true }
        action: { $ref: '#/components/schemas/PublicationAction' }
        rightsConfirmed: { type: boolean }
        at: { type: string, format: date-time }
        contentHash: { type: string }
    PublicationRecordList:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PublicationRecord' } }
        nextPage: { type: string, nullable: true }
    VersionReason:
      type: string
      enum: [autosave, large_deletion, publish, conflict, restore]
    ChapterVersionSummary:
      type: object
      required: [id, title, wordCount, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        wordCount: { type: integer }
        reason: { $ref: '#/components/schemas/VersionReason' }
        createdAt: { type: string, format: date-time }
    ChapterVersionList:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChapterVersionSummary' } }
        nextPage: { type: string, nullable: true }
    ChapterVersion:
      type: object
      required: [id, title, body, wordCount, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        wordCount: { type: integer }
        reason: { $ref: '#/components/schemas/VersionReason' }
        createdAt: { type: string, format: date-time }
    ChapterVersionRequest:
      type: object
      required: [id, title, body]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/ChapterTitle' }
        body: { $ref: '#/components/schemas/ChapterBody' }
        reason: { allOf: [{ $ref: '#/components/schemas/VersionReason' }], description: '`conflict` (the default) or `restore`' }
    CoverSize:
      type: string
      enum: [list, detail]
    CoverUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    CoverUploadResult:
      type: object
      required: [coverKey]
      properties:
        coverKey: { type: string }
    ImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
        encoding: { type: string, maxLength: 50, description: 'A WHATWG encoding label' }
    ImportedChapter:
      type: object
      required: [title, body]
      properties:
        title: { type: string }
        body: { type: string }
    ImportFormat:
      type: string
      enum: [docx, markdown, text]
    ImportPreview:
      type: object
      required: [title, format, chapters]
      properties:
        title: { type: string }
        format: { $ref: '#/components/schemas/ImportFormat' }
        chapters: { type: array, items: { $ref: '#/components/schemas/ImportedChapter' } }
    ExportFormat:
      type: string
      enum: [epub, markdown]
    ReceiptRequest:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 50000 }
    Subscription:
      type: object
      required: [proUntil]
      properties:
        proUntil: { type: string, format: date-time }
    DailyReads:
      type: object
      required: [day, readCount]
      properties:
        day: { type: string, format: date }
        readCount: { type: integer }
    RatingBucket:
      type: object
      required: [stars, ratingCount]
      properties:
        stars: { type: number, format: double }
        ratingCount: { type: integer }
    ChapterReads:
      type: object
      required: [chapterId, title, readCount]
      properties:
        chapterId: { type: string, format: uuid }
        title: { type: string }
        readCount: { type: integer }
    Analytics:
      type: object
      required: [days, readCount, previousReadCount, saveCount, ratingSum, ratingCount, ratingHistogram, chapters]
      properties:
        days: { type: array, items: { $ref: '#/components/schemas/DailyReads' }, description: 'Every UTC day of the window, oldest first, ending today' }
        readCount: { type: integer }
        previousReadCount: { type: integer, description: 'Reads in the window of the same length before this one' }
        saveCount: { type: integer }
        ratingSum: { type: number, format: double }
        ratingCount: { type: integer }
        ratingHistogram: { type: array, items: { $ref: '#/components/schemas/RatingBucket' }, description: 'Ten buckets, 0.5 to 5' }
        chapters: { type: array, items: { $ref: '#/components/schemas/ChapterReads' }, description: 'All-time reads of each published chapter in order. Empty for all works together' }
    ClaimKind:
      type: string
      enum: [copyright, wrong_rating, missing_warning, abuse, spam]
    ClaimState:
      type: string
      enum: [open, dismissed, taken_down, appealed, reinstated, upheld]
    ClaimRole:
      type: string
      enum: [author, claimant]
    DecisionAction:
      type: string
      enum: [dismiss, take_down, reinstate, uphold]
    ModerationQueueFilter:
      type: string
      enum: [claims, appeals]
    ClaimRequest:
      description: Names `workId`, or `authorId` to report an author. `kind` defaults to `copyright`, which needs `workId`, `originalSource` and `statementsConfirmed`.
      type: object
      required: [id, description]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ClaimKind' }
        workId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        description: { type: string, minLength: 20, maxLength: 5000 }
        originalSource: { type: string, maxLength: 2000 }
        statementsConfirmed: { type: boolean }
    ClaimWork:
      type: object
      required: [id, title, coverKey, firstPublishedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        coverKey: { type: string, nullable: true }
        firstPublishedAt: { type: string, format: date-time, nullable: true }
    ClaimEvent:
      type: object
      required: [state, at, reason]
      properties:
        state: { $ref: '#/components/schemas/ClaimState' }
        at: { type: string, format: date-time }
        reason: { type: string, nullable: true, description: 'The moderator''s reason' }
    Claim:
      type: object
      required: [id, kind, state, workId, work, author, viewerRole, description, originalSource, appealText, appealDeadline, timeline, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ClaimKind' }
        state: { $ref: '#/components/schemas/ClaimState' }
        workId: { type: string, format: uuid, nullable: true }
        work: { allOf: [{ $ref: '#/components/schemas/ClaimWork' }], nullable: true, description: 'Null for a report on an author, a purged work, or a work that is restricted for the viewer''s age' }
        author: { allOf: [{ $ref: '#/components/schemas/Author' }], nullable: true }
        viewerRole: { allOf: [{ $ref: '#/components/schemas/ClaimRole' }], nullable: true, description: 'Null for a moderator who is no party' }
        description: { type: string }
        originalSource: { type: string }
        appealText: { type: string, nullable: true }
        appealDeadline: { type: string, format: date-time, nullable: true, description: 'Set while the viewer can appeal' }
        timeline: { type: array, items: { $ref: '#/components/schemas/ClaimEvent' } }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ClaimList:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Claim' } }
        nextPage: { type: string, nullable: true }
    AppealRequest:
      type: object
      required: [appealText]
      properties:
        appealText: { type: string, minLength: 20, maxLength: 5000 }
    DecisionRequest:
      type: object
      required: [action, reason]
      properties:
        action: { $ref: '#/components/schemas/DecisionAction' }
        reason: { type: string, minLength: 1, maxLength: 2000 }
        workId: { type: string, format: uuid, description: 'The work to take down, for a report on an author' }
    ModerationQueue:
      type: object
      required: [items, nextPage, claimCount, appealCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Claim' } }
        nextPage: { type: string, nullable: true }
        claimCount: { type: integer }
        appealCount: { type: integer }
    ClaimWorkMetadata:
      type: object
      required: [summary, language, contentRating, warnings]
      properties:
        summary: { type: string }
        language: { allOf: [{ $ref: '#/components/schemas/Language' }], nullable: true }
        contentRating: { allOf: [{ $ref: '#/components/schemas/ContentRating' }], nullable: true }
        warnings: { type: array, items: { $ref: '#/components/schemas/Warning' } }
    ModerationCase:
      type: object
      required: [claim, claimant, metadata, chapters, authorWorks, earlierTakedowns]
      properties:
        claim: { $ref: '#/components/schemas/Claim' }
        claimant: { allOf: [{ $ref: '#/components/schemas/Author' }], nullable: true }
        metadata: { allOf: [{ $ref: '#/components/schemas/ClaimWorkMetadata' }], nullable: true, description: 'Null when the claim has no work' }
        chapters: { type: array, items: { $ref: '#/components/schemas/ChapterSummary' } }
        authorWorks: { type: array, items: { $ref: '#/components/schemas/ClaimWork' }, description: 'The author''s published works, for a report on an author' }
        earlierTakedowns: { type: array, items: { $ref: '#/components/schemas/Claim' } }
    LiveEventType:
      type: string
      enum: [ready, chapter_edited, chapter_published, claim_changed, work_unavailable, schedule_changed]
    LiveEvent:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveEventType' }
        workId: { type: string, format: uuid }
        chapterId: { type: string, format: uuid }
        claimId: { type: string, format: uuid }
