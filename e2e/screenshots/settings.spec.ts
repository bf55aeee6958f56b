import { defineScene } from './scene';

const SPREADSHEET = [
  'Item,Price,Type,Bought,Times worn',
  'Navy blazer,130,Jackets and suits,01/02/2025,26',
  'Red dress,,Dresses,03/04/2025,6',
  'Brown boots,145,Shoes,11/2022,58',
].join('\n');

function createFile(name, text) {
  return { name, buffer: Buffer.from(text) };
}

defineScene('settings', async ({ open, tap, type, download, upload, capture }) => {
  await open('demo');
  await tap('Settings');
  await capture('settings');
  await tap(/^Appearance/);
  await capture('settings-appearance');
  await tap('Close', 'About and privacy');
  await capture('settings-about');
  await tap('Back', /^Back up and restore/);
  const backup = await download('Back up');
  await capture('backup');
  await upload('Restore a backup', backup);
  await capture('backup-review');
  await tap('Cancel');
  await upload('Restore a backup', { ...backup, buffer: backup.buffer.subarray(0, 500) });
  await capture('backup-refused');
  await tap('OK', 'Back', 'Delete all data');
  await type('Type DELETE to confirm', 'DELETE');
  await capture('settings-delete-all');
});

defineScene('CSV', async ({ open, tap, upload, scrollBy, capture }) => {
  await open('demo');
  await tap('Settings', /^Export as CSV/);
  await capture('csv-export');
  await tap('Back', 'Import from CSV');
  await capture('csv-import');
  await upload('Choose a file', createFile('wardrobe.csv', 'I\0t\0e\0m\0'));
  await capture('csv-refused');
  await upload('Choose another file', createFile('wardrobe.csv', SPREADSHEET));
  await capture('csv-review');
  await tap('Items');
  await capture('csv-review-items');
  await tap('Columns');
  await capture('csv-review-columns');
  await tap('To check');
  await scrollBy(3000);
  await capture('csv-review-problems');
});
