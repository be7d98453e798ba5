import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { MAX_CODE_BYTES } from '@/lib/program/program';

const MIN_VISIBLE_BYTE_COUNT = MAX_CODE_BYTES * 0.8;

/** Appears only near the size limit. */
export function ByteCounter({ byteCount }: { byteCount: number }): ReactElement | null {
  const { t } = useTranslation();
  if (byteCount < MIN_VISIBLE_BYTE_COUNT) return null;

  const excessByteCount = byteCount - MAX_CODE_BYTES;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 px-2">
      <Text variant="caption">
        {t('code.editor.byteCount', { byteCount, maxByteCount: MAX_CODE_BYTES })}
      </Text>
      {excessByteCount > 0 && (
        <Text variant="caption" className="text-destructive-text">
          {t('code.editor.tooLarge', { count: excessByteCount })}
        </Text>
      )}
    </View>
  );
}
