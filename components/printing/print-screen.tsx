import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/components/ui/use-announcement';
import {
  DEFAULT_PRINT_OPTIONS,
  getRegionalPaper,
  type PrintOptions,
} from '@/lib/printing/print-options';
import { PrintOptionsForm } from './print-options-form';
import { PrintPreview } from './print-preview';
import { usePrintJob, type PrintNotice } from './use-print-job';

const NOTICE_TONES: Record<PrintNotice, 'info' | 'error'> = {
  preparing: 'info',
  submitted: 'info',
  cancelled: 'info',
  'print-failed': 'error',
  'share-failed': 'error',
};

function getInitialOptions(): PrintOptions {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return { ...DEFAULT_PRINT_OPTIONS, paper: getRegionalPaper(locale) };
}

export function PrintScreen(): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState(getInitialOptions);
  const { pendingAction, notice, startJob } = usePrintJob(options);
  useAnnouncement(notice && t(`printing.notice.${notice}`));

  const footer = (
    <>
      {notice && <Banner tone={NOTICE_TONES[notice]} message={t(`printing.notice.${notice}`)} />}
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          icon={Share}
          label={t('printing.share')}
          accessibilityLabel={t('printing.shareLabel')}
          isLoading={pendingAction === 'share'}
          isDisabled={pendingAction === 'print'}
          onPress={() => startJob('share')}
          className="grow"
        />
        <Button
          icon={Printer}
          label={t('printing.print')}
          isLoading={pendingAction === 'print'}
          isDisabled={pendingAction === 'share'}
          onPress={() => startJob('print')}
          className="grow"
        />
      </View>
    </>
  );

  return (
    <Screen title={t('printing.title')} footer={footer}>
      <ScrollView contentContainerClassName="gap-4 px-4 py-1">
        <PrintPreview options={options} />
        <PrintOptionsForm options={options} onChange={setOptions} />
      </ScrollView>
    </Screen>
  );
}
