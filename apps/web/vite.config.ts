import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import autoprefixer from 'autoprefixer';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

const root = import.meta.dirname;

export default defineConfig({
  root,
  plugins: [react()],
  css: { postcss: { plugins: [tailwind(join(root, 'tailwind.config.js')), autoprefixer()] } },
  build: {
    // The content security policy allows no data: address.
    assetsInlineLimit: 0,
    // One script, so that every page still opens once the connection has gone.
    chunkSizeWarningLimit: 1000,
  },
});
