// Lengths are in code points, as on the server.
export const MAX_CHAPTER_BODY_LENGTH = 500_000;
export const MAX_CHAPTER_TITLE_LENGTH = 200;
export const MAX_CHAPTER_COUNT = 5_000;
