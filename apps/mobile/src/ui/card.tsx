import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Text } from './text';

interface CardProps {
  children: ReactNode;
  /** For fields and text. Rows bring their own padding. */
  padded?: boolean;
}

export function Card({ children, padded }: CardProps): ReactNode {
  return (
    <View className="overflow-hidden rounded-2xl border border-rule/60 bg-card">
      {/* Each row draws a divider above itself. Moving up by one point hides the first. */}
      <View className={padded ? 'gap-4 p-4' : '-mt-px'}>{children}</View>
    </View>
  );
}

export function SectionTitle(props: { children: string; className?: string }): ReactNode {
  return (
    <Text role="heading" variant="label" className={classes('px-4', props.className)}>
      {props.children}
    </Text>
  );
}

interface SectionProps extends CardProps {
  title?: string;
  note?: string;
}

/** A card with a title above it and a note below. */
export function Section({ title, note, ...card }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card {...card} />
      {note !== undefined && <Text variant="detail" tone="faint" className="px-4">{note}</Text>}
    </View>
  );
}
