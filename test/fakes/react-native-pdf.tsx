import { Text } from 'react-native';

import { File } from './expo-file-system';

export default function Pdf({ source }: { source: { uri: string } }) {
  const file = new File(source.uri);
  if (!file.exists) throw new Error(`There is no PDF at ${source.uri}.`);
  return <Text testID="pdf">{file.name}</Text>;
}
