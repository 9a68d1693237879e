// Styles the status bar only while its screen is in front, since screens behind stay mounted.
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';

function WhileFocused(props) {
  return useIsFocused() ? <StatusBar {...props} /> : null;
}

export default function FocusedStatusBar(props) {
  return useContext(NavigationContext) ? <WhileFocused {...props} /> : <StatusBar {...props} />;
}
