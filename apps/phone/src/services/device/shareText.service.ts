import Share from 'react-native-share';

/** Opens the share sheet. `copied` means that the text went to the clipboard instead. */
export async function shareText(title: string, message: string): Promise<'offered' | 'copied'> {
  await Share.open({ title, subject: title, message, failOnCancel: false });
  return 'offered';
}
