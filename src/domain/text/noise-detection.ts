import type { ParsedSection } from '../parsed-document';
import { classifyNoiseHeading, type NoiseKind } from './noise-headings';

export function detectNoise(section: ParsedSection): NoiseKind | null {
  return classifyNoiseHeading(section.heading);
}
