import type { TodayRow } from '@/hooks/home/types';

export function useVisitorsRow(): TodayRow | null {
  return null;
}
