/** Users see `semantic` as "Meaning" and `hybrid` as "Meaning + words". */
export type SearchMode = 'semantic' | 'hybrid';
