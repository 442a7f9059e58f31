import { useAppSelector } from '@/hooks/app/useStore';
import { selectSites } from '@/store/selectors';

/** The site that a new record starts with: the list's filter, or else the only site. */
export function useDefaultSiteId(filteredSiteId: string | undefined): string {
  const [firstSite, secondSite] = useAppSelector(selectSites);
  return filteredSiteId ?? (firstSite && !secondSite ? firstSite.id : '');
}
