import type { VariantProps } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import type { Action } from './action';
import { cva } from 'class-variance-authority';
import { attempt } from './action';

const look = cva(
  [
    'inline-flex h-9 shrink-0 items-center justify-center gap-1.5 whitespace-nowrap rounded-lg',
    'font-medium transition-colors active:opacity-70 disabled:pointer-events-none',
    'disabled:opacity-50',
  ],
  {
    variants: {
      variant: {
        primary: 'bg-accent px-3.5 text-on-fill hover:bg-accent/90',
        secondary: 'bg-tint px-3.5 text-accent hover:bg-tint/70',
        danger: 'bg-danger px-3.5 text-on-fill hover:bg-danger/90',
        /** Leads to a destructive confirmation. */
        caution: 'px-3 text-danger hover:bg-danger-tint',
        plain: 'px-3 text-soft hover:bg-ink/5 hover:text-ink',
        icon: 'w-9 text-soft hover:bg-ink/5 hover:text-ink',
      },
    },
    defaultVariants: { variant: 'secondary' },
  },
);

interface ButtonProps extends ComponentProps<'button'>, VariantProps<typeof look> {
  icon?: LucideIcon;
  onPress?: Action;
}

export function Button(props: ButtonProps): ReactNode {
  const { variant, icon: Icon, onPress, className, children, ...button } = props;
  return (
    <button
      type="button"
      className={look({ variant, className })}
      onClick={onPress && (() => attempt(onPress))}
      {...button}
    >
      {Icon && <Icon size={16} />}
      {children}
    </button>
  );
}

export function IconButton({ label, ...button }: ButtonProps & { label: string }): ReactNode {
  return <Button variant="icon" aria-label={label} title={label} {...button} />;
}
