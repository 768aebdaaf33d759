/** What the Reader lets the chapter on screen do. Its identity is stable. */
export type ReaderActions = {
  openChapter: (chapterId: string) => void;
  openDrawer: () => void;
  openSettings: () => void;
  setIsListening: (isListening: boolean) => void;
};
