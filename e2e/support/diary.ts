import { pushRecords } from '@caravan/testkit';
import { button, expect, openAs, openTab } from './fixtures';
import { plainCaravan } from './records';

export const textField = (page) => page.getByRole('textbox', { name: 'What happened' });
export const entryCard = (page, hasText) =>
  page.getByTestId('entry').filter({ hasText, visible: true });

export async function seedTrip(server, account, title = 'Lake Garda') {
  const trip = { type: 'trip', data: { title, startDate: '2026-06-01' } };
  return (await pushRecords(server, account, [trip, plainCaravan()]))[0];
}

export async function openTrip(page, title = 'Lake Garda') {
  await openTab(page, 'Diary');
  await button(page, new RegExp(`^${title}`)).click();
  await expect(button(page, 'Edit trip')).toBeVisible();
}

export async function openTripAs(page, server, account, title?) {
  await openAs(page, server, account);
  await openTrip(page, title);
}

/** A winding drive south from Munich, one point a second. */
export function gpxFile(count) {
  const points = Array.from({ length: count }, (_, step) => {
    const [lat, lon] = [48.1 - (2.6 * step) / count, 11.5 + 0.3 * Math.sin((9 * step) / count)];
    const time = new Date(Date.UTC(2026, 5, 1) + step * 1000).toISOString();
    return `<trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"><time>${time}</time></trkpt>`;
  });
  return `<gpx><trk><trkseg>${points.join('\n')}</trkseg></trk></gpx>`;
}

export async function importGpx(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import GPX').click();
  await (
    await chooser
  ).setFiles({ name: 'drive.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(text) });
}
