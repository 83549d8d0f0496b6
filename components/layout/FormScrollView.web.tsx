// The browser scrolls the focused field into view itself.
export { ScrollView as default } from 'react-native';
