import { caravanFromTemplate, findTemplate } from '@caravan/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, signedInStore } from '../../../../test/render';
import { saveRecord } from '@/store/records';
import { MeasureLoadScreen } from './MeasureLoadScreen';

/** 40 kg on the empty nose, and a plan that adds 15 kg to it. */
async function openPacked({ namesPlan }) {
  const store = await signedInStore();
  const eriba = caravanFromTemplate(findTemplate('eriba-touring-530'));
  const caravanId = saveRecord('caravan', {
    ...eriba,
    emptyTongueKg: 40,
    axleToCouplingMm: 4000,
    zones: eriba.zones.map((zone) => (zone.code === 'Z1' ? { ...zone, xMm: 3000 } : zone)),
  });
  const planId = saveRecord('loadPlan', { caravanId, name: 'Summer' });
  saveRecord('loadItem', { planId, zone: 'Z1', name: 'Gas', massKg: 20, qty: 1 });
  saveRecord('loadItem', { planId, zone: 'Z1', name: 'Bikes', massKg: 50, qty: 1, place: 'car' });
  renderScreen(MeasureLoadScreen, { store, params: { caravanId, ...(namesPlan && { planId }) } });
  fireEvent.changeText(screen.getByLabelText('Measured tongue load'), '70');
}

test('what is on board is taken off the reading, and what is in the car is not', async () => {
  await openPacked({ namesPlan: true });
  expect(await screen.findByText(/Empty tongue load: 40\skg → 55\skg/)).toBeTruthy();
});

test('with plans to choose from, it never guesses what is on board', async () => {
  await openPacked({ namesPlan: false });
  fireEvent.press(screen.getByText('Correct my figures'));
  expect(await screen.findByText('This is required.')).toBeTruthy();
});
