import { Share } from 'react-native';

export const hasShareSheet = true;

export const openShareSheet = (message) => Share.share({ message });
