import { StyleSheet, Text } from 'react-native';

/** A browser speaks through a live region. */
export function Announcement({ text }: { text: string }) {
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {text}
    </Text>
  );
}

/** A browser speaks a view whose role is "alert" by itself. */
export const AlertSpeech = () => null;

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
