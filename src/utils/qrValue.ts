/** A typed code in its stored form: upper case, without spaces or dashes. */
export function normaliseQrValue(text: string): string {
  return text.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}
