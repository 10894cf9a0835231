import type { NumberRange } from '@caravan/rules';
import { inLanguage } from '@caravan/schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useFormat } from '@/hooks/useFormat';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & { schema: z.ZodType };

/** A form that is checked by the same schema as the server, in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): SchemaForm<Input, Output> {
  // react-hook-form changes its object in place, which React Compiler would take for no change.
  'use no memo';
  const resolver = zodResolver(schema, inLanguage(useFormat().language));
  const form = useForm<Input, unknown, Output>({ resolver, defaultValues });
  // Its first update only says that it is ready, and would draw every form twice.
  const [opened] = useState(form.formState);
  const formState = form.formState.errors === opened.errors ? opened : form.formState;
  return useMemo(() => ({ ...form, formState, schema }), [form, formState, schema]);
}

function unwrapped(schema: unknown): unknown {
  const isWrapper =
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodDefault;
  return isWrapper ? unwrapped(schema.unwrap()) : schema;
}

/** The limits that a schema sets for the number at a path such as "towCar.gvmKg". */
export function rangeAt(schema: z.ZodType, path: string): NumberRange {
  const field = path.split('.').reduce((parent, key) => {
    if (parent instanceof z.ZodArray) return unwrapped(parent.element);
    return parent instanceof z.ZodObject ? unwrapped(parent.shape[key]) : undefined;
  }, unwrapped(schema));
  if (!(field instanceof z.ZodNumber)) throw new Error(`${path} is not a number field`);
  return {
    min: field.minValue ?? -Infinity,
    max: field.maxValue ?? Infinity,
    integer: field.format?.includes('int'),
  };
}
