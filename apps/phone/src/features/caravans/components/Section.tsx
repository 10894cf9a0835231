import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, type Glyph } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { space } from '@/theme';

interface Props {
  icon: Glyph;
  title: string;
  detail: string;
  startsOpen?: boolean;
  /** Opens the section, so that no error is hidden. */
  hasError?: boolean;
  children: ReactNode;
}

/** A group of fields that folds away. */
export function Section({ startsOpen = false, hasError, children, ...heading }: Props) {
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
