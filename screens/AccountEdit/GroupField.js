// The group's name, with the existing groups one tap away.
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../components/ChoiceChips.js';
import { FormField } from '../../components/FormField.js';
import { Column } from '../../components/Layout.js';
import { countGroups } from '../../core/accounts/listing.js';
import { useAccounts } from '../../hooks/useCoreState.js';
import { setFormValues } from '../../utils/forms.js';

export function GroupField({ form }) {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const groups = useMemo(() => countGroups(accounts), [accounts]);
  const currentGroup = useWatch({ control: form.control, name: 'group' });

  return (
    <Column gap="sm">
      <FormField control={form.control} name="group" autoCapitalize="words" />
      {groups.length > 0 && (
        <ChoiceChips
          scrolls
          label={t('edit.existingGroups')}
          options={groups.map(({ name }) => ({ value: name, label: name }))}
          selectedValue={currentGroup}
          onSelect={(group) => setFormValues(form, { group: group === currentGroup ? '' : group })}
        />
      )}
    </Column>
  );
}
