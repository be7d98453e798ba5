import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mergeClassNames } from './merge-class-names';

export const MAX_FONT_SCALE = 2;
/** For text in bars and controls of a fixed width, which cannot wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

const getTextClassName = cva('text-foreground', {
  variants: {
    variant: {
      display: 'font-extrabold text-4xl leading-[44px]',
      title: 'font-extrabold text-2xl',
      heading: 'font-extrabold text-xl',
      label: 'font-bold text-lg leading-6',
      body: 'font-regular text-base',
      caption: 'font-bold text-sm text-muted-foreground',
    },
  },
});

type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>;

export function Text({ variant = 'body', className, ...props }: TextProps): ReactElement {
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames(getTextClassName({ variant }), className)}
      {...props}
    />
  );
}
