import type { Unsubscribe } from '../../device/Unsubscribe';
import { parseDeepLink, type DeepLink } from '../../models/deepLink';
import type { ServiceContext } from '../ServiceContext';

export interface DeepLinkService {
  /** Opens `link`, or keeps it until the navigator has set its handler. */
  openLink(link: DeepLink): void;
  setHandler(handler: (link: DeepLink) => void): Unsubscribe;
  start(): Unsubscribe;
}

export function createDeepLinkService({ device }: ServiceContext): DeepLinkService {
  let currentHandler: ((link: DeepLink) => void) | null = null;
  let pendingLink: DeepLink | null = null;

  function openLink(link: DeepLink): void {
    pendingLink = currentHandler === null ? link : null;
    currentHandler?.(link);
  }

  function openUrl(url: string | null): void {
    const link = url === null ? null : parseDeepLink(url);
    if (link !== null) {
      openLink(link);
    }
  }

  return {
    openLink,
    setHandler(handler) {
      currentHandler = handler;
      if (pendingLink !== null) {
        openLink(pendingLink);
      }
      return () => {
        currentHandler = null;
      };
    },
    start() {
      void device.links.getInitialUrl().then(openUrl);
      return device.links.subscribe(openUrl);
    },
  };
}
