// A browser resizes the page for its keyboard, so the native library stays out of the web bundle.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView } from 'react-native';
