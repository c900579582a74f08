import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';

export default function NotFoundRoute(): ReactElement {
  return (
    <NotFoundScreen title="Page not found" message="That link doesn’t lead anywhere in Endpin." />
  );
}
