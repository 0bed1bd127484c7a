import type { Gallery, ShownPicture } from '@shellhaul/workbench/files/gallery';
import type { ReactNode } from 'react';
import { describeError, isFailure } from '@shellhaul/model/failure';
import { pathOf, seenThrough } from '@shellhaul/workbench/files/entry';
import { showName } from '@shellhaul/workbench/files/remote-name';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import prettyBytes from 'pretty-bytes';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { GoneScreen } from '../../ui/gone-screen';
import { Screen, ScrollArea } from '../../ui/screen';
import { LoadingState } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { useDownload } from '../transfers/use-download';
import { useBrowser } from './use-browser';
import { ZoomablePicture } from './zoomable-picture';

export function PictureScreen(): ReactNode {
  const { hostId } = useLocalSearchParams<{ hostId: string }>();
  const { gallery } = useBrowser(hostId);
  const download = useDownload(hostId);
  const picture = useAtomValue(gallery.shown);
  useEffect(() => () => gallery.close(), [gallery]);

  if (!picture) {
    return <GoneScreen noun="picture" />;
  }
  const { entry, position, count } = picture;
  const footer = (
    <>
      <Text variant="detail" tone="faint" className="text-center">
        {position + 1} of {count} · {prettyBytes(seenThrough(entry).size)}
      </Text>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={ChevronLeft}
          label="Previous picture"
          disabled={position === 0}
          onPress={() => void gallery.show(position - 1)}
        />
        <Button grow icon={Download} label="Download" onPress={() => download([pathOf(entry)])} />
        <IconButton
          icon={ChevronRight}
          label="Next picture"
          disabled={position === count - 1}
          onPress={() => void gallery.show(position + 1)}
        />
      </View>
    </>
  );
  return (
    <Screen title={showName(entry.name)} footer={footer}>
      <Preview key={entry.id} gallery={gallery} picture={picture} />
    </Screen>
  );
}

function Preview({ gallery, picture }: { gallery: Gallery; picture: ShownPicture }): ReactNode {
  const [isUndrawable, setIsUndrawable] = useState(false);

  if (picture.status === 'loading') {
    return <LoadingState message="Fetching the picture…" />;
  }
  if (picture.status === 'failed') {
    const message = describeError(picture.error);
    if (isFailure(picture.error, 'too-large')) {
      return <NoPreview message={`${message} Download it to see it.`} />;
    }
    const retry = (): Promise<void> => gallery.show(picture.position);
    return (
      <NoPreview message={message}>
        <Button variant="secondary" label="Try again" onPress={retry} />
      </NoPreview>
    );
  }
  if (isUndrawable) {
    return <NoPreview message="This file is damaged, or is not the picture that its name says." />;
  }
  return (
    <ZoomablePicture
      uri={picture.uri}
      label={showName(picture.entry.name)}
      onError={() => setIsUndrawable(true)}
    />
  );
}

function NoPreview({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <ScrollArea>
      <EmptyState icon={ImageOff} tone="warn" title="No preview" message={message}>
        {children}
      </EmptyState>
    </ScrollArea>
  );
}
