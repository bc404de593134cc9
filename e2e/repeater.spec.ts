import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Page } from '@playwright/test';
import { expect, test } from './support/preview';
import { PROJECT_DIRECTORY } from './support/previewConfig';
import {
  connectReceiver,
  openSecondPhone,
  setOnline,
  startSender,
} from './support/repeater';

const FORCE_TEXT = /^\d\.\d\d$/;

test('two tabs act as two phones', async ({ page: sender }) => {
  const address = await startSender(sender);
  const receiver = await openSecondPhone(sender);
  const force = receiver.getByTestId('tile-force-4');
  await connectReceiver(receiver, address);
  await expect(force).toHaveText(FORCE_TEXT);
  await expect(sender.getByText('1 of 4').last()).toBeVisible();

  await setOnline(sender, false);
  await expect(receiver.getByText('Sender unreachable').first()).toBeVisible();
  await expect(force).toHaveText('—');

  await setOnline(sender, true);
  await expect(force).toHaveText(FORCE_TEXT);
});

test.describe("the Node sender with Chromium's WebSocket", () => {
  let senderProcess: ChildProcess;
  let url: string;

  test.beforeEach(async () => {
    senderProcess = spawn(
      process.execPath,
      ['--import', 'tsx', 'dev/sender/main.ts', '--port', '0'],
      { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] },
    );
    const [output] = await once(senderProcess.stdout, 'data');
    [url] = /ws:\S+/.exec(String(output));
  });

  test.afterEach(() => void senderProcess.kill());

  /** Adds a socket to `window.sockets`, and resolves with its first message or its close code. */
  function openSocket(page: Page) {
    return page.evaluate(
      socketUrl =>
        new Promise(resolve => {
          const socket = new WebSocket(socketUrl);
          window.sockets = [...(window.sockets ?? []), socket];
          socket.onmessage = ({ data }) => resolve(data);
          socket.onclose = ({ code }) => resolve(code);
        }),
      url,
    );
  }

  /** Sends `text` on the first socket, closes it, and resolves with the result. */
  function sendAndClose(page: Page, text: string) {
    return page.evaluate(
      message =>
        new Promise(resolve => {
          const [socket] = window.sockets;
          socket.onclose = ({ code, wasClean }) => resolve({ code, wasClean });
          socket.send(message);
          socket.close(1000);
        }),
      text,
    );
  }

  test("the preview's receiver shows its devices", async ({ page }) => {
    await connectReceiver(page, url);
    await expect(page.getByTestId('tile-force-4')).toHaveText(FORCE_TEXT);
  });

  test('closes cleanly after a message', async ({ page }) => {
    await openSocket(page);
    expect(await sendAndClose(page, 'ü'.repeat(200))).toEqual({
      code: 1000,
      wasClean: true,
    });
  });

  test('refuses a message over the limit', async ({ page }) => {
    await openSocket(page);
    expect(await sendAndClose(page, 'x'.repeat(2000))).toMatchObject({
      code: 1009,
    });
  });

  test('keeps a client past the ping timeout', async ({ page }) => {
    await openSocket(page);
    await page.waitForTimeout(7000);
    expect(await sendAndClose(page, '')).toMatchObject({ code: 1000 });
  });

  test('refuses a fifth client until a connection is freed', async ({
    page,
  }) => {
    for (let index = 0; index < 4; index++) {
      expect(await openSocket(page)).toBe('{"type":"hello"}');
    }
    expect(await openSocket(page)).toBe(4001);
    await sendAndClose(page, '');
    expect(await openSocket(page)).toBe('{"type":"hello"}');
  });
});
