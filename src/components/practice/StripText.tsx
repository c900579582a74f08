import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '../ui/AppText';

/** The largest scale at which two lines fit the status strip's fixed height. */
const MAX_FONT_SCALE = 1.3;

export function StripText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
