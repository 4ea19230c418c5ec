// The virtualised account list. Rows outside the viewport do not follow the tick.
import { useScrollToTop } from 'expo-router';
import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { List } from '../../components/List.js';
import { NoMatches } from '../../components/NoMatches.js';
import { SPACE } from '../../constants/theme.js';
import { AccountRow } from './AccountRow.js';
import { VaultNotices } from './VaultNotices.js';

const SCAN_BUTTON_CLEARANCE = 88;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };
const FULL_RANGE = { first: 0, last: Infinity };

export const AccountList = memo(function AccountList({ accounts, isFiltered }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [{ first, last }, setVisibleRange] = useState(FULL_RANGE);

  const updateVisibleRange = useCallback(({ viewableItems }) => {
    const indexes = viewableItems.map((item) => item.index);
    const range = { first: Math.min(...indexes), last: Math.max(...indexes) };
    setVisibleRange(indexes.length > 0 ? range : FULL_RANGE);
  }, []);

  function renderRow({ item: account, index }) {
    const isNearViewport = index >= first - 1 && index <= last + 1;
    return <AccountRow account={account} isCodeVisible={isNearViewport && Boolean(account.otp)} />;
  }

  return (
    <List
      ref={listRef}
      data={accounts}
      renderItem={renderRow}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateVisibleRange}
      ListHeaderComponent={isFiltered ? null : <VaultNotices style={styles.notices} />}
      ListEmptyComponent={<NoMatches />}
      bottomSpace={SCAN_BUTTON_CLEARANCE}
    />
  );
});

const styles = StyleSheet.create({
  notices: { marginBottom: SPACE.md },
});
