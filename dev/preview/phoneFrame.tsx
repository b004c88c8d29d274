import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './phoneFrame.css';

const PANEL_CONTAINER_ID = 'panel-container';
/** Matches the media query in phoneFrame.css. */
const MIN_FRAMED_WIDTH = 800;

export function shouldShowPhoneFrame(): boolean {
  return window.frameElement === null && window.innerWidth >= MIN_FRAMED_WIDTH;
}

/** Loads this page again in an iframe, so that the app measures a window of a phone's size. */
export function renderPhoneFrame(): void {
  createRoot(document.body).render(
    <main className="preview">
      <div className="preview-phone">
        <iframe title="Evenlark" src={location.href} />
      </div>
      <div id={PANEL_CONTAINER_ID} />
    </main>,
  );
}

/** Renders `content` from the iframe into the page around it. Does nothing without a frame. */
export function renderBesideFrame(content: ReactNode): void {
  const container = window.frameElement?.ownerDocument.getElementById(PANEL_CONTAINER_ID);
  if (container) {
    // A new element, because the iframe can reload while the page around it stays.
    const rootElement = container.ownerDocument.createElement('div');
    container.replaceChildren(rootElement);
    createRoot(rootElement).render(content);
  }
}
