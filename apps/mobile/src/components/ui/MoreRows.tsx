import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  pages: {
    hasMore: boolean;
    loading: boolean;
    failed: boolean;
    loadMore: () => unknown;
  };
}

/** The foot of a list that goes on past what is kept offline. */
export function MoreRows({ pages }: Props) {
  if (!pages.hasMore) return null;
  return (
    <View style={styles.foot}>
      {pages.failed ? (
        <Notice
          icon="wifi-off"
          message="Connect to see more."
          action={{ label: 'Try again', onPress: pages.loadMore }}
        />
      ) : (
        <Button
          label="Show more"
          variant="quiet"
          busy={pages.loading}
          onPress={pages.loadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ foot: { paddingTop: space.md } });
