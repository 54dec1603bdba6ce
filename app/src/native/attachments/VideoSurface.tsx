import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Plays a local video with the platform's own controls, filling its parent. */
export function VideoSurface({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri);
  // In a browser the player has nothing to play in until the view has mounted.
  useEffect(() => void player.play(), [player]);
  return <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
