import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { createPages, type PrintPage } from '@/lib/printing/create-sheets';
import { createPageSvg } from '@/lib/printing/page-artwork';
import { PAGE_SIZES, type PrintOptions } from '@/lib/printing/print-options';
import type { PageSize } from '@/lib/printing/printer-service';

const PAGE_HEIGHT = 192;

function PagePreview({ page, pageSize }: { page: PrintPage; pageSize: PageSize }): ReactElement {
  const { t } = useTranslation();
  const xml = useMemo(() => createPageSvg(page, pageSize), [page, pageSize]);
  const width = (PAGE_HEIGHT * pageSize.widthPoints) / pageSize.heightPoints;

  return (
    <View className="gap-1.5" style={{ width }}>
      <View aria-hidden className="overflow-hidden rounded-lg border border-border bg-white">
        <SvgXml xml={xml} width="100%" height={PAGE_HEIGHT} />
      </View>
      <Text variant="caption" className="text-center">
        {t(`printing.page.${page.face}`, { sheetNumber: page.sheetNumber })}
      </Text>
    </View>
  );
}

/** Every page of the document, in a row that scrolls sideways. */
export function PrintPreview({ options }: { options: PrintOptions }): ReactElement {
  const pages = useMemo(() => createPages(options), [options]);
  return (
    <View className="overflow-hidden rounded-3xl bg-muted">
      <FlatList
        horizontal
        data={pages}
        keyExtractor={({ sheetNumber, face }) => `${sheetNumber}-${face}`}
        renderItem={({ item }) => <PagePreview page={item} pageSize={PAGE_SIZES[options.paper]} />}
        initialNumToRender={3}
        windowSize={3}
        contentContainerStyle={{ gap: 12, padding: 16, paddingBottom: 10 }}
      />
    </View>
  );
}
