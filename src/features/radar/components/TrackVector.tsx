import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

interface TrackVectorProps {
  /** In dp from the centre of the parent. */
  length: number;
  rotationDeg: number;
  color: string;
  opacity: number;
}

function Vector({ length, rotationDeg, color, opacity }: TrackVectorProps) {
  return (
    <View
      testID="track-vector"
      style={[
        styles.vector,
        {
          height: length,
          backgroundColor: color,
          opacity,
          transform: [
            { rotate: `${rotationDeg}deg` },
            { translateY: -length / 2 },
          ],
        },
      ]}
    />
  );
}

export const TrackVector = memo(Vector);

const styles = StyleSheet.create({
  vector: { position: 'absolute', width: 2, borderRadius: 1 },
});
