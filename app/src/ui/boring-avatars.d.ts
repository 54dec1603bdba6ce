// The package points at a declaration file that it does not ship.
declare module 'react-native-boring-avatars' {
  const Face: import('react').ComponentType<{
    variant: 'beam';
    square?: boolean;
    name: string;
    size: number;
    colors: string[];
  }>;
  export default Face;
}
