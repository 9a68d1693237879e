// Icons that only the challenge screens use.
export { default as Circle } from 'lucide-react-native/icons/circle';
export { default as Crown } from 'lucide-react-native/icons/crown';
export { default as Download } from 'lucide-react-native/icons/download';
export { default as LocateFixed } from 'lucide-react-native/icons/locate-fixed';
