import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { palettes } from '@shellhaul/model/palette';
import { runInApp } from './app-project';

interface NativeStyles {
  rootVariables: Record<string, { light?: unknown; dark?: unknown }>;
  rules: Record<string, { warnings?: { property: string }[]; variables?: true; animation?: true }>;
}

// Imported, NativeWind's compiler would bring React Native's global types into Node's.
const compile: (css: string) => NativeStyles
  = createRequire(import.meta.url)('react-native-css-interop/css-to-rn').cssToReactNativeRuntime;

/** The preview's browser takes any CSS. NativeWind silently drops what a phone cannot draw. */
export function checkNativeStyles(): void {
  const css = runInApp('env', 'NATIVEWIND_OS=ios', 'npx', 'tailwindcss', '--input', 'global.css');
  const { rules, rootVariables } = compile(css);

  for (const color of Object.keys(palettes.light)) {
    const { light, dark } = rootVariables[`--${color}`] ?? {};
    assert(light && dark, `The colour ${color} has a light and a dark value`);
  }

  // Tailwind also takes plain words of the source, such as "table", for classes.
  const classes = Object.entries(rules).filter(([name]) => name.includes('-'));
  for (const [name, { warnings = [], variables, animation }] of classes) {
    const dropped = warnings.filter(({ property }) => !/^-(?:moz|webkit)-/.test(property));
    assert.deepEqual(dropped, [], `A phone can draw ${name}`);
    assert(!variables && !animation, `A view that gains ${name} keeps its state`);
  }
}
