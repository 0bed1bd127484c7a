import * as Haptics from 'expo-haptics';

// A phone with no vibration motor rejects these, and nobody needs to hear of that.

export function feelSelection(): void {
  void Promise.allSettled([Haptics.selectionAsync()]);
}

export function feelSuccess(): void {
  void Promise.allSettled([Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)]);
}
