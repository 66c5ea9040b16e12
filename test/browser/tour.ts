import { photograph } from './camera';

const LONG_TITLE = 'Comprehensive family floater health insurance with the critical illness add-on 2';
const SHEET = `Name,Expiry,Amount,Repeats,Shop\n${LONG_TITLE},02/06/2027,987654321,monthly,x\nGas,soon,,,`;

/** Visits every screen and state, calling `look` with a name at each. */
export async function tour({ app, page, browser }, { t, format }, look) {
  const tap = (key, values?) => app.tap(t(key, values));
  const startingWith = (key) => new RegExp(`^${t(key)}`);
  const tab = (name) => app.openTab(t(`tabs.${name}`));
  const enterPin = (pin) => app.enterPin(pin, t('pin.confirm'));
  const lookOnce = async (key, name) =>
    app
      .text(t(key))
      .waitFor({ timeout: 90_000 })
      .then(() => look(name));

  async function visit(name, control, wayOut?) {
    await app.tap(control);
    await look(name);
    if (wayOut) await tap(wayOut);
  }

  await lookOnce('home.emptyTitle', 'home-empty');
  await tab('Money');
  await lookOnce('money.emptyTitle', 'money-empty');
  await tab('Settings');
  await look('settings');
  await visit('export-empty', t('export.csv.title'), 'common.close');
  await app.pickFile(t('import.title'), 'no headings');
  await lookOnce('import.refused', 'import-refused');
  await app.pickFile(t('common.anotherFile'), SHEET);
  await lookOnce('import.order', 'import');
  await tap('import.confirm', { count: 1 });
  await lookOnce('permission.exactTitle', 'exact-alarms');
  await visit('home', t('common.notNow'));
  await app.type(t('home.search'), '0000');
  await look('home-no-match');
  await tap('home.showAll');

  await tab('Calendar');
  await app.choose(new RegExp(`^${format.longDay('2027-06-02')}`));
  await look('calendar');
  await visit('calendar-jump', t('dates.jump', { month: format.month(2027 * 12 + 5) }));
  await tab('Money');
  await app.type(t('money.budget'), '900000000');
  await app.control(/₹/, 'radio').first().click();
  await look('money');

  await tab('Home');
  await app.openRow(LONG_TITLE);
  await tap('renew.title');
  await app.choose(t('renew.chosen'));
  await visit('renew', t('renew.confirm'), 'common.back');
  await tap('detail.markRenewed');
  await lookOnce('detail.undo', 'detail');
  await visit('delete', t('common.delete'), 'common.cancel');
  await visit('editor', t('detail.edit'));
  await visit('date-picker', t('dates.pick'), 'common.cancel');
  await visit('bought-on', t('dates.fromPurchase'), 'common.cancel');
  await visit('currency', startingWith('currency.label'), 'common.cancel');
  await visit('offset', t('offsets.new'), 'common.cancel');
  await visit('time', startingWith('offsets.time'), 'common.cancel');
  await tap('common.save');

  await tap('common.add');
  await visit('editor-errors', t('common.save'));
  await tap('scan.title');
  for (const [printed, outcome] of [
    ['Thank you', 'scan.nothing.title'],
    ['Invoice date 03/01/2027', 'scan.tapOne'],
  ]) {
    await app.pickFile('Preview: use a picture file', await photograph(browser, [printed]), 'paper.jpg');
    await look('scan-aiming');
    await tap('scan.shutter');
    await lookOnce(outcome, outcome);
    await tap('scan.retake');
  }
  await tap('scan.typeInstead');
  await app.type(t('editor.dueDate'), '1/6/27');
  await look('editor-no-reminder');
  await visit('discard', t('common.back'), 'editor.discard');

  await tab('Settings');
  await visit('reminder-check', t('check.title'), 'common.back');
  await visit('privacy', t('privacy.title'), 'common.back');
  await visit('backup', t('backup.title'));
  for (const field of ['backup.passphrase', 'backup.repeat']) await app.type(t(field), '12345678');
  const backup = await app.download(t('backup.save'));
  await lookOnce('backup.savedTitle', 'backup-saved');
  await tap('common.close');
  await app.pickFile(t('restore.title'), '');
  await lookOnce('restore.cannotDecrypt', 'restore-refused');
  await app.pickFile(t('common.anotherFile'), backup, 'backup.json');
  await tap('restore.open');
  await lookOnce('restore.whyNot', 'restore');
  await app.type(t('backup.passphrase'), '12345678');
  await tap('restore.open');
  await lookOnce('restore.question', 'restore-confirm');
  await tap('common.cancel');

  await tap('common.back');
  await visit('pin', t('pin.set'));
  for (const pin of ['1234', '1234']) await enterPin(pin);
  await look('settings-with-pin');
  await page.evaluate(() => {
    const key = 'dinbaki-preview.notifications';
    localStorage.setItem(
      key,
      JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), permission: 'denied' }),
    );
    localStorage.setItem('dinbaki-preview.camera', 'false');
  });
  await page.goto('about:blank');
  await app.open('2027-07-05T10:00');
  await lookOnce('pin.enter', 'lock');
  await enterPin('1234');
  await lookOnce('permission.off', 'home-warnings');
  for (const step of ['common.add', 'scan.title']) await tap(step);
  await lookOnce('scan.refused.title', 'scan-refused');
  await page.reload();
  for (let tries = 0; tries < 5; tries++) await enterPin('0000');
  await look('lockout');
  await visit('forgot-pin', t('lock.forgot'));
  await visit('erase', t('erase.title'));
}

/** What the tour types in or picks, and the names that stay the same in every language. */
export const UNTRANSLATED = [
  LONG_TITLE,
  'Preview: use a picture file',
  'list.csv',
  'backup.json',
  'Name',
  'Expiry',
  'Shop',
  'soon',
  'English',
  'Android',
];
