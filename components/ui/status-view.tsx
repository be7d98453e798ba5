import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { useTranslation } from 'react-i18next';
import { StatusMessage, type StatusMessageProps } from './status-message';
import { useThemeColors } from './use-theme-colors';

/** A `StatusMessage` that fills its parent, centered, and scrolls if it does not fit. */
export function StatusView(props: StatusMessageProps): ReactElement {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow justify-center px-6 py-4"
      keyboardShouldPersistTaps="handled"
    >
      <StatusMessage {...props} />
    </ScrollView>
  );
}

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <StatusView title={t('common.loading')} expression="curious">
      <ActivityIndicator
        size="large"
        color={colors['primary-edge']}
        aria-label={t('common.loading')}
      />
    </StatusView>
  );
}
