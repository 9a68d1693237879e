// Icons that only the console uses.
export { default as Download } from 'lucide-react-native/icons/download';
export { default as Inbox } from 'lucide-react-native/icons/inbox';
export { default as ListChecks } from 'lucide-react-native/icons/list-checks';
export { default as Upload } from 'lucide-react-native/icons/upload';
