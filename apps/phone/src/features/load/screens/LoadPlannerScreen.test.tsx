import { caravanFromTemplate, caravanTemplates } from '@caravan/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderScreen, signedInStore } from '../../../../test/render';
import { deleteRecord, derivedId, saveRecord, updateRecord } from '@/store/records';
import { LoadPlannerScreen } from './LoadPlannerScreen';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openPlanner(figures = {}) {
  const store = await signedInStore();
  const caravanId = saveRecord('caravan', {
    ...caravanFromTemplate(caravanTemplates[0]),
    emptyMassKg: 1200,
    gvmKg: 1500,
    emptyTongueKg: 60,
    carMaxTongueKg: 75,
    ...figures,
  });
  renderScreen(LoadPlannerScreen, { store });
  const table = (type) => store.getState().records.tables[type];
  return { caravanId, firstPlanId: derivedId(caravanId, 'first-plan'), table };
}

function packKit() {
  press('Starter kits');
  press(/Just the essentials/);
}

test('a load just over the limit never reads as on it', async () => {
  await openPlanner({ emptyTongueKg: 75.24 });
  expect(screen.getByTestId('tongue-load')).toHaveTextContent('75.2 kg');
  expect(screen.getByText('0.3 kg too heavy')).toBeOnTheScreen();
});

test('a change of status is announced, and a change of kilograms is not', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { caravanId } = await openPlanner();
  announce.mockClear();
  for (const emptyTongueKg of [62, 80, 82, 60]) {
    act(() => updateRecord('caravan', caravanId, { emptyTongueKg }));
  }
  expect(announce.mock.calls.flat()).toEqual([
    'Tongue load 80\u00a0kg · 5\u00a0kg too heavy',
    'Tongue load 60\u00a0kg · In the green',
  ]);
});

test('the payload left is what the car may still tow, if that is less', async () => {
  await openPlanner({ towCar: { towingLimitKg: 1250 } });
  expect(screen.getByText('50 kg left')).toBeOnTheScreen();
  await openPlanner({ towCar: { towingLimitKg: 1150 } });
  expect(screen.getByText('car may tow 1150 kg')).toBeOnTheScreen();
  press('Balance for me');
  expect(await screen.findByText(/heavier than the car may tow/)).toBeOnTheScreen();
});

test('a nose under the legal minimum says so', async () => {
  await openPlanner({ emptyTongueKg: 20 });
  expect(screen.getByText('Below the German legal minimum of 25 kg.')).toBeOnTheScreen();
});

test('a figure built on guesses says so, and one that is weighed does not', async () => {
  await openPlanner();
  expect(screen.getByText('Tongue load · estimate')).toBeOnTheScreen();
  await openPlanner({ estimates: ['carMaxTongueKg'] });
  expect(screen.getByText('Tongue load')).toBeOnTheScreen();
  expect(screen.getByText('assumed limit 75 kg')).toBeOnTheScreen();
});

test.each([
  [{ emptyTongueKg: 80 }, true],
  [{ emptyMassKg: 1790, gvmKg: 2000 }, true],
  [{}, false],
  [{ emptyTongueKg: 80, estimates: [] }, false],
])('with %p, asking for the real limit is %p', async (figures, asks) => {
  await openPlanner(figures);
  expect(screen.queryByText('Enter the limit on your towbar') !== null).toBe(asks);
});

test('the first plan is stored with the first edit, under an id that every device derives', async () => {
  const { firstPlanId, table } = await openPlanner();
  expect(table('loadPlan')).toEqual([]);
  packKit();
  expect(table('loadPlan')).toMatchObject([{ id: firstPlanId, name: 'My load' }]);
  press('Undo');
  expect(table('loadItem')).toEqual([]);
});

test('packing goes on after another device has deleted the last plan', async () => {
  const { firstPlanId, table } = await openPlanner();
  packKit();
  act(() => deleteRecord('loadPlan', firstPlanId));
  packKit();
  expect(table('loadPlan')).toHaveLength(1);
  expect(table('loadItem').length).toBeGreaterThan(5);
});
