import path from 'node:path';
import { parseArgs } from 'node:util';

import { LOCAL_DIRECTORY } from '../../../dev/stack/paths';

const HEIGHTS_BY_WIDTH: Record<string, number> = {
  320: 568,
  390: 844,
  430: 932,
};
const THEMES = ['dark', 'light'] as const;

/** Parses SCREENSHOT_ARGS, through which run.ts passes its arguments to the workers. */
export function getScreenshotOptions() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    args: JSON.parse(process.env.SCREENSHOT_ARGS ?? '[]'),
    options: {
      'large-text': { default: false, type: 'boolean' },
      theme: { type: 'string' },
      width: { default: '390', type: 'string' },
    },
  });
  const height = HEIGHTS_BY_WIDTH[values.width];
  if (!height) {
    throw new Error(`--width must be 320, 390 or 430, not ${values.width}.`);
  }
  const themes = THEMES.filter((theme) => (values.theme ?? theme) === theme);
  if (themes.length === 0) {
    throw new Error(`--theme must be dark or light, not ${values.theme}.`);
  }
  const variant = values['large-text']
    ? `${values.width}-large-text`
    : values.width;
  return {
    fontScale: values['large-text'] ? 2 : 1,
    nameFilter: positionals.join('|'),
    outputDirectory: path.join(LOCAL_DIRECTORY, 'screenshots', variant),
    themes,
    viewport: { height, width: Number(values.width) },
  };
}
