import { Share } from 'react-native';

/** Opens the system's share sheet. Nothing may wait for it: iOS may never answer, and Android answers at once. */
export async function shareText(title: string, text: string): Promise<void> {
  await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
}
