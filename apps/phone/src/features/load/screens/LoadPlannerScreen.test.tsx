import { zoneCodes } from '@caravan/schema';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderScreen, signedInStore } from '../../../../test/render';
import { deleteRecord, derivedId, saveRecord, updateRecord } from '@/store/records';
import { LoadPlannerScreen } from './LoadPlannerScreen';

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const expectIn = (testID, words) =>
  expect(screen.getByTestId(testID)).toHaveTextContent(words, { exact: false });
const item = (name, zone, massKg, rest = {}) => ({ name, zone, massKg, qty: 1, ...rest });
const tank = { kind: 'tank', name: 'Fresh water', massKg: 40, usual: 40, spot: 'middle' };

async function openPlanner({ items = [], fittings = [], ...figures } = {}) {
  const store = await signedInStore();
  const caravanId = saveRecord('caravan', {
    name: 'Van',
    layout: 'open',
    zones: [3000, 1000, 1000, 0, 0, -1500, -1500].map((xMm, index) => {
      return {
        code: zoneCodes[index],
        label: '',
        xMm,
        yMm: index && (index % 2 ? 50 : -50),
        polygon: [],
      };
    }),
    lengthMm: 5500,
    widthMm: 2300,
    axleToCouplingMm: 4000,
    emptyMassKg: 1200,
    gvmKg: 1500,
    emptyTongueKg: 60,
    carMaxTongueKg: 75,
    couplingMaxTongueKg: 100,
    ...figures,
  });
  const planId = items.length > 0 && saveRecord('loadPlan', { caravanId, name: 'Summer' });
  for (const data of items) saveRecord('loadItem', { ...data, planId });
  for (const data of fittings) saveRecord('fitting', { ...data, caravanId });
  renderScreen(LoadPlannerScreen, { store });
  const table = (type) => store.getState().records.tables[type];
  return { caravanId, planId, table };
}

function packKit() {
  press('Starter kits');
  press(/Just the essentials/);
}

describe('the figures', () => {
  test('agree with each other and round to the safe side', async () => {
    await openPlanner({ emptyTongueKg: 75.24, emptyMassKg: 1293.5 });
    expectIn('load-panel', /limit 75\skg76\skgNose 1\skg too heavy/);
    expectIn('total-mass', /1294\skg 206 left/);
    await openPlanner({ items: [item('Food', 'Z4', 310.4)] });
    expectIn('load-panel', /11\skg overloaded/);
    expectIn('advice-bar', /Reduce load by 11\skg/);
  });

  test('announce a change of status, and not of kilograms', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const { caravanId } = await openPlanner();
    announce.mockClear();
    for (const emptyTongueKg of [62, 80, 82, 60]) {
      act(() => updateRecord('caravan', caravanId, { emptyTongueKg }));
    }
    expect(announce.mock.calls.flat()).toEqual([
      'Tongue load 80\u00a0kg · Nose 5\u00a0kg too heavy',
      'Tongue load 60\u00a0kg · In the green',
    ]);
  });

  test('leave what the car may still tow, if that is less, and never pass an unknown car', async () => {
    await openPlanner({ towCar: { towingLimitKg: 1250 } });
    expectIn('total-mass', '50 left');
    expectIn('outfit-limit', 'Not checked');
  });

  test.each([
    [['emptyTongueKg'], /about 60\skgLooks fine: weigh the nose/, 'Weigh it'],
    [['carMaxTongueKg'], /assumed limit 75\skg60\skgLooks fine: check the limit/, 'Enter limit'],
    [[], /limit 75\skg60\skgIn the green/, 'Pack'],
  ])('with the guesses %p name the next step', async (estimates, panel, action) => {
    await openPlanner({ estimates, items: [item('Food', 'Z4', 5)] });
    expectIn('load-panel', panel);
    expectIn('advice-bar', 'Nothing to move');
    expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
  });

  test('give Plans the verdict of the planner', async () => {
    const towCar = { gvmKg: 2500, licence: 'B' };
    await openPlanner({ towCar, items: [item('Food', 'Z4', 5)] });
    expectIn('load-panel', 'Not legal to tow');
    press('Plans');
    expect(screen.getByRole('radio', { name: /Summer/ })).toHaveTextContent(/Not legal to tow/);
  });
});

