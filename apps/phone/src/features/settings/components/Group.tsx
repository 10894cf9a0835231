import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, PropsWithChildren } from 'react';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

export function Group({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Card>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

export function LinkRow(props: ComponentProps<typeof ListRow>) {
  return <ListRow aside={<Icon glyph={ChevronRight} tone="muted" />} {...props} />;
}
