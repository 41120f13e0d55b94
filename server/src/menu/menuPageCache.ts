import type { Locale } from '@frimas/domain/locale';
import { LRUCache } from 'lru-cache';
import { setImmediate } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import type { Database } from '../database/createDatabase';
import { findMenuVersion, findPublicMenu } from './publicMenu';
import { renderMenuPage } from './renderMenuPage';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

/** One page in each supported content encoding. */
export type EncodedPage = Record<'identity' | 'gzip', Buffer>;

interface MenuPageCache {
  /** Returns `null` when `menuSlug` is unknown or its menu is unpublished. */
  findPage(menuSlug: string, locale: Locale): Promise<EncodedPage | null>;
}

export function encodePage(html: string): EncodedPage {
  const identity = Buffer.from(html);
  return { identity, gzip: gzipSync(identity) };
}

/** Every lookup checks the entry's version against the database, so a write through any instance invalidates it. */
export function createMenuPageCache(database: Database): MenuPageCache {
  const entries = new LRUCache<string, { version: string; page: EncodedPage }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ page }) => page.identity.length + page.gzip.length,
  });

  const queuedLookups = new Map<string, Promise<EncodedPage | null>>();

  async function loadPage(
    key: string,
    menuSlug: string,
    locale: Locale,
  ): Promise<EncodedPage | null> {
    // The version is read before the menu, so an entry is never older than its version.
    const version = await findMenuVersion(database, menuSlug);
    if (version === null) {
      return null;
    }
    const entry = entries.get(key);
    if (entry?.version === version) {
      return entry.page;
    }
    const menu = await findPublicMenu(database, menuSlug);
    if (menu === null) {
      return null;
    }
    const page = encodePage(renderMenuPage(menu, locale));
    entries.set(key, { version, page });
    return page;
  }

  return {
    // Requests from one event loop iteration share a lookup. None joins a started lookup, which may predate a write.
    findPage(menuSlug, locale) {
      const key = `${menuSlug} ${locale}`;
      let lookup = queuedLookups.get(key);
      if (!lookup) {
        lookup = setImmediate().then(() => {
          queuedLookups.delete(key);
          return loadPage(key, menuSlug, locale);
        });
        queuedLookups.set(key, lookup);
      }
      return lookup;
    },
  };
}
