// Compares imported content with the vault, again whenever the accounts change.
import { useCallback } from 'react';

import { useCore } from '../../contexts/CoreContext.js';
import { useAccounts } from '../../hooks/useCoreState.js';
import { useVaultQuery } from '../../hooks/useVaultQuery.js';

export function usePreview(content) {
  const { importer } = useCore();
  const readPreview = useCallback(() => importer.previewImport(content), [content, importer]);
  const { data, error } = useVaultQuery(readPreview, useAccounts());
  return { preview: data, error };
}
