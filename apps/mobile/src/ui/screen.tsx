import type { ReactNode } from 'react';
import { Stack } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomEdgeContext, useBottomClearance } from './bottom-clearance';
import { useIsCramped, useIsLandscapePhone } from './room';
import { Text } from './text';
import { GUTTER_POINTS } from './theme';

const SECTION_GAP_POINTS = 20;
const CONTENT = { flexGrow: 1, gap: SECTION_GAP_POINTS, padding: GUTTER_POINTS, paddingTop: 8 };

interface ScreenProps {
  title: string;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  /** The main actions. They sit at the bottom, and above the keyboard when it is open. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen whose content fills it: a list, a terminal, or a `ScrollArea`. */
export function Screen({ title, actions, footer, children }: ScreenProps): ReactNode {
  return (
    <Page>
      <NativeHeader title={title} actions={actions} />
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <BottomEdgeContext value={footer ? 'footer' : 'home-bar'}>
          <View className="flex-1">{children}</View>
        </BottomEdgeContext>
        {Boolean(footer) && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </Page>
  );
}

/** A pushed screen of sections or fields. It scrolls the focused field clear of the keyboard. */
export function ScrollScreen({ title, actions, footer, children }: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // In landscape, buttons above the keyboard would leave the field no room.
  const footerRises = !useIsLandscapePhone();
  return (
    <Page>
      <NativeHeader title={title} actions={actions} />
      <KeyboardAwareScrollView
        bottomOffset={(footerRises ? footerHeight : 0) + 2 * GUTTER_POINTS}
        keyboardDismissMode={footerRises ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[CONTENT, !footer && { paddingBottom: bottom + GUTTER_POINTS }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView
          enabled={footerRises}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </Page>
  );
}

/** One of the four tabs. */
export function TabScreen({ title, actions, children }: Omit<ScreenProps, 'footer'>): ReactNode {
  const { top } = useSafeAreaInsets();
  const cramped = useIsCramped();
  return (
    <Page>
      <View style={{ paddingTop: top }}>
        {!cramped && (
          <View className="min-h-14 flex-row items-center pl-4 pr-2">
            <Text role="heading" variant="title" numberOfLines={1} className="flex-1">{title}</Text>
            {actions}
          </View>
        )}
      </View>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <BottomEdgeContext value="tab-bar">{children}</BottomEdgeContext>
      </KeyboardAvoidingView>
    </Page>
  );
}

/** Sections that scroll, inside a `Screen` or a `TabScreen`. */
export function ScrollArea({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** A search field, a switch or a notice that stays put above a list. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-2 px-4 pb-2 pt-1">{children}</View>;
}

/** The bar of main actions. It keeps clear of the home bar, unless the keyboard covers that. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardState(keyboard => keyboard.isVisible);
  const paddingBottom = keyboardOpen ? 10 : Math.max(bottom, 10);
  return (
    <View className="border-t border-rule bg-page px-4 pt-2.5" style={{ paddingBottom }}>
      <View className="w-full max-w-3xl gap-2 self-center">{children}</View>
    </View>
  );
}

function Page({ children }: { children: ReactNode }): ReactNode {
  const { left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  );
}

function NativeHeader({ title, actions }: Pick<ScreenProps, 'title' | 'actions'>): ReactNode {
  // New options redraw the whole stack, which a screen that shows progress must not cause.
  const options = useMemo(() => {
    const headerRight = (): ReactNode => <View className="flex-row items-center">{actions}</View>;
    return { title, headerRight: actions ? headerRight : undefined };
  }, [title, actions]);
  return <Stack.Screen options={options} />;
}
