import { useAppSelector } from '@/hooks/app/useStore';
import { selectSites } from '@/store/selectors';

/** The site that a new record starts with: `preferredSiteId`, or else the only site. */
export function useDefaultSiteId(
  preferredSiteId: null | string | undefined,
): string {
  const [firstSite, secondSite] = useAppSelector(selectSites);
  return preferredSiteId ?? (firstSite && !secondSite ? firstSite.id : '');
}
