import { CONTENT_RULES } from './contentRules';
import type { LegalDocument } from './legalDocument';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS } from './terms';

const DOCUMENTS = { terms: TERMS, privacy: PRIVACY_POLICY, 'content-rules': CONTENT_RULES };

export type LegalDocumentName = keyof typeof DOCUMENTS;

export function findLegalDocument(name: string): LegalDocument | undefined {
  return Object.entries(DOCUMENTS).find(([documentName]) => documentName === name)?.[1];
}
