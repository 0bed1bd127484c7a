import type { Connections } from '../connections/connections';
import type { Core } from '../core';
import type { Transfers } from '../transfers/transfers';
import type { Connect } from './host-access';
import type { StoredPlaces } from './places';
import { findRouteId } from '../connections/route';
import { Browser } from './browser';
import { HostPlaces, openStoredPlaces } from './places';

/** Every host's file browser. */
export class Files {
  private readonly browsers = new Map<string, { browser: Browser; route: string | undefined }>();

  private constructor(
    private readonly core: Core,
    private readonly connections: Connections,
    private readonly places: StoredPlaces,
  ) {}

  static async open(core: Core, connections: Connections, transfers: Transfers): Promise<Files> {
    const files = new Files(core, connections, await openStoredPlaces(core));
    core.lifetime.onClose(transfers.onUploaded((id, folder) => files.showUpload(id, folder)));
    core.lifetime.onClose(() => files.browsers.forEach(({ browser }) => browser.stop()));
    return files;
  }

  /** A host that has moved gets a new browser: one machine's rows are not acted on at another. */
  browser(hostId: string): Browser {
    const route = findRouteId(this.core.library, hostId);
    const known = this.browsers.get(hostId);
    if (known && known.route === route) {
      return known.browser;
    }
    const connect: Connect = () => this.connections.connect({ hostId, route });
    const browser = new Browser(this.core, connect, new HostPlaces(this.places, hostId));
    this.browsers.set(hostId, { browser, route });
    return browser;
  }

  /** The folder that a host's Files tab shows, or would open with. It connects to nothing. */
  currentFolder(hostId: string): string | undefined {
    const browser = this.browser(hostId);
    return browser.folder ?? browser.places.lastFolder();
  }

  private showUpload(hostId: string, folder: string): void {
    const browser = this.browser(hostId);
    if (this.connections.isConnected(hostId) && browser.folder === folder) {
      browser.showChange();
    }
  }
}
