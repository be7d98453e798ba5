import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClassNames } from './merge-class-names';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ToastHost } from './toast-host';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays below the content, clear of the home bar. Toasts appear above it. */
  footer?: ReactNode;
  /** `bar` gives the footer a surface that extends under the home bar. */
  footerVariant?: 'plain' | 'bar';
  /** Floats at the bottom of the content. Toasts appear above it. */
  floatingAction?: ReactNode;
  /** On a tablet the content is a centered column unless this is set. */
  isFullWidth?: boolean;
}

export function Screen({
  children,
  footer,
  footerVariant = 'plain',
  floatingAction,
  isFullWidth = false,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isBar = footerVariant === 'bar';

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ScreenHeader {...headerProps} />
      <View className={mergeClassNames('w-full flex-1 self-center', !isFullWidth && 'max-w-2xl')}>
        {children}
        <ToastHost>{floatingAction}</ToastHost>
      </View>
      <View
        className={isBar ? 'border-t-2 border-border bg-card' : undefined}
        style={{ paddingBottom: insets.bottom }}
      >
        {Boolean(footer) && (
          <View
            className={mergeClassNames(
              'w-full max-w-2xl gap-3 self-center',
              isBar ? 'p-2' : 'px-4 pb-4 pt-3',
            )}
          >
            {footer}
          </View>
        )}
      </View>
    </View>
  );
}
