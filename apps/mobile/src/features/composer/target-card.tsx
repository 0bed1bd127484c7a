import type { ReviewedPiece, ReviewedTarget } from '@shellhaul/workbench/composer/review';
import type { ReactNode } from 'react';
import { warningsFor } from '@shellhaul/model/command-warnings';
import { addressOf } from '@shellhaul/model/host-list';
import { spellOutUnseen, withPlainCharacters } from '@shellhaul/model/odd-characters';
import { countOf } from '@shellhaul/model/wording';
import { useAtomValue } from 'jotai';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { ResolvedText } from './resolved-text';

/** The resolved text of one host, or of several that all get the same. */
export function TargetCard({ targets }: { targets: ReviewedTarget[] }): ReactNode {
  const { host, pieces, options } = targets[0]!;
  const [showsSecrets, setShowsSecrets] = useState(false);
  const isAlone = targets.length === 1;
  const labels = targets.map(target => target.host.data.label).join(', ');

  return (
    <View role="group" aria-label={`Text for ${labels}`}>
      <Card padded>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {isAlone ? labels : `The same on ${countOf(targets.length, 'host')}`}
            </Text>
            <Text variant="detail">{isAlone ? addressOf(host.data) : labels}</Text>
          </View>
          {pieces.some(piece => piece.isSecret) && (
            <IconButton
              icon={showsSecrets ? EyeOff : Eye}
              label={showsSecrets ? 'Hide secret values' : 'Show secret values'}
              onPress={() => setShowsSecrets(!showsSecrets)}
            />
          )}
        </View>
        <View className="gap-2">
          <ResolvedText pieces={pieces} showsSecrets={showsSecrets} />
          <PathLine label="Runner’s folder" path={options.workingFolder} />
          <PathLine label="Artifact" path={options.artifactPath} />
        </View>
        <Warnings pieces={pieces} />
      </Card>
    </View>
  );
}

function PathLine({ label, path }: { label: string; path: string | undefined }): ReactNode {
  return path !== undefined && (
    <Text variant="detail">
      {`${label}: `}
      <Text mono variant="detail" tone="ink">{spellOutUnseen(path)}</Text>
    </Text>
  );
}

function Warnings({ pieces }: { pieces: ReviewedPiece[] }): ReactNode {
  const { drafts } = useWorkbench().composer;
  const { body } = useAtomValue(drafts.current);
  const warnings = useMemo(() => warningsFor(pieces), [pieces]);
  if (warnings.length === 0) {
    return null;
  }

  const plain = withPlainCharacters(body);
  return (
    <Notice tone="warn" message={warnings.map(warning => warning.text).join('\n\n')}>
      {plain !== body && (
        <Button
          grow
          variant="secondary"
          label="Use plain characters"
          onPress={() => drafts.edit({ body: plain })}
        />
      )}
    </Notice>
  );
}
