import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './phonePage.css';
import { simulateFontScale } from './simulateFontScale';

const fontUrlsByPath = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Registers each font under its file name, which is its family name on both phones. */
async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(fontUrlsByPath).map(
    ([path, url]) => new FontFace(path.replace(/^.*\/|\.ttf$/g, ''), `url(${url})`),
  );
  for (const fontFace of await Promise.all(fontFaces.map((face) => face.load()))) {
    document.fonts.add(fontFace);
  }
}

/** Fills the page with `content`, with a phone's fonts, safe-area insets and `?fontScale`. */
export async function renderPhonePage(content: ReactNode): Promise<void> {
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
  if (fontScale > 0) {
    simulateFontScale(fontScale);
  }
  await loadFonts();
  const container = document.createElement('div');
  container.id = 'root';
  createRoot(document.body.appendChild(container)).render(content);
}
