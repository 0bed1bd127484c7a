// Sealing needs a key that a locked phone withholds, so earlier texts wait in `plain_text`.
export default `
  ALTER TABLE runs ADD COLUMN sealed_text TEXT;
  ALTER TABLE runs ADD COLUMN plain_text TEXT;

  UPDATE runs SET
    plain_text = json_object('commandText', data -> 'commandText', 'source', data -> 'source'),
    data = json_remove(data, '$.commandText', '$.source');
`;
