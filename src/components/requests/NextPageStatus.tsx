import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { Button } from '../ui/Button';
import { FailureNotice } from './FailureNotice';
import type { PagedList } from './usePagedList';

/** The footer of an endless list. Its button does what scrolling to the end does. */
export function NextPageStatus({ list }: { list: PagedList }) {
  return (
    list.hasNextPage && (
      <View style={styles.status}>
        {list.nextPageFailure ? (
          <FailureNotice failure={list.nextPageFailure} onRetry={list.retryRequest} />
        ) : (
          <Button
            label="Load more"
            variant="plain"
            isLoading={list.isFetching}
            onPress={list.listProps.onEndReached}
          />
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({ status: { paddingTop: SPACE.sm } });
