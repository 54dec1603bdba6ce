import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useWorkspaceSession } from '../auth/contexts';
import { contactImportOf, type ContactImport, type ImportState } from '../state/contact-import';

export function useContactImport(): [ImportState, ContactImport] {
  const importer = contactImportOf(useWorkspaceSession());
  useEffect(() => importer.reset, [importer]);
  return [useStore(importer.store), importer];
}
