// The entries of a preview that are named one by one: left out, incomplete, differing or paired.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '../../components/ChoiceChips.js';
import { ListCard, SectionedList } from '../../components/List.js';
import { Row } from '../../components/Row.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { SPACE } from '../../constants/theme.js';
import { describeError } from '../../utils/describeError.js';
import { getAccountName, joinDetails } from '../../utils/formatText.js';

const ALL_CHOICES = ['combine', 'keepBoth', 'skip'];

/** One set of chips for one conflict or for many. A choice applies to the conflicts that allow it. */
function ConflictCard({ label, description, conflicts, choices, onChoose }) {
  const { t } = useTranslation();
  const listApplicable = (choice) =>
    conflicts.filter((conflict) => conflict.choices.includes(choice));
  const offeredChoices = ALL_CHOICES.filter((choice) => listApplicable(choice).length > 0);
  const sharedChoice = offeredChoices.find((choice) =>
    conflicts.every(({ id, defaultChoice }) => (choices[id] ?? defaultChoice) === choice),
  );

  return (
    <ListCard>
      <Row label={label} description={description} />
      <View style={styles.chips}>
        <ChoiceChips
          label={label}
          options={offeredChoices.map((value) => ({ value, label: t(`import.choices.${value}`) }))}
          selectedValue={sharedChoice}
          onSelect={(choice) =>
            onChoose(Object.fromEntries(listApplicable(choice).map(({ id }) => [id, choice])))
          }
        />
      </View>
    </ListCard>
  );
}

export function PreviewList({ preview, mode, choices, onChoose, header }) {
  const { t } = useTranslation();
  const { conflicts, pairs } = mode === 'merge' ? preview : { conflicts: [], pairs: [] };
  const describeAccount = (account) => joinDetails(account.host || account.title, account.login);

  const renderReport = ({ item: { name, reason, params } }) => (
    <ListCard>
      <Row
        label={name || t('accounts.untitled')}
        description={describeError(t, { code: reason, params })}
      />
    </ListCard>
  );

  function renderConflicts({ item: group }) {
    const [{ incoming, differences }] = group;
    const fields = joinDetails(...differences.map((name) => t(`fields.${name}`)));
    const description = `${describeAccount(incoming)}\n${t('import.differs', { fields })}`;
    const texts =
      group.length > 1
        ? { label: t('import.forAll') }
        : { label: getAccountName(t, incoming), description };
    return <ConflictCard {...texts} conflicts={group} choices={choices} onChoose={onChoose} />;
  }

  const renderPair = ({ item: { id, codeAccount, passwordAccount } }) => (
    <ListCard>
      <SwitchRow
        label={getAccountName(t, passwordAccount)}
        description={t('import.pair', {
          password: describeAccount(passwordAccount),
          code: describeAccount(codeAccount),
        })}
        value={choices[id] !== false}
        onChange={(isAccepted) => onChoose({ [id]: isAccepted })}
      />
    </ListCard>
  );

  const conflictGroups = conflicts.map((conflict) => [conflict]);
  if (conflicts.length > 1) conflictGroups.unshift(conflicts);
  const sections = [
    { key: 'skipped', data: preview.skipped, renderItem: renderReport },
    { key: 'warnings', data: preview.warnings, renderItem: renderReport },
    { key: 'conflicts', data: conflictGroups, renderItem: renderConflicts },
    { key: 'pairs', data: pairs, renderItem: renderPair },
  ].map((section) => ({
    ...section,
    title: t(`import.sections.${section.key}.title`),
    note: t(`import.sections.${section.key}.message`),
  }));

  return <SectionedList sections={sections} ListHeaderComponent={header} />;
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
