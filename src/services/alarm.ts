import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { memoize } from 'es-toolkit';
import { Vibration } from 'react-native';

export type AlarmKind = 'nearlyFull' | 'full';

export interface AlarmService {
  /** Plays in silent mode too. */
  playSound(kind: AlarmKind): void;
  vibrate(kind: AlarmKind): void;
}

const SOUND_ASSETS: Record<AlarmKind, number> = {
  nearlyFull: require('../../assets/truck-nearly-full.wav'),
  full: require('../../assets/truck-full.wav'),
};

/** Android alternates pauses and vibrations. iOS has one vibration length, and reads every value as a pause. */
const VIBRATION_PATTERNS_MS: Record<AlarmKind, number[]> = {
  nearlyFull: [0, 200, 150, 200],
  full: [0, 600, 150, 600, 150, 600],
};

const getPlayer = memoize((kind: AlarmKind) => createAudioPlayer(SOUND_ASSETS[kind]));

async function playFromStart(kind: AlarmKind): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' });
  const player = getPlayer(kind);
  await player.seekTo(0);
  player.play();
}

export const deviceAlarm: AlarmService = {
  playSound(kind) {
    playFromStart(kind).catch((error: unknown) => console.warn(`Playing the ${kind} alarm failed`, error));
  },
  vibrate: (kind) => Vibration.vibrate(VIBRATION_PATTERNS_MS[kind]),
};
