import Code from 'lucide-react-native/icons/code-xml';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusView } from '@/components/ui/status-view';
import type { Program } from '@/lib/program/program';
import { validateProgram } from '@/lib/program/validate-program';

/** Explains why `canTestDrive(program)` is false. */
export function DriveUnavailable({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const [error] = validateProgram(program.blocks);

  if (program.source === 'code') {
    return (
      <StatusView
        title={t('simulator.unavailable.codeTitle')}
        message={t('simulator.unavailable.codeMessage')}
        expression="curious"
        icon={Code}
      />
    );
  }
  if (error) {
    return (
      <StatusView
        title={t('simulator.unavailable.invalidTitle')}
        message={t('simulator.unavailable.invalidMessage', { position: error.position })}
        expression="worried"
        icon={TriangleAlert}
      />
    );
  }
  return (
    <StatusView
      title={t('simulator.unavailable.emptyTitle')}
      message={t('simulator.unavailable.emptyMessage')}
      expression="sleepy"
    />
  );
}
