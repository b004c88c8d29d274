import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LarkMark } from '../../components/artwork/LarkMark';
import { useToast } from '../../components/useToast';

/**
 * Covers the content while the app is in the background. The system draws the first frame on return
 * before JavaScript can decide whether the grace period is over.
 */
export function BackgroundCover(): ReactNode {
  const { hideToast } = useToast();
  // A toast can name a journal entry, and its timer does not run in the background.
  useEffect(() => hideToast(), [hideToast]);

  return (
    <View style={styles.cover}>
      <LarkMark size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
