import type { ReactElement } from 'react';
import { View } from 'react-native';
import Drawing from 'react-native-boring-avatars';

export interface FaceProps {
  seed: string;
  size: number;
  colors: string[];
}

export function Face({ seed, size, colors }: FaceProps): ReactElement {
  return (
    <View aria-hidden>
      <Drawing variant="beam" name={seed} size={size} colors={colors} />
    </View>
  );
}
