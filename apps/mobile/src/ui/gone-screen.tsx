import type { ReactNode } from 'react';
import Ghost from 'lucide-react-native/icons/ghost';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { goBack } from './leaving';
import { ScrollScreen } from './screen';

/** For a screen whose subject does not exist. `noun` is in lower case, such as "host". */
export function GoneScreen({ noun }: { noun: string }): ReactNode {
  return (
    <ScrollScreen title="Not found">
      <EmptyState
        icon={Ghost}
        tone="soft"
        title={`This ${noun} is not here`}
        message="It was deleted, or the link that led here is out of date."
      >
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}
