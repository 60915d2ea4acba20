import { router } from 'expo-router';
import type { SectionLink } from '../../use-cases/chunk-edits/get-section-chunks';

/** Replaces the editor, so that Back still leads to the screen that opened it. */
export function openSection(section: SectionLink): void {
  router.replace(`/section/${section.id}`);
}
