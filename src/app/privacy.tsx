import type { ReactElement } from 'react';

import { LegalScreen } from '@/components/legal/LegalScreen';

const SECTIONS = [
  {
    heading: 'What we collect',
    text: 'Nothing. Endpin has no accounts, servers, adverts or analytics.',
  },
  {
    heading: 'The microphone',
    text: 'Endpin listens only while you tune, practise or hum. The sound is analysed in your phone’s memory and discarded within moments. It is never saved or sent anywhere.',
  },
  {
    heading: 'What your phone keeps',
    text: 'Your settings, lesson progress, practice results and the notes of your ideas. An imported file is read once, and only its name and notes are kept.',
  },
  {
    heading: 'Backups',
    text: 'If your phone backs up its apps to iCloud or Google, that backup includes this data. A backup file that you export goes only where you send it. It isn’t encrypted, and it contains no sound.',
  },
  {
    heading: 'Subscriptions',
    text: 'The App Store or Google Play handles payment under its own privacy policy. Endpin asks the store for prices and whether your subscription is active. It never sees your name or payment details.',
  },
  {
    heading: 'Deleting your data',
    text: 'Choose “Delete all my data” in Settings. Only your subscription status and this month’s import count remain, and uninstalling Endpin removes those too.',
  },
];

export default function PrivacyScreen(): ReactElement {
  return (
    <LegalScreen
      title="Privacy policy"
      headline="Your playing stays on your phone."
      sections={SECTIONS}
    />
  );
}
