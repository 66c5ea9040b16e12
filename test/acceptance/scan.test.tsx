import { screen } from '@testing-library/react-native';
import { choose, expectText, happen, openAppWith, tap, type } from '../support/app';

async function openScan(camera) {
  const phone = await openAppWith();
  Object.assign(phone.camera, camera);
  await tap('Add');
  type('Title', 'Kept');
  await tap('Scan date');
  return phone;
}

function expectDraft(dueDate) {
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kept');
  expect(screen.getByLabelText('Due date')).toHaveDisplayValue(dueDate);
}

test('check 5, scan a date', async () => {
  const phone = await openScan({
    permission: 'askable',
    printed: 'Issued on 16/08/2026\nValid till 15/08/2027',
  });
  await tap('Take photo');
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/15 Aug 2027Expiry/);
  expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/16 Aug 2026Issued/);
  expect(phone.camera.photos.size).toBe(0);
  await choose(/15 Aug 2027/);
  expectDraft('15 Aug 2027');
});

test.each(['denied', 'askable'])('check 6, camera denied, leaving it %s', async (permission) => {
  await openScan({ permission, answerToPrompt: permission });
  expectText('The camera is not allowed');
  await tap('Type instead');
  expectDraft('');
});

test('allowing the camera in the phone’s settings brings up the viewfinder', async () => {
  const phone = await openScan({ permission: 'denied' });
  await tap('Open settings');
  expect(phone.openedPages).toEqual(['app']);
  phone.camera.permission = 'granted';
  await happen(() => phone.setPresence('active'));
  expectText(/Fit the date/);
});

test('a receipt with only a purchase date offers lengths from it', async () => {
  await openScan({ printed: 'Invoice date 03/01/2027\nTotal 24,990.00' });
  await tap('Take photo');
  await tap(/2 years/);
  expectDraft('3 Jan 2029');
});

test.each(['Thank you', new Error('no model')])(
  'reading %s finds nothing, and the photo is deleted',
  async (printed) => {
    const phone = await openScan({ printed });
    await tap('Take photo');
    expectText('No date found, enter manually.');
    expect(phone.camera.photos.size).toBe(0);
    phone.camera.printed = 'EXP 03/2028';
    await tap('Retake');
    await tap('Take photo');
    await tap('Use 31 Mar 2028');
    expectDraft('31 Mar 2028');
  },
);

test('a camera that fails says so', async () => {
  await openScan({ isBroken: true });
  expectText('The camera did not work');
});
