import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '../theme';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Tile } from '../icon';
import { Text } from '../text';

interface SheetProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Buttons. They stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** Keeps the end in view, so that neither the field nor its error is lost above the keyboard. */
  endsWithField?: boolean;
  children?: ReactNode;
}

/** The content of a dialog. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, message, icon, tone, footer, endsWithField, children } = props;
  const scrollRef = useRef<ScrollView>(null);

  function showField(): void {
    if (endsWithField) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View role="dialog" aria-label={title} className="shrink">
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        onLayout={showField}
        onContentSizeChange={showField}
      >
        <View className="gap-4 px-4 pb-2 pt-5">
          <View className="gap-2">
            <View className="flex-row items-center gap-3">
              {icon && <Tile icon={icon} tone={tone} />}
              <Text role="heading" variant="heading" className="min-w-0 flex-1">{title}</Text>
            </View>
            {message !== undefined && <Text tone="soft" selectable>{message}</Text>}
          </View>
          {children}
        </View>
      </ScrollView>
      {Boolean(footer) && <View className="gap-2 px-4 pt-2">{footer}</View>}
    </View>
  );
}
