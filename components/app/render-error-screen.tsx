import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { navigateHome } from '@/components/ui/navigation';
import { ProblemScreen } from './problem-screen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ProblemScreen
      problem="renderError"
      onRetry={() => void retry()}
      onGoHome={() => {
        navigateHome();
        void retry();
      }}
    />
  );
}
