import type { TestProject } from 'vitest/node';
import { findChromium } from './chromium';
import { servePreview } from './preview-build';
import { buildWebEditor } from './web-build';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

export default async function setUp(project: TestProject): Promise<() => void> {
  findChromium();
  await buildWebEditor();
  const preview = await servePreview();
  project.provide('previewUrl', preview.url);
  return preview.stop;
}
