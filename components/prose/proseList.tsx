import { useMemo, type ReactElement } from 'react';

import { splitParagraphs } from '@/lib/text/paragraphs';

import { ParagraphList } from './paragraphList';

type ProseListProps = {
  body: string;
  /** An ISO 639-1 code, which sets the writing direction. */
  language: string;
  header?: ReactElement;
  footer?: ReactElement;
  topInset?: number;
  bottomInset?: number;
};

/** Shows a chapter body as readers see it. The parent must have a bounded height. */
export function ProseList({
  body,
  language,
  header,
  footer,
  topInset = 0,
  bottomInset = 0,
}: ProseListProps) {
  const paragraphs = useMemo(() => splitParagraphs(body), [body]);

  return (
    <ParagraphList
      paragraphs={paragraphs}
      language={language}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingTop: topInset, paddingBottom: bottomInset }}
    />
  );
}
