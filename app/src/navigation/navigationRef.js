// Navigation for code that is not a screen, such as a tapped notification.
import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

export function navigate(name, params) {
  if (navigationRef.isReady()) navigationRef.navigate(name, params, { pop: name === 'Tabs' });
}
