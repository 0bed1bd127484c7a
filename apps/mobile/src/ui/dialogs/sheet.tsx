import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ViewRef } from '../keep-in-view';
import type { Tone } from '../theme';
import { useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Tile } from '../icon';
import { KeepInViewContext } from '../keep-in-view';
import { Text } from '../text';

interface SheetProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Buttons. They stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** Leaves out the heading and the footer, to give `children` all the room. */
  bare?: boolean;
  children?: ReactNode;
}

/** The content of a dialog. It keeps the field being typed in, and its error, in view. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, message, icon, tone, footer, bare, children } = props;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<ViewRef>(undefined);
  const shownHeightRef = useRef(0);

  const keepInView = useCallback((field?: ViewRef) => {
    fieldRef.current = field;
    if (contentRef.current && shownHeightRef.current > 0) {
      field?.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = Math.max(top + height - shownHeightRef.current, 0);
        scrollRef.current?.scrollTo({ y, animated: false });
      });
    }
  }, []);

  return (
    <View role="dialog" aria-label={title} className="shrink">
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        onLayout={(event) => {
          shownHeightRef.current = event.nativeEvent.layout.height;
          keepInView(fieldRef.current);
        }}
      >
        <View ref={contentRef} className="gap-4 px-4 pb-2 pt-5">
          {!bare && (
            <View className="gap-2">
              <View className="flex-row items-center gap-3">
                {icon && <Tile icon={icon} tone={tone} />}
                <Text role="heading" variant="heading" className="min-w-0 flex-1">{title}</Text>
              </View>
              {message !== undefined && <Text tone="soft" selectable>{message}</Text>}
            </View>
          )}
          <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
        </View>
      </ScrollView>
      {!bare && Boolean(footer) && <View className="gap-2 px-4 pt-2">{footer}</View>}
    </View>
  );
}