describe('advice', () => {
  const heavyNose = { emptyTongueKg: 70, items: [item('Crate', 'Z2', 18), item('Box', 'Z3', 17)] };

  test('that is refused gives way to the next best, until it is allowed again', async () => {
    const { table } = await openPlanner(heavyNose);
    const refused = within(screen.getByTestId('advice-bar')).queryByText(/Crate/) ? 'Crate' : 'Box';
    press('Not that one');
    expect(screen.getByTestId('advice-bar')).not.toHaveTextContent(refused, { exact: false });
    expect(table('loadItem').find(({ name }) => name === refused).declined).toEqual(['move']);

    fireEvent.press(screen.getByTestId(`chip-${refused}`));
    press('Allow again');
    expectIn('advice-bar', refused);
  });

  test('leaves an item alone after one tap on Fixed', async () => {
    await openPlanner(heavyNose);
    fireEvent.press(screen.getByTestId('chip-Crate'));
    press('Fixed', 'radio');
    expectIn('advice-bar', 'Box →');
  });

  test('for an overload drains first, and each line has its own way out', async () => {
    const items = [
      item('Kayak', 'Z4', 30),
      item('Anvil', 'Z5', 25),
      item('Safe', 'Z4', 295, { pinned: true }),
    ];
    const { table } = await openPlanner({ items, fittings: [tank], emptyTongueKg: 65 });
    press('See steps');
    const [water, first] = screen.getAllByTestId('step');
    expect(water).toHaveTextContent(/Drain 40\sl/);
    fireEvent.press(within(first).getByRole('radio', { name: 'Home' }));
    press('Apply all');
    expect(
      table('loadItem')
        .map(({ place }) => place)
        .sort(),
    ).toEqual(['car', 'caravan', 'home']);
    expectIn('total-mass', /1495\skg/);
    press('Undo');
    expectIn('total-mass', /1590\skg/);
  });

  test('as steps can be unticked, and lapses once the load has outgrown it', async () => {
    const items = ['A', 'B', 'C'].map((name) => item(name, 'Z1', 15));
    const { planId } = await openPlanner({ items, carMaxTongueKg: 78 });
    press('Balance for me');
    const tick = () => fireEvent.press(screen.getAllByRole('checkbox')[0]);
    tick();
    expectIn('advice-bar', 'Step 2 of 2');
    tick();
    expectIn('tongue-load', /94\skg/);
    press('Close');
    expectIn('advice-bar', 'Step 1 of 2');
    act(() => void saveRecord('loadItem', { ...item('Anvil', 'Z1', 60), planId }));
    expect(screen.getByTestId('advice-bar')).not.toHaveTextContent(/Step \d/);
  });

  test('offers the steadiest packing beside the fewest moves, and it calms the sway', async () => {
    const items = [
      item('Awning', 'Z1', 40),
      item('Tools', 'Z1', 35),
      item('Crate', 'Z1', 20),
      item('Beer', 'Z6', 70),
      item('Books', 'Z7', 70),
    ];
    await openPlanner({ items });
    expectIn('sway', 'Poor');
    fireEvent.press(screen.getByTestId('advice-words'));
    fireEvent.press(screen.getAllByRole('button', { name: 'Balance for me' }).at(-1));
    expect(screen.getAllByTestId('step')).toHaveLength(1);

    press('Steadiest', 'radio');
    expect(screen.getAllByTestId('step').length).toBeGreaterThan(1);
    const promised = within(screen.getByTestId('outcome')).getByText(/^Then/).props.children;
    press('Apply all');
    expectIn('tongue-load', /nose (\d+)/.exec(promised)[1]);
    expectIn('load-panel', 'In the green');
    expectIn('sway', 'Fair');
  });

  test('catches up with what was added while the catalogue covered it', async () => {
    await openPlanner({ items: [item('Food', 'Z4', 5)] });
    press('Add items');
    for (let count = 0; count < 10; count++) press('Add Awning');
    press('Close');
    expectIn('chip-Awning', '10 × Awning');
    expectIn('advice-bar', /Reduce load by 25\skg/);
  });
});

describe('adding', () => {
  test('twice from a search adds two of the same', async () => {
    const { table } = await openPlanner();
    press('Add items');
    fireEvent.changeText(screen.getByLabelText('Name'), 'camping chair');
    for (let count = 0; count < 2; count++)
      fireEvent.press(screen.getAllByRole('button', { name: /^Add (?!items)/ })[0]);
    expect(table('loadItem')).toMatchObject([{ name: 'Camping chair', qty: 2 }]);
  });

  test('an item of one’s own says where it went', async () => {
    await openPlanner();
    press('Add items');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Guitar');
    fireEvent.changeText(screen.getByLabelText('Mass of one'), '4');
    press(/^Add to:/);
    expect(await screen.findByText(/^Guitar → .*left$/)).toBeOnTheScreen();
  });
});

describe('plans', () => {
  test('set their own tank level, and a new one keeps what is on board', async () => {
    await openPlanner({ fittings: [tank] });
    fireEvent.press(screen.getByTestId('on-board'));
    press('¼', 'radio');
    press('More: Fresh water');
    expectIn('total-mass', /1211\skg/);
    press('Close');
    press('Plans');
    press('New plan');
    fireEvent.changeText(screen.getByLabelText('Plan name'), 'Autumn');
    press('Save');
    await screen.findByText('Autumn');
    expectIn('total-mass', /1240\skg/);
  });

  test('offer to hand packed gas over to the caravan, with the same figures', async () => {
    const { table } = await openPlanner({ items: [item('Gas, 11 kg steel bottle', 'Z1', 24)] });
    press(/Move 1 item here/);
    press('Move to the caravan');
    expect([table('loadItem').length, table('fitting').length]).toEqual([0, 1]);
    expectIn('tongue-load', /78\skg/);
  });

  test('keep the load of a weighing from 0.2.0 before packing changes it', async () => {
    const { caravanId, table } = await openPlanner({
      measurement: { date: '2026-07-02', tongueKg: 66 },
      items: [item('Crate', 'Z2', 24)],
    });
    expect(table('weighing')).toMatchObject([{ tongueKg: 66, planName: 'Summer' }]);
    act(() => updateRecord('caravan', caravanId, { axleToCouplingMm: 6000 }));
    expectIn('tongue-load', /66\skg/);
  });

  test('begin with the first edit, under an id that every device derives', async () => {
    const { caravanId, table } = await openPlanner();
    expect(table('loadPlan')).toEqual([]);
    packKit();
    expect(table('loadPlan')).toMatchObject([
      { id: derivedId(caravanId, 'first-plan'), name: 'My load' },
    ]);
    press('Undo');
    expect(table('loadItem')).toEqual([]);
  });

  test('go on after another device has deleted the last one', async () => {
    const { caravanId, table } = await openPlanner();
    packKit();
    act(() => deleteRecord('loadPlan', derivedId(caravanId, 'first-plan')));
    packKit();
    expect(table('loadPlan')).toHaveLength(1);
    expect(table('loadItem').length).toBeGreaterThan(5);
  });
});
