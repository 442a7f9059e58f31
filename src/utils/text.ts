/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (false | null | string | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** "1 visitor" or "2 visitors". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** Admins type state names, so "lagos" on a contact must match "Lagos" on a site. */
export function isSameState(name: string | null, otherName?: string): boolean {
  return name?.toLowerCase() === otherName?.toLowerCase();
}
