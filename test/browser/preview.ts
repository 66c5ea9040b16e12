import { test as base, expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Every browser test also fails on a console error, or on a request that leaves localhost. */
export const test = base.extend({
  page: async ({ page, context }, provide) => {
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.stack));
    context.on('request', (request) => {
      if (!/^(data:|(blob:)?http:\/\/localhost[:/])/.test(request.url())) problems.push(request.url());
    });
    await provide(page);
    expect(problems).toEqual([]);
  },

  app: ({ page }, provide) => provide(drive(page)),
});

export function drive(page) {
  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const app = {
    control,
    text: (text) => page.getByRole('main').getByText(text, { exact: true }).filter({ visible: true }).first(),
    tap: (name, role) => control(name, role).click(),
    choose: (name) => app.tap(name, 'radio'),
    openTab: (name) => app.tap(name, 'tab'),
    openRow: (title) => app.tap(new RegExp(`^${title},`)),
    field: (label) => control(label, 'textbox'),
    type: (label, text) => app.field(label).fill(text),
    pendingTimes: control('Pending reminders', 'list').locator('time'),
    tray: control('Delivered notifications', 'list'),

    async open(localTime = '2027-06-01T08:00') {
      await page.clock.setSystemTime(`${localTime}+05:30`);
      await page.goto('/');
    },

    async enterPin(pin, confirmLabel = 'Confirm') {
      for (const digit of pin) await app.tap(digit);
      await app.tap(confirmLabel);
      await control(new RegExp(`^${pin.length}`), 'img').waitFor({ state: 'detached' });
    },

    async download(name) {
      const [download] = await Promise.all([page.waitForEvent('download'), app.tap(name)]);
      return readFile(await download.path(), 'utf8');
    },

    async pickFile(name, contents, fileName = 'list.csv') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(name)]);
      await chooser.setFiles({
        name: fileName,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(contents),
      });
    },

    async eraseAll() {
      await app.tap('Erase all data');
      await app.tap('Erase');
      await app.text('No items yet').waitFor();
    },

    async addItem(title, dueDate, fillMore = async () => {}) {
      await app.tap('Add');
      await app.type('Title', title);
      await app.type('Due date', dueDate);
      await fillMore();
      await app.tap('Save');
      await control('Add').waitFor();
    },
  };
  return app;
}
