import { caravanSchema, settingsId } from '@caravan/schema';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { renderScreen, signedInStore } from '../../../test/render';
import { saveRecord } from '@/store/records';
import { Button } from '../Button';
import { FormNumber } from './FormFields';
import { useSchemaForm } from './useSchemaForm';

const schema = z.object({ emptyMassKg: caravanSchema.shape.emptyMassKg });

async function submitMass(text, units = 'metric') {
  const saved = jest.fn();
  function MassForm() {
    const form = useSchemaForm(schema, { emptyMassKg: 1234 });
    return (
      <>
        <FormNumber form={form} name="emptyMassKg" label="Empty mass" quantity="mass" />
        <Button label="Save" onPress={form.handleSubmit(({ emptyMassKg }) => saved(emptyMassKg))} />
      </>
    );
  }
  const store = await signedInStore();
  saveRecord('settings', { units }, settingsId);
  renderScreen(MassForm, { store });
  if (text !== undefined) fireEvent.changeText(screen.getByLabelText('Empty mass'), text);
  await act(async () => fireEvent.press(screen.getByText('Save')));
  return saved.mock.calls[0]?.[0];
}

test.each([
  ['1.350', 'metric', 1350],
  ['1350,5', 'metric', 1350.5],
  ['3000', 'imperial', 1360.77711],
  [undefined, 'imperial', 1234],
])('%p in %s units is saved as %p kg', async (text, units, kg) => {
  expect(await submitMass(text, units)).toBe(kg);
});

test.each([
  ['12', 'metric', 'Enter a value from 100 to 10000 kg.'],
  ['12', 'imperial', 'Enter a value from 220.5 to 22046.2 lb.'],
  ['heavy', 'metric', 'Enter a number, such as 12.5 or 1350.'],
  ['', 'metric', 'This is required.'],
])('%p in %s units gets a message in place', async (text, units, message) => {
  expect(await submitMass(text, units)).toBeUndefined();
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Empty mass')).toHaveDisplayValue(text);
});

test('a form is the same object until something is entered', async () => {
  const seen = new Map();
  function MassForm() {
    const form = useSchemaForm(schema, { emptyMassKg: 1234 });
    seen.set(form, form.formState.isDirty);
    return <FormNumber form={form} name="emptyMassKg" label="Empty mass" quantity="mass" />;
  }
  renderScreen(MassForm, { store: await signedInStore() });
  await act(async () => fireEvent.changeText(screen.getByLabelText('Empty mass'), '1300'));
  expect([...seen.values()]).toEqual([false, true]);
});
