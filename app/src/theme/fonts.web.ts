import { Asset } from 'expo-asset';

const files: Record<number, number> = {
  400: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  500: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  600: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  700: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  800: require('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
};

/** One family with real weights, as on a phone, so that the system font for other scripts turns bold too. */
export function loadFonts(): void {
  for (const [weight, file] of Object.entries(files)) {
    const face = new FontFace('Inter', `url("${Asset.fromModule(file).uri}")`, { weight, display: 'swap' });
    document.fonts.add(face);
    // Fetched now rather than on first use, which may be offline. The system font stands in if it fails.
    face.load().catch(() => undefined);
  }
}
