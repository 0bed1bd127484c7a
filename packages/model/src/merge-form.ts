/**
 * The form to save when its record may have changed on another device since the form opened: the
 * fields that the user edited, and the latest value of all the others.
 */
export function keepUntouched<Form extends object>(opened: Form, edited: Form, latest: Form): Form {
  const names = Object.keys(edited) as (keyof Form)[];
  const touched = names.filter(name => edited[name] !== opened[name]);
  return { ...latest, ...Object.fromEntries(touched.map(name => [name, edited[name]])) };
}
