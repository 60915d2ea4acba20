import type { ParsedParagraph } from '../parsed-document';

// Legal text declares itself early, and a longer sample would find these phrases in chapters about copyright.
const SAMPLE_LENGTH = 4000;

const COPYRIGHT_PHRASES = [
  /(?:©|\(c\)|copyright) ?(?:by )?(?:19|20)\d\d|© ?\p{L}/u,
  /all rights reserved|tous droits réservés|alle rechte vorbehalten|todos los derechos|todos os direitos|tutti i diritti|alle rechten voorbehouden|все права защищены|版权所有|版權所有|無断転載|جميع الحقوق محفوظة/,
  /\bisbn[-: ]{1,3}\d/,
  /no part of this (?:book|publication|work)|reproduced,? (?:stored|or transmitted|in any form)/,
  /library of congress|british library|cataloging.in.publication|dépôt légal|depósito legal|deutsche nationalbibliothek/,
  /first published|first edition|printed in|published by/,
  /public domain|copyright laws|copyright restrictions/,
];

const LICENCE_PHRASES = [
  /permission is (?:hereby )?granted|hereby grants?|redistribution and use in source/,
  /is free software[;:]|logiciel libre ?[;:]|ist freie software|es software libre/,
  /under the terms of|terms of this (?:license|licence|agreement)|terms and conditions|selon les termes de/,
  /without (?:any )?warrant|no (?:other )?warrant|sans aucune garantie|disclaimer of warrant/,
  /merchantability|fitness for a particular purpose/,
  /you may (?:not )?(?:copy|distribute|reproduce|convey)|verbatim copies/,
  /should have received a copy|(?:license|licence) included with/,
  /licensed under|licenciado bajo|sous licence|lizenziert unter|is distributed under/,
  /creative ?commons|general public license|free documentation license|project gutenberg(?:™|-tm)? license/,
];

const LEGAL_WORD =
  /copyright|©|licen[cs]|lizenz|\brights\b|\bdroits\b|\brechte\b|derechos|права|permission|warrant|garant|\bliab|trademark|publish|fiction|reproduc/i;
// Shorter paragraphs on a copyright page are names, addresses and printing details.
const MIN_PROSE_LENGTH = 160;

export interface LegalPhraseCounts {
  copyright: number;
  licence: number;
}

/** Counts the distinct formulas of a copyright page and of a licence at the start of a section. */
export function countLegalPhrases(paragraphs: readonly ParsedParagraph[]): LegalPhraseCounts {
  let text = '';
  for (const paragraph of paragraphs) {
    if (text.length >= SAMPLE_LENGTH) break;
    text += ` ${paragraph.text.slice(0, SAMPLE_LENGTH)}`;
  }
  const sample = text.toLowerCase().replaceAll('\n', ' ');
  return {
    copyright: COPYRIGHT_PHRASES.filter((phrase) => phrase.test(sample)).length,
    licence: LICENCE_PHRASES.filter((phrase) => phrase.test(sample)).length,
  };
}

/** Returns the total length of the long paragraphs that say nothing about rights. */
export function measureOtherProse(paragraphs: readonly ParsedParagraph[]): number {
  return paragraphs
    .filter(({ text }) => text.length >= MIN_PROSE_LENGTH && !LEGAL_WORD.test(text))
    .reduce((sum, { text }) => sum + text.length, 0);
}
