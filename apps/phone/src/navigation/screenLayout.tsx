import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Loading } from '@/components/Loading';
import { useAppSelector } from '@/store';

function WithAllRecords({ children }: PropsWithChildren) {
  return useAppSelector((state) => state.records.allLoaded) ? children : <Loading />;
}

/** Every screen gets its own error boundary, and all but Home wait for the stored records. */
export function screenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}) {
  const opensAtOnce = route.name === 'Tabs' || route.name === 'Home';
  return (
    <ErrorBoundary>
      {opensAtOnce ? children : <WithAllRecords>{children}</WithAllRecords>}
    </ErrorBoundary>
  );
}
