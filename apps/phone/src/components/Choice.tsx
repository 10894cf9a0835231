import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { Labelled } from './form/Labelled';
import { Row } from './Row';

export interface ChoiceProps<Value> {
  label: string;
  /** Leaves the label to screen readers, where the options explain themselves. */
  hideLabel?: boolean;
  /** At most two options in a line, where one would be left on its own. */
  paired?: boolean;
  hint?: string;
  error?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few options. */
export function Choice<Value>({
  label,
  hideLabel,
  paired,
  hint,
  error,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Labelled label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option, index) => (
          <Chip
            key={index}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={paired ? styles.half : styles.option}
          />
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexShrink: 1 },
  half: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
