import { foldText } from '../text/fold';

/** A name as the bundled list is searched by it: Zürich as Zuerich, Saint-Malo as St Malo. */
export const placeKey = (name: string): string =>
  foldText(name.replace(/['’]/g, ''))
    .replace(/([aou])e/g, '$1')
    .replace(/\b(sainte?|sankt|ste)\b/g, 'st');
