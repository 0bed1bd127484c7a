import { withFieldGroup } from '../ui/form';

/** The username and the port, side by side. */
export const LoginFields = withFieldGroup({
  defaultValues: { username: '', port: '' },
  render: ({ group }) => (
    <div className="grid grid-cols-[3fr_2fr] gap-3">
      <group.AppField name="username">
        {field => <field.Text isCode label="Username" />}
      </group.AppField>
      <group.AppField name="port">
        {field => <field.Text isCode label="Port" inputMode="numeric" />}
      </group.AppField>
    </div>
  ),
});
