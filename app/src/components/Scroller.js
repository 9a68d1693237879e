// A scroll view whose buttons work while the keyboard is up, and which a browser's arrow keys can reach.
import { Platform, ScrollView } from 'react-native';

const FOCUSABLE = Platform.select({ web: { tabIndex: 0 } });

export default function Scroller(props) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...FOCUSABLE} {...props} />;
}
