import { Share } from 'react-native';

/** Opens the system's share sheet. Resolves false if it was dismissed, which only iOS can tell. */
export async function shareText(title: string, text: string): Promise<boolean> {
  const { action } = await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
  return action === Share.sharedAction;
}
