// What was stored by host alone is taken to be meant for the route that its host has now.
export default `
  CREATE TEMP TABLE routes AS
    WITH RECURSIVE
      hosts AS (
        SELECT id, data ->> 'jumpHostId' AS jump_id, json_array(data ->> 'username', format(
          iif(instr(data ->> 'hostname', ':'), '[%s]:%d', '%s:%d'),
          lower(data ->> 'hostname'),
          data ->> 'port'
        )) AS hop
        FROM records WHERE type = 'host' AND data IS NOT NULL
      ),
      chains (host_id, hops) AS (
        SELECT id, hop FROM hosts WHERE jump_id IS NULL
        UNION ALL
        SELECT id, hops || ',' || hop FROM chains JOIN hosts ON jump_id = host_id
      )
    SELECT host_id, '[' || hops || ']' AS route FROM chains;

  ALTER TABLE editor_drafts ADD COLUMN route TEXT;
  UPDATE editor_drafts SET route = routes.route FROM routes
    WHERE routes.host_id = editor_drafts.host_id;

  ALTER TABLE editor_last_saves ADD COLUMN route TEXT;
  UPDATE editor_last_saves SET route = routes.route FROM routes
    WHERE routes.host_id = editor_last_saves.host_id;

  ALTER TABLE key_installs RENAME TO key_installs_by_host;
  CREATE TABLE key_installs (
    key_id TEXT NOT NULL REFERENCES keys ON DELETE CASCADE,
    host_id TEXT NOT NULL,
    route TEXT,
    UNIQUE (key_id, host_id, route)
  );
  INSERT INTO key_installs
    SELECT key_id, host_id, route FROM key_installs_by_host LEFT JOIN routes USING (host_id);
  DROP TABLE key_installs_by_host;

  UPDATE local_values SET value = (
    SELECT json_group_array(json_set(leftover.value, '$.route', route))
    FROM json_each(local_values.value) AS leftover
      JOIN routes ON host_id = leftover.value ->> 'hostId'
  ) WHERE name = 'upload-leftovers';

  UPDATE local_values SET name = 'run-routes', value = (
    SELECT json_group_array(route)
    FROM json_each(local_values.value) AS host JOIN routes ON host_id = host.value
  ) WHERE name = 'run-hosts';

  DROP TABLE routes;

  ALTER TABLE credentials ADD COLUMN stranded_at INTEGER;
`;
