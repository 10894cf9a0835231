import { useAppSelector } from '@/store';

export function useUserId(): string | undefined {
  return useAppSelector((state) => state.session.user?.id);
}
