import type { LegalDocument } from './legalDocument';

export const TERMS: LegalDocument = {
  title: 'Terms',
  introduction:
    'These terms are an agreement between you and the operator of Talewick, named at the end of this page. You accept them, and the content rules, when you create your profile.',
  sections: [
    {
      heading: 'Who can use Talewick',
      paragraphs: [
        'You must be 16 or older, and 18 or older to read or publish Mature stories. Give your real date of birth: it can’t be changed later.',
        'Anyone who can read your email, or use the Google or Apple account you sign in with, can get into your account. Keep them secure.',
      ],
    },
    {
      heading: 'Your stories stay yours',
      paragraphs: [
        'You keep every right to what you write. You allow us to store your drafts and sync them to your devices, and to show what you publish to readers, who can keep it in the app for offline reading.',
        'Each time you publish, you confirm that you hold the rights to the text and the cover. We keep a dated record of each publication, with a fingerprint of its content.',
        'You can export, unpublish or delete a story whenever you like. A deleted story or chapter stays in your trash for 30 days, and is then removed for good.',
      ],
    },
    {
      heading: 'Other people’s stories',
      paragraphs: [
        'Stories are here for you to read. Don’t copy, republish or sell them without the author’s permission. An author can change or withdraw a story at any time, even one in your Library.',
      ],
    },
    {
      heading: 'Reports and takedowns',
      paragraphs: [
        'Anyone with an account can report a story that infringes their copyright or breaks the content rules. A moderator reviews the report and may take the story down.',
        'If that happens to your story, we tell you why. You can still read, edit and export it, and you can appeal once within 30 days.',
      ],
    },
    {
      heading: 'Talewick Pro',
      paragraphs: [
        'Writing, publishing, reading, searching, saving and rating are free. Pro is an optional yearly subscription that adds analytics for your published stories.',
        'Where Pro is offered, your app store bills it at the price shown before you subscribe, and renews it until you cancel there. Deleting your account doesn’t cancel it.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: [
        'You can delete your account in Settings. That removes your stories at once and can’t be undone, so export anything you’d like to keep first.',
      ],
    },
    {
      heading: 'What we can’t promise',
      paragraphs: [
        'Talewick may sometimes be unavailable. Until a draft shows Synced, it exists only on your device, and is lost if you lose the device or remove the app. Nothing in these terms limits the rights that the law gives you.',
      ],
    },
  ],
};
