import Share from 'react-native-share';

export async function openShareSheet(uri: string, mimeType: string): Promise<void> {
  // The result is discarded, because Android often reports a completed share as unsuccessful.
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}
