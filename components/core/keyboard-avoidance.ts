// React Native's own KeyboardAvoidingView misses a keyboard that is already open when it mounts, and on
// Android it observes only the activity's window, not a modal's.
export { KeyboardAvoidingView, KeyboardEvents, KeyboardProvider } from 'react-native-keyboard-controller';
