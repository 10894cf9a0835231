import { carFigures } from '@caravan/schema';
import { caravanFromTemplate, findTemplate, usualFitting, usualFittings } from '../src';

export const knaus = { ...caravanFromTemplate(findTemplate('knaus-sudwind-500-fu')), id: 'van' };

export function fitting(catalogueId, fields = {}) {
  const entry = usualFittings.find(({ id }) => id === catalogueId);
  return { ...usualFitting(entry, 'europe', 'en'), id: catalogueId, caravanId: 'van', ...fields };
}

export const car = (id, figures = {}) => ({ ...carFigures.parse(figures), id, name: id });

export const recordsOf = (fields = {}) => ({
  caravan: knaus,
  fittings: [],
  weighings: [],
  cars: [],
  ...fields,
});
