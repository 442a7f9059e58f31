export interface Frame {
  height: number;
  left: number;
  top: number;
  width: number;
}

const MIN_HEIGHT_RATIO = 0.65;
// In line heights.
const MAX_COLUMN_GAP = 1.5;
const MAX_ROW_GAP = 0.8;

export function mergeFrames(frames: Frame[]): Frame {
  const left = Math.min(...frames.map((frame) => frame.left));
  const top = Math.min(...frames.map((frame) => frame.top));
  const right = Math.max(...frames.map((frame) => frame.left + frame.width));
  const bottom = Math.max(...frames.map((frame) => frame.top + frame.height));
  return { height: bottom - top, left, top, width: right - left };
}

/** The distance between two frames on each axis. It is negative where they overlap. */
function getGaps(a: Frame, b: Frame): { x: number; y: number } {
  const { height, width } = mergeFrames([a, b]);
  return { x: width - a.width - b.width, y: height - a.height - b.height };
}

function isSameRow(a: Frame, b: Frame): boolean {
  return getGaps(a, b).y < -Math.min(a.height, b.height) / 2;
}

function isAdjacent(a: Frame, b: Frame): boolean {
  const height = Math.max(a.height, b.height);
  if (Math.min(a.height, b.height) < height * MIN_HEIGHT_RATIO) {
    return false;
  }
  const { x, y } = getGaps(a, b);
  return isSameRow(a, b)
    ? x < height * MAX_COLUMN_GAP
    : x < 0 && y < height * MAX_ROW_GAP;
}

function compareReadingOrder(a: Frame, b: Frame): number {
  return isSameRow(a, b) ? a.left - b.left : a.top - b.top;
}

/** Groups lines of similar height that are side by side or stacked, each group in reading order. */
export function clusterLines<Line extends { frame: Frame }>(
  lines: Line[],
): Line[][] {
  let clusters: Line[][] = [];
  for (const line of lines) {
    const neighbours = clusters.filter((cluster) =>
      cluster.some(({ frame }) => isAdjacent(frame, line.frame)),
    );
    clusters = [
      ...clusters.filter((cluster) => !neighbours.includes(cluster)),
      [...neighbours.flat(), line],
    ];
  }
  return clusters.map((cluster) =>
    cluster.sort((a, b) => compareReadingOrder(a.frame, b.frame)),
  );
}
