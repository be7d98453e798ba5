import House from 'lucide-react-native/icons/house';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { navigateHome } from '@/components/ui/navigation';
import { StatusView } from '@/components/ui/status-view';

interface ProblemScreenProps {
  problem: 'unknownRoute' | 'missingProgram' | 'unreadableProgram' | 'renderError';
  onRetry?: () => void;
  onGoHome?: () => void;
}

/** Replaces a screen that cannot be shown. Uses no navigation context, which may have failed. */
export function ProblemScreen({
  problem,
  onRetry,
  onGoHome = navigateHome,
}: ProblemScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusView
        expression={onRetry ? 'worried' : 'curious'}
        title={t(`common.problem.${problem}.title`)}
        message={t(`common.problem.${problem}.message`)}
      >
        <Button icon={House} label={t('common.goHome')} onPress={onGoHome} />
        {onRetry && (
          <Button
            variant="secondary"
            icon={RotateCw}
            label={t('common.tryAgain')}
            onPress={onRetry}
          />
        )}
      </StatusView>
    </View>
  );
}
