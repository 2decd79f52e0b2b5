import { clsx } from 'clsx';
import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ContentTone } from '@/types/theme.types';
import { CaptureContext } from './CaptureContext';
import { CONTENT_STYLES } from './theme';

/** maxScale limits the system font size: text that is already large grows less, as in Android's own scaling. */
export const TEXT_VARIANTS = {
  reading: { className: 'text-[58px] leading-[68px] font-bold tracking-[-2px] tabular-nums', maxScale: 1 },
  longReading: {
    className: 'text-[46px] leading-[68px] font-bold tracking-[-1.5px] tabular-nums',
    maxScale: 1,
  },
  display: { className: 'text-[28px] leading-[36px] font-bold tracking-[-0.5px]', maxScale: 1.2 },
  title: { className: 'text-[20px] leading-[26px] font-semibold tracking-[-0.2px]', maxScale: 1.5 },
  statistic: { className: 'text-[20px] leading-[26px] font-bold tabular-nums', maxScale: 1.5 },
  value: { className: 'text-[17px] leading-[22px] font-bold tabular-nums', maxScale: 1.8 },
  heading: { className: 'text-[16px] leading-[22px] font-semibold', maxScale: 1.8 },
  label: { className: 'text-[15px] leading-[20px] font-semibold', maxScale: 2 },
  body: { className: 'text-[15px] leading-[22px] font-normal', maxScale: 2 },
  caption: { className: 'text-[13px] leading-[18px] font-normal', maxScale: 2 },
  tag: { className: 'text-[12px] leading-[16px] font-semibold', maxScale: 2 },
  pill: { className: 'text-[14px] leading-[20px] font-semibold', maxScale: 1.2 },
  dialCaption: { className: 'text-[14px] leading-[20px] font-normal', maxScale: 1.2 },
  axis: { className: 'text-[12px] leading-[16px] font-medium', maxScale: 1.2 },
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  tone?: ContentTone;
}

export function Text({ variant = 'body', tone = 'foreground', className, ...props }: TextProps) {
  const isCapture = use(CaptureContext);
  return (
    <NativeText
      allowFontScaling={!isCapture}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      className={clsx('font-sans', TEXT_VARIANTS[variant].className, CONTENT_STYLES[tone].text, className)}
      {...props}
    />
  );
}
