import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { useAttempt } from '../../ui/action';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { useRunActions } from './use-run-actions';

/** Answers a run that has a terminal. What is typed is hidden, since it is often a password. */
export function AnswerBar({ run }: { run: Run }): ReactNode {
  const { runner } = useWorkbench();
  const { cancel } = useRunActions();
  const attempt = useAttempt();
  const [answer, setAnswer] = useState('');
  const [shown, setShown] = useState(false);

  function send(): void {
    runner.type(run.id, `${answer}\r`);
    setAnswer('');
  }

  return (
    <View className="flex-row flex-wrap items-end gap-2">
      <View className="grow basis-72 flex-row items-end gap-1">
        <View className="flex-1">
          <TextField
            label="Answer"
            placeholder="Never stored"
            kind={shown ? 'code' : 'secret'}
            enterKeyHint="send"
            value={answer}
            onChangeText={setAnswer}
            onSubmitEditing={() => attempt(send)}
          />
        </View>
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setShown(!shown)}
        />
      </View>
      <View className="grow basis-72">
        <ButtonRow>
          <Button grow label="Cancel run" variant="caution" onPress={() => cancel([run])} />
          <Button grow label="Send" onPress={send} />
        </ButtonRow>
      </View>
    </View>
  );
}
