import Config from 'react-native-config';

function readApiUrl(): string {
  if (__DEV__) {
    return Config.API_URL || 'http://localhost:4000';
  }
  if (!Config.API_URL?.startsWith('https://')) {
    throw new Error('A release build needs an HTTPS address in API_URL.');
  }
  return Config.API_URL;
}

export const apiUrl = readApiUrl();
