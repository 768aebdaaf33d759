import type { LegalDocument } from './legalDocument';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  introduction:
    'Talewick keeps what it needs to sign you in, store your writing and remember your reading. It shows no ads, contains no third-party trackers and doesn’t sell your data.',
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        'Your account: your email address, your date of birth, your profile, your reading languages, the content you hide, your sign-in sessions, and when you accepted the terms. If you sign in with Google or Apple, we store the identifier they give us, never your password.',
        'Your writing: stories, drafts, earlier versions, covers and publication records. We remove location and camera details from covers. A file you import is turned into chapters and isn’t kept.',
        'Your reading: your Library, your position in each story, your ratings, and which chapters you opened on which day.',
        'Reports and appeals that you send, and, if you subscribe, the purchase’s identifier and when it ends. We never see your payment details.',
      ],
    },
    {
      heading: 'What others see',
      paragraphs: [
        'Other users see your display name, handle, bio and published stories. They never see your email address, date of birth, Library or drafts.',
        'Authors see totals of reads, saves and ratings, but not who they came from.',
        'When you report a story, moderators and its author can read your report, and moderators see your name and handle. Moderators can read the published text and publication history of a reported story.',
      ],
    },
    {
      heading: 'How we use it',
      paragraphs: [
        'Your date of birth applies the age limits, and nothing else. Your email address receives sign-in codes and notices about reports and your stories, and no marketing.',
        'We use your network address to limit repeated sign-in attempts. Our logs hold no email addresses and none of your writing.',
        'The companies that host our servers, store covers and deliver our email handle this data on our behalf.',
      ],
    },
    {
      heading: 'On your device',
      paragraphs: [
        'The app keeps your drafts, opened chapters and downloads so that they work offline. Signing out removes them, unless something hasn’t synced yet: then they wait on the device for your next sign-in, hidden from other accounts.',
      ],
    },
    {
      heading: 'Deleting your account',
      paragraphs: [
        'Delete account, in Settings, removes your profile, stories, versions, covers, Library, reading positions, ratings and sessions from our servers, and your data from the device you use to do it. Your other devices are signed out; remove the app from them to clear what they stored.',
        'Reports you sent and the reads counted for other authors remain, no longer linked to you. An account whose owner is under 16 is deleted as soon as the date of birth is entered.',
        'For a copy of your data, a correction or any question, write to the address below.',
      ],
    },
  ],
};
