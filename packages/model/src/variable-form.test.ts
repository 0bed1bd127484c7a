import { describe, expect, it } from 'vitest';
import { variableId } from './variable';
import { variableEdits, variableFormSchema } from './variable-form';

const HOST_ID = '0de30000-0000-4000-8000-000000000001';
const lines = { name: 'LINES', value: '50', scope: 'global' };
const saved = [{ id: variableId(lines), data: lines }];

describe('the variable form', () => {
  it('tidies the name and leaves the value as it is', () => {
    const data = variableFormSchema([]).parse({ name: ' app ', value: ' a ', hostId: '' });

    expect(data).toEqual({ name: 'APP', value: ' a ', scope: 'global' });
  });

  it('refuses a name that its scope already has', () => {
    const { error } = variableFormSchema(saved).safeParse({ name: 'LINES', value: '', hostId: '' });

    expect(error.issues[0].message).toBe('LINES already exists for all hosts');
  });

  it('takes the same name for one host', () => {
    const data = variableFormSchema(saved).parse({ name: 'LINES', value: '5', hostId: HOST_ID });

    expect(data).toMatchObject({ scope: 'host', hostId: HOST_ID });
  });

  it('deletes the earlier record of a renamed variable', () => {
    const renamed = { ...lines, name: 'ROWS' };

    expect(variableEdits(renamed, 'personal', variableId(lines))).toMatchObject([
      { id: variableId(lines), data: null },
      { id: variableId(renamed), data: renamed },
    ]);
  });
});
