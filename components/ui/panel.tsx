import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { mergeClassNames } from './merge-class-names';

/** A rounded surface on the tinted background. "Card" is reserved for the printed cards. */
export function Panel({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'overflow-hidden rounded-3xl border-2 border-border bg-card',
        className,
      )}
      {...props}
    />
  );
}
