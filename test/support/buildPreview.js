import { build } from 'vite';
import { viteConfig } from '../../dev/preview/viteConfig';
import { PREVIEW_DIRECTORY } from './previewServer';

build({
  ...viteConfig,
  build: { ...viteConfig.build, outDir: PREVIEW_DIRECTORY, emptyOutDir: true },
});
