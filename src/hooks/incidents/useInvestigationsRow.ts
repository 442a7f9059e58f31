import type { TodayRow } from '@/hooks/home/types';

export function useInvestigationsRow(): TodayRow | null {
  return null;
}
