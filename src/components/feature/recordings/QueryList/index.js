import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useRef} from 'react';
import {View} from 'react-native';
import {useArchiveRefresh} from '../../../../hooks/useArchiveRefresh';
import {useOnline} from '../../../../hooks/useOnline';
import {AppText, Button, PullToRefresh, Spinner} from '../../../common';
import {Unanswered} from '../Unanswered';
import {styles} from './style';

const idOf = ({id}) => id;
// At the top, a new row pushes the list down instead of arriving out of sight.
const STAY_AT_TOP = {autoscrollToTopThreshold: 200};

function More({query, online}) {
  if (!online) {
    return (
      <AppText center variant="small" tone="muted">
        Older recordings load when you are back online.
      </AppText>
    );
  }
  return query.isFetchNextPageError && !query.isFetching ? (
    <Button
      kind="quiet"
      label="Load more"
      onPress={() => query.fetchNextPage()}
    />
  ) : (
    <Spinner />
  );
}

/** A list of a query's `items`, with its states, paging and pull to refresh. */
export function QueryList({
  items,
  query,
  known = query.data !== undefined || items.length > 0,
  header,
  empty,
  loadingLabel,
  ...props
}) {
  const list = useRef(null);
  const online = useOnline();
  const {refreshing, refresh} = useArchiveRefresh();
  useScrollToTop(list);

  async function loadMore() {
    // Asking during a refresh would only join it, and the end is reached once.
    if (query.isRefetching) {
      await query.refetch({cancelRefetch: false});
    }
    query.fetchNextPage({cancelRefetch: false});
  }

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_TOP}
      contentContainerStyle={styles.content}
      onEndReached={query.hasNextPage ? loadMore : undefined}
      onEndReachedThreshold={2}
      refreshControl={
        <PullToRefresh refreshing={refreshing} onRefresh={refresh} />
      }
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        known ? empty : <Unanswered query={query} label={loadingLabel} />
      }
      ListFooterComponent={
        query.hasNextPage && items.length > 0 ? (
          <View style={styles.more}>
            <More query={query} online={online} />
          </View>
        ) : null
      }
      {...props}
    />
  );
}
