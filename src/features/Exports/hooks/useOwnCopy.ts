import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** "Own copy" holds for one document. The next one is the customer's again. */
export function useOwnCopy(): [boolean, (isOn: boolean) => void] {
  const navigation = useNavigation();
  const [isOn, setIsOn] = useState(false);
  useEffect(() => navigation.addListener('blur', () => setIsOn(false)), [navigation]);
  return [isOn, setIsOn];
}
