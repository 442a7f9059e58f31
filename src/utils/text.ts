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
