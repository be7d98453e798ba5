import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import type { StatusMessageProps } from '@/components/ui/status-message';
import { StatusView } from '@/components/ui/status-view';
import { useAnnouncement } from '@/components/ui/use-announcement';

/** The layout of every Connect state except the list. It announces its title. */
export function RobotStatusScreen({
  footer,
  ...status
}: StatusMessageProps & { footer: ReactNode }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(status.title);
  return (
    <Screen title={t('robot.title')} footer={footer}>
      <StatusView {...status} />
    </Screen>
  );
}
