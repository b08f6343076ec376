import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppStateStatus, Keyboard } from 'react-native';

import { useCurrentUser } from './useCurrentUser';
import { useDeviceServices } from './useDeviceServices';

/** A picker or share sheet that stays in front for longer counts as the member having left. */
const SYSTEM_UI_GRACE_PERIOD_MS = 60_000;

/** The biometric lock. It engages at cold start and whenever the app goes to the background. */
export function useAppLock() {
  const { t } = useTranslation();
  const { appState, biometrics } = useDeviceServices();
  const isEnabled = useCurrentUser().biometricLock;
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [wasEverUnlocked, setWasEverUnlocked] = useState(!isEnabled);
  // The time from which a return to the foreground needs the prompt; null while in the foreground.
  const promptDeadline = useRef<number | null>(null);

  function handlePromptResult(isVerified: boolean) {
    if (!isVerified) return;
    promptDeadline.current = null;
    setIsLocked(false);
    setWasEverUnlocked(true);
  }

  /** Returns no promise, so that a prompt that never resolves leaves its button usable. */
  function promptToUnlock(): void {
    void biometrics
      .authenticate(t('account.lock.prompt'))
      .catch(() => false)
      .then(handlePromptResult);
  }

  function engageLock() {
    Keyboard.dismiss();
    setIsLocked(true);
  }

  // `inactive` is ignored: iOS reports it for the prompt itself, which would then loop.
  const handleStatusChange = useEffectEvent((status: AppStateStatus) => {
    if (!isEnabled) return;
    if (status === 'background') {
      const isBehindSystemUi = appState.isSystemUiOpen();
      promptDeadline.current = isBehindSystemUi ? Date.now() + SYSTEM_UI_GRACE_PERIOD_MS : 0;
      if (!isBehindSystemUi) engageLock();
    } else if (status === 'active') {
      const isPromptDue = promptDeadline.current !== null && Date.now() >= promptDeadline.current;
      promptDeadline.current = null;
      if (!isPromptDue) return;
      engageLock();
      promptToUnlock();
    }
  });
  const promptAtColdStart = useEffectEvent(() => {
    if (isLocked) promptToUnlock();
  });

  useEffect(() => {
    promptAtColdStart();
    return appState.subscribe((status) => handleStatusChange(status));
  }, [appState]);

  return { isLocked, wasEverUnlocked, promptToUnlock };
}
