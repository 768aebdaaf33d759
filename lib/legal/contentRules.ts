import type { LegalDocument } from './legalDocument';

export const CONTENT_RULES: LegalDocument = {
  title: 'Content rules',
  introduction:
    'Fiction can go to dark places. These rules make sure that readers choose to go there, and that nobody real gets hurt. They apply to stories, covers and profiles.',
  sections: [
    {
      heading: 'Publish your own work',
      paragraphs: [
        'Publish only text and covers that you made or have the rights to, translations included.',
      ],
    },
    {
      heading: 'Rate it honestly',
      paragraphs: [
        'General suits every reader. Teen may have some violence, strong language or difficult themes. Anything sexually explicit or graphically violent must be rated Mature, which only readers of 18 or older can find or open.',
        'Add a warning when a story includes violence, sexual content, self-harm or substance use. Readers can hide stories by their warnings.',
      ],
    },
    {
      heading: 'Never allowed',
      paragraphs: [
        'Sexual content that involves anyone under 18, whatever the rating.',
        'Threats, harassment, or someone’s private information.',
        'Content that promotes hatred or violence against a group of people, or that encourages or gives instructions for self-harm.',
        'Spam, scams, pretending to be someone else, sexually explicit covers, and anything illegal.',
      ],
    },
    {
      heading: 'When something breaks the rules',
      paragraphs: [
        'Use Report on the story or on the author’s profile. You can also block an author, which removes their stories from your Discover and Search.',
        'Stories aren’t reviewed before they’re published. A moderator reviews each report, and either dismisses it or takes the story down. The author can appeal a takedown once, within 30 days.',
      ],
    },
  ],
};
