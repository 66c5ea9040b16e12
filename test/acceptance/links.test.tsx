import { expectText, happen, openApp, openAppWith, openTab, tap } from '../support/app';
import { startWith } from '../support/services';

test('a link opens Detail from cold and from warm, with Home behind it', async () => {
  const { phone, stored } = await startWith([{}]);
  const link = `dinbaki://item/${stored()[0].id}`;
  phone.openLink(link);
  await openApp(phone);
  expectText('Details');
  await tap('Back');
  await openTab('Settings');
  await happen(() => phone.openLink(link));
  expectText('Details');
  await tap('Back');
  expectText('Within 30 days');
});

test.each(['dinbaki://item/unknown', 'dinbaki://item/%E0%A4', 'dinbaki://', 'nonsense'])(
  '%s opens Home',
  async (link) => {
    const phone = await openAppWith([{}]);
    await openTab('Settings');
    await happen(() => phone.openLink(link));
    expectText('Within 30 days');
  },
);
