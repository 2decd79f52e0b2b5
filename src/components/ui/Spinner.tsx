import { ActivityIndicator } from 'react-native';
import { useContentColor } from './theme';

/** Decorative: the text beside it says what is in progress. */
export function Spinner() {
  return <ActivityIndicator aria-hidden color={useContentColor('accent')} />;
}
