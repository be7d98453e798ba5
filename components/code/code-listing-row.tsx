import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import type { ListingRow } from '@/lib/python/create-listing-rows';
import { ColoredTokens } from './colored-tokens';
import type { CodeMetrics } from './use-code-metrics';

export type LineMark = 'none' | 'active' | 'error';

const MARK_STYLES: Record<LineMark, { row: string; badge: string; number: string }> = {
  none: { row: '', badge: '', number: 'text-code-comment' },
  active: { row: 'bg-code-highlight', badge: 'bg-primary', number: 'text-primary-foreground' },
  error: { row: 'bg-code-error', badge: 'bg-destructive', number: 'text-destructive-foreground' },
};

interface CodeListingRowProps {
  row: ListingRow;
  mark: LineMark;
  gutterWidth: number;
  textStyle: CodeMetrics['textStyle'];
}

export const CodeListingRow = memo(function CodeListingRow({
  row,
  mark,
  gutterWidth,
  textStyle,
}: CodeListingRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = MARK_STYLES[mark];

  return (
    <View
      accessible
      aria-label={t(`code.line.${mark}`, { lineNumber: row.lineNumber, code: row.text })}
      className={clsx('flex-row', styles.row)}
      style={{ height: textStyle.lineHeight }}
    >
      <View className={clsx('rounded-r-full pr-2', styles.badge)} style={{ width: gutterWidth }}>
        <Text
          allowFontScaling={false}
          className={clsx('text-right font-mono', styles.number)}
          style={textStyle}
        >
          {row.isContinuation ? '…' : row.lineNumber}
        </Text>
      </View>
      <Text
        allowFontScaling={false}
        className="flex-1 pl-1 font-mono text-code-plain"
        style={textStyle}
      >
        <ColoredTokens tokens={row.tokens} />
      </Text>
    </View>
  );
});
