import NativeFormData from 'react-native/Libraries/Network/FormData';

// Jest keeps Node's FormData. Import this before the app, since axios reads the global once.
globalThis.FormData = NativeFormData;
