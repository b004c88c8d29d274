import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from '../../components/ColorDot';

/** A chip's leading slot is inset for a larger picture, so the dot needs its own margin. */
export function CategoryChipDot({ color }: { color: string }): ReactNode {
  return (
    <View style={styles.dot}>
      <ColorDot color={color} size={10} />
    </View>
  );
}

const styles = StyleSheet.create({ dot: { marginLeft: 5 } });
