import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '../components';

interface PermissionDeniedRowProps {
  title: string;
  testID: string;
}

/** Says that the system blocks a permission, and opens the app's page in the system settings. */
export function PermissionDeniedRow({ title, testID }: PermissionDeniedRowProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ListRow
      icon="alert-circle-outline"
      color="error"
      title={title}
      subtitle={t('openSystemSettings')}
      onPress={() => void Linking.openSettings()}
      testID={testID}
    />
  );
}
