import { screen } from '@testing-library/react-native';
import { doublePress, press } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { COAT, OFFICE, TEE } from '../support/wardrobeFixture';

async function openExport(wardrobe = { items: [COAT, TEE], outfits: [OFFICE] }) {
  const services = await renderApp(wardrobe);
  await press('Settings');
  await press(/^Export as CSV/);
  return services;
}

test.each([
  ['Items', 'Wool coat,120.00,outerwear,,,,,0,2,60.00,2027-01-16,no,'],
  ['Wears', '2027-01-16,Wool coat,'],
  ['Outfits', 'Office,Wool coat | Tee,2,65.00,0,'],
])('%s opens the share sheet with its file', async (title, expectedRow) => {
  const { files } = await openExport();
  await press(new RegExp(`^${title} ·`));
  expect(files.sharedFiles).toEqual([
    {
      name: `wearworth-${title.toLowerCase()}-2027-01-17.csv`,
      mimeType: 'text/csv',
      encoding: 'utf8',
      content: expect.stringContaining(`\r\n${expectedRow}`),
    },
  ]);
});

test('a double tap opens one share sheet', async () => {
  const { files } = await openExport();
  await doublePress(/^Items ·/);
  expect(files.sharedFiles).toHaveLength(1);
});

test('a share sheet that never reports back does not block the next export', async () => {
  const { files } = await openExport();
  files.openShareSheet.mockReturnValueOnce(new Promise(() => {}));
  await press(/^Items ·/);
  await press(/^Wears ·/);
  expect(files.openShareSheet).toHaveBeenCalledTimes(2);
});

test('a file that cannot be written shows a toast and no share sheet', async () => {
  const { files } = await openExport();
  files.writeExport.mockRejectedValueOnce(new Error('ENOSPC'));
  await press(/^Items ·/);
  expect(screen.getByText("Couldn't export, try again")).toBeOnTheScreen();
  expect(files.openShareSheet).not.toHaveBeenCalled();
});
