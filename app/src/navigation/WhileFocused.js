// Shows its children only while their screen is in front, since screens behind stay mounted.
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';

function InScreen({ children }) {
  return useIsFocused() ? children : null;
}

export default function WhileFocused({ children }) {
  return useContext(NavigationContext) ? <InScreen>{children}</InScreen> : children;
}
