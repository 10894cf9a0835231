import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { type FieldPath, type FieldValues, get, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import type { SchemaForm } from '@/components/form/useSchemaForm';
import { Icon, type Glyph } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { space } from '@/theme';

interface Props<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
  /** An error in one of these opens the section, so that none is hidden. */
  fields?: readonly FieldPath<Input>[];
  icon: Glyph;
  title: string;
  detail: string;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A group of fields that folds away. */
export function Section<Input extends FieldValues, Output>({
  form,
  fields = [],
  startsOpen = false,
  children,
  ...heading
}: Props<Input, Output>) {
  // react-hook-form changes its errors in place, which React Compiler would take for no change.
  'use no memo';
  const { errors } = useFormState({ control: form.control });
  const hasError = fields.some((name) => get(errors, name) !== undefined);
  const [isOpen, setOpen] = useState(startsOpen);
  if (hasError && !isOpen) setOpen(true);
  return (
    <Card style={[styles.section, !isOpen && styles.folded]}>
      <ListRow
        {...heading}
        aria-expanded={isOpen}
        aside={<Icon glyph={isOpen ? ChevronUp : ChevronDown} tone="muted" />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, paddingTop: space.sm },
  folded: { paddingBottom: space.sm },
});
