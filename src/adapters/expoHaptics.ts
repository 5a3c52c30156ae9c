import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticEffect, Haptics } from '../services/device';

type EffectPlayers = Record<HapticEffect, () => Promise<void>>;

const IOS_PLAYERS: EffectPlayers = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** These need no VIBRATE permission and exist on every API level. Confirm and Reject need level 30. */
const ANDROID_PLAYERS: EffectPlayers = {
  selection: () => performAndroidHapticsAsync(AndroidHaptics.Context_Click),
  success: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  warning: () => performAndroidHapticsAsync(AndroidHaptics.Long_Press),
};

export const expoHaptics: Haptics = {
  playEffect(effect) {
    const players = Platform.OS === 'ios' ? IOS_PLAYERS : ANDROID_PLAYERS;
    // Every effect accompanies a visible change, so a failure needs no message.
    players[effect]().catch(() => undefined);
  },
};
