// A card of radio rows.
import { RowGroup } from './Card.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';

/** Each option has a `value` and the props of a Row. */
export function ChoiceList({ label, options, selectedValue, onSelect }) {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map(({ value, ...rowProps }) => {
        const isSelected = value === selectedValue;
        const mark = isSelected ? (
          <Icon name="checkmark-circle" tone="accent" size={24} />
        ) : (
          <Icon name="ellipse-outline" size={24} />
        );
        return (
          <Row
            key={value}
            {...rowProps}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            trailing={mark}
          />
        );
      })}
    </RowGroup>
  );
}
