import type { ReactElement } from 'react';

import { LegalScreen } from '@/components/legal/LegalScreen';

const SECTIONS = [
  {
    heading: 'Using Endpin',
    text: 'You may use Endpin for your own playing and teaching. The standard licence terms of the store you installed it from also apply.',
  },
  {
    heading: 'Endpin Pro',
    text: 'Pro is a monthly or yearly subscription, charged to your store account at the price shown when you confirm. It renews automatically unless you cancel in your store settings at least 24 hours before the period ends. Deleting the app doesn’t cancel it. Refunds are handled by the store.',
  },
  {
    heading: 'Offline, and when Pro ends',
    text: 'Pro works offline for 7 days after the store last confirmed it. When it ends, Pro lessons and pieces lock again. Your progress, practice history and ideas are kept.',
  },
  {
    heading: 'Your music',
    text: 'What you import or hum stays yours. Import only music that you have the right to use.',
  },
  {
    heading: 'Your cello and your body',
    text: 'Endpin’s advice comes from sound alone, and it can be mistaken. Turn pegs slowly, and stop if a string feels very tight. Stop playing if anything hurts. A teacher or luthier can see what an app can’t.',
  },
  {
    heading: 'Your rights',
    text: 'Endpin is provided as it is, as far as the law allows. Nothing here limits your rights as a consumer.',
  },
];

export default function TermsScreen(): ReactElement {
  return (
    <LegalScreen
      title="Terms of use"
      headline="What you can expect from Endpin."
      sections={SECTIONS}
    />
  );
}
