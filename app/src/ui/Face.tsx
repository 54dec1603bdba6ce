import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Drawing from 'react-native-boring-avatars';
import { radius } from '../theme';
import { faceColors, faceOf, faceSeed } from '../theme/faces';

export interface FaceProps {
  name: string;
  size: number;
}

export function Face({ name, size }: FaceProps): ReactElement {
  return (
    <View aria-hidden style={[styles.round, { width: size, height: size }]}>
      <Drawing variant="beam" square name={faceSeed(faceOf(name))} size={size} colors={faceColors} />
    </View>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radius.round, overflow: 'hidden' } });
