export type LegalDocument = {
  title: string;
  introduction: string;
  sections: { heading: string; paragraphs: string[] }[];
};
