import type { ReactNode } from 'react';
import { Redirect, router } from 'expo-router';
import { useAtomValue } from 'jotai';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import markOnDark from '../../../assets/mark-on-dark.png';
import markOnLight from '../../../assets/mark-on-light.png';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { classes } from '../../ui/classes';
import { Notice } from '../../ui/notice';
import { useIsLandscapePhone } from '../../ui/room';
import { Row } from '../../ui/row';
import { Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useScheme } from '../../ui/theme';
import { usePlan } from '../plans/use-plan';

/** The picture has the wide margin of an app icon, which the layout takes back. */
const MARK = { width: 168, height: 168, marginVertical: -32 };

const FEATURES = [
  {
    icon: SquareTerminal,
    title: 'Terminal and Runner',
    subtitle: 'Review a command, then run it. It carries on if your signal drops.',
  },
  {
    icon: FolderOpen,
    title: 'Files and editor',
    subtitle: 'Browse, edit and transfer over SFTP. A cut transfer resumes.',
  },
  {
    icon: KeyRound,
    title: 'Secrets stay here',
    subtitle: 'Keys and passwords are never synced. An account is optional.',
  },
];

export function WelcomeScreen(): ReactNode {
  const { welcomed } = useWorkbench();
  const isWelcomed = useAtomValue(welcomed.atom);
  const { icon, tone, title, detail } = usePlan();
  const { top, left, right } = useSafeAreaInsets();
  const isLandscape = useIsLandscapePhone();
  if (isWelcomed) {
    return <Redirect href="/" />;
  }

  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  const layout = isLandscape ? 'flex-row items-center' : 'max-w-xl';
  const half = classes(isLandscape && 'flex-1');
  const signIn = (): void => router.navigate('/account/sign-in');
  return (
    <View className="flex-1 bg-page" style={insets}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <View className={classes('w-full gap-5 self-center p-4', layout)}>
          <View className={classes('gap-5', half)}>
            <Masthead />
            <Notice icon={icon} tone={tone} title={title} message={detail} />
          </View>
          <View className={half}>
            <Card>{FEATURES.map(each => <Row key={each.title} lines={0} {...each} />)}</Card>
          </View>
        </View>
      </ScrollView>
      <Footer>
        <View className={classes('gap-2', isLandscape && 'flex-row-reverse')}>
          <Button grow label="Start without an account" onPress={() => welcomed.set(true)} />
          <Button grow variant="plain" label="Sign in" onPress={signIn} />
        </View>
      </Footer>
    </View>
  );
}

function Masthead(): ReactNode {
  const mark = useScheme() === 'dark' ? markOnDark : markOnLight;
  return (
    <View className="items-center gap-1">
      <Image aria-hidden source={mark} style={MARK} />
      <Text role="heading" variant="title">Shellhaul</Text>
      <Text tone="soft" className="text-center">Look after your servers, away from a desk.</Text>
    </View>
  );
}
