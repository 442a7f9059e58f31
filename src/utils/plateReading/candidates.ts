import type { TextLine } from '@/device/camera';

import { hasDigit, isDecoration, removeCaptions, type Word } from './captions';
import { clusterLines, mergeFrames, type Frame } from './layout';
import { matchFormat, type FormatMatch } from './matchFormat';
import {
  convertToUpperCase,
  MAX_PLATE_LENGTH,
  normalisePlate,
  removeSeparators,
} from './plateText';

/** Consecutive words that make a valid plate. */
export interface Candidate {
  frame: Frame;
  /** Adjacent text or a symbol was left out, and may belong to the plate. */
  hasOmission: boolean;
  match: FormatMatch | null;
  plate: string;
  score: number;
  textHeight: number;
  words: Word[];
}

// These bound the work on a photo of a page of text.
const MAX_LINE_COUNT = 40;
const MAX_WORDS_PER_LINE = 12;

const WORD = /[\p{L}\p{Nd}]+/gu;
/** Bolts, seals and the plate's edge are read as dots and quotes. Other symbols may be characters. */
const SUSPICIOUS_SYMBOL = /[^\p{L}\p{Nd}.,:;·•°'"‘’]/u;

const COST_WEIGHT = 0.2;
const UNKNOWN_FORMAT_WEIGHT = 0.5;
const LETTERS_ONLY_WEIGHT = 0.25;
const PARTIAL_LINE_WEIGHT = 0.5;

function splitLine(line: TextLine): Word[] {
  const texts = convertToUpperCase(line.text).match(WORD) ?? [];
  return removeCaptions(texts.slice(0, MAX_WORDS_PER_LINE)).map((text) => ({
    line,
    text,
  }));
}

function hasSuspiciousSymbol({ text }: TextLine): boolean {
  return SUSPICIOUS_SYMBOL.test(convertToUpperCase(removeSeparators(text)));
}

function getFormatWeight(plate: string, match: FormatMatch | null): number {
  if (match) {
    const weight = 1 - COST_WEIGHT * Math.max(match.cost, 0);
    return Math.max(weight, UNKNOWN_FORMAT_WEIGHT);
  }
  return hasDigit(plate) ? UNKNOWN_FORMAT_WEIGHT : LETTERS_ONLY_WEIGHT;
}

function createCandidate(words: Word[], cluster: Word[]): Candidate | null {
  const texts = words.map(({ text }) => text);
  const plate = normalisePlate(texts.join(''));
  if (plate === null) {
    return null;
  }
  const match = matchFormat(texts);
  const lines = words.map(({ line }) => line);
  const omittedWords = cluster.filter(
    (word) =>
      !words.includes(word) && !(match && isDecoration(word, match.country)),
  );
  const isPartialLine = omittedWords.some(({ line }) => lines.includes(line));
  const textHeight = Math.min(...lines.map(({ frame }) => frame.height));
  return {
    frame: mergeFrames(lines.map(({ frame }) => frame)),
    hasOmission: omittedWords.length > 0 || lines.some(hasSuspiciousSymbol),
    match,
    plate,
    score:
      Math.max(textHeight, 1) *
      plate.length *
      getFormatWeight(plate, match) *
      (isPartialLine ? PARTIAL_LINE_WEIGHT : 1),
    textHeight,
    words,
  };
}

function listClusterCandidates(cluster: Word[]): Candidate[] {
  return cluster.flatMap((_, start) => {
    const words = cluster.slice(start, start + MAX_PLATE_LENGTH);
    return words.flatMap(
      (__, index) => createCandidate(words.slice(0, index + 1), cluster) ?? [],
    );
  });
}

/** Returns every possible plate in `lines`. Large, long and well-formed ones come first. */
export function listCandidates(lines: readonly TextLine[]): Candidate[] {
  const splitLines = [...lines]
    .sort((a, b) => b.frame.height - a.frame.height)
    .slice(0, MAX_LINE_COUNT)
    .map((line) => ({ frame: line.frame, words: splitLine(line) }))
    .filter(({ words }) => words.length > 0);
  return clusterLines(splitLines)
    .map((cluster) => cluster.flatMap(({ words }) => words))
    .flatMap(listClusterCandidates)
    .sort((a, b) => b.score - a.score);
}
