import { string } from 'yup';

import { MAX_TITLE_LENGTH } from '../music/limits';

export const titleSchema = string()
  .trim()
  .required('Give it a title.')
  .max(MAX_TITLE_LENGTH, `Keep the title to ${MAX_TITLE_LENGTH} characters.`);

/** Returns the score's own title, or else one made from `fileName`. */
export function suggestTitle(scoreTitle: string, fileName: string): string {
  const baseName = fileName.replace(/\.(midi?|kar|rmi|(music)?xml|mxl)$/i, '').replace(/_+/g, ' ');
  return truncateTitle(scoreTitle || baseName);
}

/** Cuts `text` to the longest title, without splitting a surrogate pair. */
export function truncateTitle(text: string): string {
  return text
    .slice(0, MAX_TITLE_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}
