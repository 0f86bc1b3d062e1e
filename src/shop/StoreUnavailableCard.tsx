import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, ListGroup, ListRow } from '../components';
import { spacing } from '../theme';

export function StoreUnavailableCard({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  return (
    <ListGroup style={styles.card} testID="store-unavailable">
      <ListRow
        icon="cloud-offline-outline"
        title={`**${t('unavailable.title')}**`}
        subtitle={t('unavailable.message')}
        trailing={
          <IconButton
            icon="refresh"
            color="primary"
            accessibilityLabel={t('common:retry')}
            onPress={onRetry}
          />
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
