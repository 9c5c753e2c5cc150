import { existsSync } from "node:fs";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { type Browser, type BrowserContext, devices, type Page } from "playwright-core";

import { createTaskQueue, type TaskQueue } from "./taskQueue";

type StorageKey = string | null;

interface Store {
  context: BrowserContext;
  /** Orders this store's disk writes, which must not delay the next view. */
  enqueueWrite: TaskQueue;
  /** A blank page for the next view. It keeps the context's window, which is slow to create. */
  sparePage?: Page;
}

const PHONE_OPTIONS = {
  userAgent: devices["Pixel 7"].userAgent,
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  acceptDownloads: false,
};

export type Stores = ReturnType<typeof createStores>;

/**
 * One browser context per storageKey, kept open and saved as JSON. A context starts several
 * times faster than a Chromium process with a profile directory of its own.
 */
export function createStores(browser: Browser, dataDirectory: string) {
  const storesDirectory = join(dataDirectory, "stores");
  const stores = new Map<StorageKey, Store>();
  const enqueue = createTaskQueue();

  const getDirectory = (key: StorageKey) => join(storesDirectory, key ?? "shared");
  const getStatePath = (key: StorageKey) => join(getDirectory(key), "state.json");
  const removeDirectory = (path: string) => rm(path, { recursive: true, force: true });

  async function loadStore(key: StorageKey): Promise<Store> {
    const storageState = existsSync(getStatePath(key)) ? getStatePath(key) : undefined;
    const context = await browser.newContext({ ...PHONE_OPTIONS, storageState });
    const store = { context, enqueueWrite: createTaskQueue() };
    stores.set(key, store);
    return store;
  }

  function openPage(key: StorageKey): Promise<Page> {
    return enqueue(async () => {
      const store = stores.get(key) ?? (await loadStore(key));
      const page = store.sparePage ?? (await store.context.newPage());
      store.sparePage = undefined;
      return page;
    });
  }

  async function closePage(key: StorageKey, page: Page) {
    await enqueue(async () => {
      const store = stores.get(key);
      if (!store || page.isClosed()) return;
      store.sparePage ??= await store.context.newPage();
      await page.close();
    });
    await flushStore(key);
  }

  async function writeState(key: StorageKey, context: BrowserContext) {
    const state = await context.storageState({ indexedDB: true });
    const temporaryPath = `${getStatePath(key)}.tmp`;
    await mkdir(getDirectory(key), { recursive: true });
    await writeFile(temporaryPath, JSON.stringify(state), { mode: 0o600 });
    await rename(temporaryPath, getStatePath(key));
  }

  async function flushStore(key: StorageKey) {
    const store = stores.get(key);
    await store?.enqueueWrite(() => writeState(key, store.context));
  }

  async function unloadStore(key: StorageKey) {
    const store = stores.get(key);
    stores.delete(key);
    await store?.enqueueWrite(() => store.context.close());
  }

  function wipeStore(key: StorageKey) {
    return enqueue(async () => {
      const store = stores.get(key);
      if (!store) return removeDirectory(getDirectory(key));
      await store.enqueueWrite(async () => {
        await store.context.setStorageState({ cookies: [], origins: [] });
        await removeDirectory(getDirectory(key));
      });
    });
  }

  function removeStore(key: string) {
    return enqueue(async () => {
      const store = stores.get(key);
      const isInUse = store?.context.pages().some((page) => page !== store.sparePage);
      if (isInUse) throw new Error(`Store ${key} is in use`);
      await unloadStore(key);
      await removeDirectory(getDirectory(key));
    });
  }

  /** Also closes every page. */
  function wipeAllStores() {
    return enqueue(async () => {
      await Promise.all([...stores.keys()].map(unloadStore));
      await removeDirectory(storesDirectory);
    });
  }

  function closeAllStores() {
    return enqueue(async () => {
      await Promise.all([...stores.keys()].map(flushStore));
      await Promise.all([...stores.keys()].map(unloadStore));
    });
  }

  return { openPage, closePage, flushStore, wipeStore, removeStore, wipeAllStores, closeAllStores };
}
