import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { useSchemaForm } from './useSchemaForm';

const schema = z.object({ name: z.string().min(1) });

test('a form shows its present state, also to compiled callers', async () => {
  function useStatus() {
    const form = useSchemaForm(schema, { name: 'Van' });
    return { form, isDirty: form.formState.isDirty, wrong: Object.keys(form.formState.errors) };
  }
  const { result } = renderHook(useStatus);
  expect(result.current).toMatchObject({ isDirty: false, wrong: [] });

  await act(async () =>
    result.current.form.setValue('name', '', { shouldDirty: true, shouldValidate: true }),
  );
  expect(result.current).toMatchObject({ isDirty: true, wrong: ['name'] });
});
