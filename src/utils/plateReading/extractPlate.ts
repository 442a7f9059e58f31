import type { TextLine } from '@/device/camera';

import { listCandidates, type Candidate } from './candidates';
import { hasDigit } from './captions';
import type { Frame } from './layout';
import { GAP_MISMATCH_COST } from './matchFormat';

export interface PlateReading {
  /** The indexes in `plate` of the characters that its format does not allow. */
  doubtfulIndexes: number[];
  /** The plate's position in the photo. */
  frame: Frame | null;
  needsConfirmation: boolean;
  /** The text as it was read, normalised and never corrected. */
  plate: string | null;
  /** The likely correction, or else another plate in the photo. */
  suggestion: string | null;
}

const MIN_TEXT_HEIGHT_PX = 20;
const MAX_FRAGMENT_LENGTH = 6;

/** Half of a plate, such as "LK67", can pass for a short German one with its gaps missing. */
function isWholeKnownFormat({ match, plate }: Candidate): boolean {
  return (
    match !== null &&
    (match.cost < GAP_MISMATCH_COST || plate.length > MAX_FRAGMENT_LENGTH)
  );
}

/** The height, relative to the chosen plate, from which `candidate` competes with it. */
function getCompetingHeightRatio({ match, plate }: Candidate): number {
  if (match) {
    return 0.6;
  }
  return hasDigit(plate) ? 0.9 : 2.5;
}

function isCompeting(candidate: Candidate, best: Candidate): boolean {
  return (
    !best.plate.includes(candidate.plate) &&
    !candidate.words.some((word) => best.words.includes(word)) &&
    candidate.textHeight >= best.textHeight * getCompetingHeightRatio(candidate)
  );
}

/** Chooses the plate among recognised `lines`, which carry no confidence of their own. */
export function extractPlate(lines: readonly TextLine[]): PlateReading {
  const candidates = listCandidates(lines);
  const [best] = candidates;
  if (!best) {
    return {
      doubtfulIndexes: [],
      frame: null,
      needsConfirmation: true,
      plate: null,
      suggestion: null,
    };
  }
  const { frame, hasOmission, match, plate, textHeight } = best;
  const competitor = candidates.find((other) => isCompeting(other, best));
  const correction =
    match && match.correctedPlate !== plate ? match.correctedPlate : null;
  return {
    doubtfulIndexes: match?.doubtfulIndexes ?? [],
    frame,
    needsConfirmation:
      !isWholeKnownFormat(best) ||
      correction !== null ||
      competitor !== undefined ||
      hasOmission ||
      textHeight < MIN_TEXT_HEIGHT_PX,
    plate,
    suggestion: correction ?? (competitor?.match ? competitor.plate : null),
  };
}
