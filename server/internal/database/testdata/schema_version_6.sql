-- A published work and a reading position, as a release with migrations 1 to 6 stores them.
INSERT INTO accounts (id, email, created_at) VALUES ('00000000-0000-4000-8000-000000000001', 'author@example.com', '2026-01-01');

INSERT INTO users (id, auth_id, birth_date, handle, display_name, reading_languages, terms_accepted_at, created_at)
VALUES ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001', '1990-01-01', 'author', 'Author', '{en}',
    '2026-01-01', '2026-01-01');

INSERT INTO works (id, author_id, title, category, language, content_rating, visibility, first_published_at,
    last_chapter_published_at, published_chapter_count, created_at, updated_at)
VALUES ('00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000002', 'Salt', 'fantasy', 'en', 'general',
    'published', '2026-01-01', '2026-01-01', 1, '2026-01-01', '2026-01-01');

INSERT INTO chapters (id, work_id, index, title, body, word_count, revision, published, published_at, published_revision,
    published_title, published_body, published_word_count, published_hash, updated_at)
VALUES ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000003', 0, 'One', 'The tide turned.', 3, 1, true,
    '2026-01-01', 1, 'One', 'The tide turned.', 3, repeat('0', 64), '2026-01-01');

INSERT INTO work_search_documents (id, terms)
VALUES ('00000000-0000-4000-8000-000000000003', $$'enc:fantasy' 'enn:s' 'enn:sa' 'enn:sal' 'enn:salt'$$);

INSERT INTO reading_progress (user_id, work_id, chapter_id, chapter_index, offset_pct, anchor_text, updated_at)
VALUES ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000004', 0,
    40, 'The tide turned.', '2026-01-02');
