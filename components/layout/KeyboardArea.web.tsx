// The browser resizes the viewport for its keyboard.
export { View as default } from 'react-native';
