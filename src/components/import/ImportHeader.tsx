import type { ReactElement } from 'react';

import { ScreenHeader } from '../ui/ScreenHeader';

export function ImportHeader({ fileName }: { fileName?: string }): ReactElement {
  return <ScreenHeader exitKind="close" title="Import review" subtitle={fileName} />;
}
