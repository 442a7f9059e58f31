import type { Option } from '@/components/molecules/option';
import {
  CATEGORY_LABELS,
  SEVERITY_LABELS,
  STATUS_LABELS,
} from '@/data/labels/incidents';
import type { Site } from '@/data/services/sites';

function buildOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    label: labels[value],
    value,
  }));
}

export const CATEGORY_OPTIONS = buildOptions(CATEGORY_LABELS);
export const SEVERITY_OPTIONS = buildOptions(SEVERITY_LABELS);
export const STATUS_FILTER_OPTIONS = buildOptions({
  active: 'Not closed',
  ...STATUS_LABELS,
});
export const SCOPE_OPTIONS = buildOptions({
  mine: 'Mine',
  assigned: 'Assigned to me',
  all: 'All',
});

export function buildSiteOptions(sites: Site[]): Option[] {
  return sites.map(({ id, name }) => ({ label: name, value: id }));
}
