import { createViteConfig } from '../../dev/preview/viteConfig';

export default async function buildPreview(): Promise<void> {
  const vite = await import('vite');
  await vite.build(createViteConfig('production'));
}
