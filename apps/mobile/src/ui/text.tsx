import type { VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';
import { classes } from './classes';
import { MONOSPACE } from './theme';

const textClasses = cva('', {
  variants: {
    variant: {
      title: 'text-[28px] font-bold leading-[34px] text-ink',
      heading: 'text-[16px] font-semibold leading-[22px] text-ink',
      body: 'text-[15px] leading-[21px] text-ink',
      detail: 'text-[13px] leading-[18px] text-soft',
      label: 'text-[12px] font-semibold uppercase leading-[16px] tracking-[0.6px] text-faint',
    },
    tone: {
      'ink': 'text-ink',
      'soft': 'text-soft',
      'faint': 'text-faint',
      'accent': 'text-accent',
      'ok': 'text-ok',
      'warn': 'text-warn',
      'danger': 'text-danger',
      'on-fill': 'text-on-fill',
    },
  },
  defaultVariants: { variant: 'body' },
});

interface TextProps extends NativeTextProps, VariantProps<typeof textClasses> {
  /** For paths, commands, fingerprints and output. */
  mono?: boolean;
}

export function Text({ variant, tone, mono, className, style, ...rest }: TextProps): ReactNode {
  return (
    <NativeText
      className={classes(textClasses({ variant, tone }), className)}
      style={[mono && MONOSPACE, style]}
      {...rest}
    />
  );
}
