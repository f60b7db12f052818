export const AUDIO_FILE = 'audio.mp3';
export const PLAYLIST_FILE = 'stream.m3u8';
export const pieceFile = (index) => `${index}.ts`;
