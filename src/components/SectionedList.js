import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { spacing, useColors } from '../theme';
import CardSegment from './CardSegment';
import LoadingState from './LoadingState';
import PullToRefresh from './PullToRefresh';
import { BottomInset } from './Screen';
import SectionHeader from './SectionHeader';

// FlashList anchors the scroll position by default, which would leave a new first row offscreen.
const NO_SCROLL_ANCHORING = { disabled: true };
const EMPTY_STATE_HEIGHT_RATIO = 0.6;

function flattenSections(sections = []) {
  return sections
    .filter(section => section.items.length > 0)
    .flatMap(({ title, detail, items, hasItemCards }) => [
      { type: 'header', key: title, title, detail },
      ...items.map((item, index) => ({
        type: hasItemCards ? 'card' : 'item',
        key: item.id,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}

/**
 * A virtualized list with its loading, error and empty states. `sections` is a list of
 * `{ title, detail, items }`, or undefined while nothing is cached. A section's items share one
 * card unless it or the list has `hasItemCards`. `paging` comes from `useNextPage`.
 */
const SectionedList = ({
  sections,
  request,
  paging,
  header,
  emptyState,
  renderItem,
  hasItemCards,
  bottomInset = 0,
}) => {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const rows = useMemo(() => flattenSections(sections), [sections]);

  const renderRow = useCallback(
    ({ item: row, index }) => {
      if (row.type === 'header') {
        return (
          <SectionHeader
            title={row.title}
            detail={row.detail}
            style={[
              styles.sectionHeader,
              index > 0 && styles.laterSectionHeader,
            ]}
          />
        );
      }
      if (hasItemCards || row.type === 'card') {
        return (
          <View style={!row.isFirst && styles.laterCard}>
            {renderItem(row.item)}
          </View>
        );
      }
      return (
        <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
          {renderItem(row.item)}
        </CardSegment>
      );
    },
    [hasItemCards, renderItem],
  );

  return (
    <FlashList
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh request={request} />}
      onEndReached={paging?.loadNextPage}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Adds a gap below the header only when the header renders something. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        <View style={{ minHeight: height * EMPTY_STATE_HEIGHT_RATIO }}>
          {sections ? (
            emptyState
          ) : (
            <LoadingState request={request} hasBody={hasItemCards} />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={{ paddingBottom: spacing.lg + bottomInset }}>
          {paging?.isLoading && (
            <ActivityIndicator
              aria-label="Loading more"
              color={colors.primary}
              style={styles.spinner}
            />
          )}
          <BottomInset />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.lg },
  sectionHeader: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  laterSectionHeader: { paddingTop: spacing.lg },
  laterCard: { paddingTop: spacing.md },
  spinner: { marginTop: spacing.lg },
});

export default SectionedList;
