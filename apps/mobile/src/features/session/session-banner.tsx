import type { ReactNode } from 'react';
import type { Action } from '../../ui/action';
import { ScrollView, View } from 'react-native';
import { Button } from '../../ui/button';
import { classes } from '../../ui/classes';
import { TONE_GROUNDS } from '../../ui/icon';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';

interface SessionBannerProps {
  message: string;
  tone?: 'accent' | 'warn' | 'danger';
  busy?: boolean;
  action?: { label: string; onPress: Action };
}

/** A notice with its button beside it, since the terminal below needs the height. */
export function SessionBanner(props: SessionBannerProps): ReactNode {
  const { message, tone = 'accent', busy, action } = props;
  return (
    <View
      role={tone === 'accent' ? 'status' : 'alert'}
      aria-live="polite"
      className={classes(
        'mx-4 mb-2 min-h-12 flex-row items-center gap-3 rounded-2xl py-2 pl-4 pr-2',
        TONE_GROUNDS[tone],
      )}
    >
      {busy && <Spinner tone={tone} />}
      <ScrollView className="max-h-40 flex-1" bounces={false}>
        <Text selectable variant="detail" tone="ink">{message}</Text>
      </ScrollView>
      {action && (
        <View className="max-w-[50%]">
          <Button {...action} variant={busy ? 'plain' : 'primary'} />
        </View>
      )}
    </View>
  );
}
