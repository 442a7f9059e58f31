import { fonts } from '@/assets/theme/typography';

import { PHOTO_SIZE, PLATE_FRAME } from '../device/FakeCamera';

/** Draws the back of a car with `plateText` in `PLATE_FRAME`, as a JPEG data URI. */
export function drawPlatePhoto(plateText: string): string {
  const canvas = Object.assign(document.createElement('canvas'), PHOTO_SIZE);
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;

  function fillBox(
    fill: CanvasGradient | string,
    [left, top, width, height]: [number, number, number, number],
    radius: number,
  ): void {
    context.fillStyle = fill;
    context.beginPath();
    context.roundRect(left, top, width, height, radius);
    context.fill();
  }

  const paint = context.createLinearGradient(0, 0, 0, canvas.height);
  paint.addColorStop(0, '#5a6682');
  paint.addColorStop(1, '#1f2535');
  fillBox(paint, [0, 0, 960, 720], 0);
  fillBox('#161b29', [120, -60, 720, 150], 48);
  fillBox('#a3262f', [-40, 150, 180, 84], 28);
  fillBox('#a3262f', [820, 150, 180, 84], 28);
  fillBox('#8893ab', [300, 214, 360, 12], 6);
  fillBox('#1a1f2d', [-40, 540, 1040, 110], 40);

  const { height, left, top, width } = PLATE_FRAME;
  fillBox('#f8f9fc', [left - 14, top - 14, width + 28, height + 28], 20);
  fillBox('#151a33', [left - 8, top - 8, width + 16, height + 16], 15);
  fillBox('#f8f9fc', [left - 2, top - 2, width + 4, height + 4], 10);
  context.fillStyle = '#151a33';
  context.font = `76px ${fonts.bold}, sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(plateText, 480, top + height / 2 + 4, width - 40);

  return canvas.toDataURL('image/jpeg', 0.7);
}
