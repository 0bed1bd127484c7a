import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { classes } from '../../ui/classes';
import { TONE_GROUNDS } from '../../ui/icon';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';

/** A longer message would be squeezed into a column beside its buttons. */
const SHORT_MESSAGE_CHARACTERS = 60;

interface SessionBannerProps {
  message: string;
  tone?: 'accent' | 'warn' | 'danger';
  busy?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** A notice with its buttons beside it where they fit, since the terminal needs the height. */
export function SessionBanner(props: SessionBannerProps): ReactNode {
  const { message, tone = 'accent', busy, children } = props;
  const leastWidth = message.length > SHORT_MESSAGE_CHARACTERS ? 'basis-52' : 'basis-32';
  return (
    <View
      role={tone === 'accent' ? 'status' : 'alert'}
      aria-live="polite"
      className={classes(
        'mx-4 mb-2 flex-row flex-wrap items-center justify-end gap-x-2 rounded-2xl p-2 pl-4',
        TONE_GROUNDS[tone],
      )}
    >
      <View className={classes('grow flex-row items-center gap-3 py-1.5', leastWidth)}>
        {busy && <Spinner tone={tone} />}
        <ScrollView className="max-h-40 flex-1" bounces={false}>
          <Text selectable variant="detail" tone="ink">{message}</Text>
        </ScrollView>
      </View>
      <View className="max-w-full flex-row flex-wrap items-center justify-end">{children}</View>
    </View>
  );
}
