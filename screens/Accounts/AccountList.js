// The virtualised account list. Rows outside the viewport do not follow the tick.
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { List } from '../../components/List.js';
import { NoMatches } from '../../components/NoMatches.js';
import { SPACE } from '../../constants/theme.js';
import { AccountRow } from './AccountRow.js';
import { VaultNotices } from './VaultNotices.js';

const SCAN_BUTTON_CLEARANCE = 88;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };
const FULL_RANGE = { first: 0, last: Infinity };

/** `filterKey` is empty for the whole list. A new value scrolls back to the top. */
export function AccountList({ accounts, filterKey }) {
  const listRef = useRef(null);
  const [{ first, last }, setVisibleRange] = useState(FULL_RANGE);

  const updateVisibleRange = useCallback(({ viewableItems }) => {
    const indexes = viewableItems.map((item) => item.index);
    const range = { first: Math.min(...indexes), last: Math.max(...indexes) };
    setVisibleRange(indexes.length > 0 ? range : FULL_RANGE);
  }, []);

  useEffect(() => listRef.current.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  return (
    <List
      ref={listRef}
      data={accounts}
      renderItem={({ item, index }) => (
        <AccountRow account={item} isVisible={index >= first - 1 && index <= last + 1} />
      )}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateVisibleRange}
      ListHeaderComponent={filterKey ? null : <VaultNotices style={styles.notices} />}
      ListEmptyComponent={<NoMatches />}
      bottomSpace={SCAN_BUTTON_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  notices: { marginBottom: SPACE.md },
});
