import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_SOURCES } from '@/constants/fonts';
import { parseGiftLink } from '@/lib/giftLinks';
import { i18n, resolveLanguage } from '@/lib/i18n';
import type { AppRuntime } from '@/stores/createAppRuntime';

/** Loads the fonts, the session and the preferences. Returns true once the app can be drawn. */
export function useAppStartup(runtime: AppRuntime): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [isRestored, setIsRestored] = useState(false);
  const { services, sessionStore, preferencesStore } = runtime;

  useEffect(() => {
    function applyLanguage() {
      const preference = preferencesStore.getState().language;
      const language = resolveLanguage(preference, services.system.languageCode);
      if (language !== i18n.language) void i18n.changeLanguage(language);
    }
    applyLanguage();
    return preferencesStore.subscribe(applyLanguage);
  }, [services, preferencesStore]);

  useEffect(() => {
    const restores = [sessionStore.persist.rehydrate(), preferencesStore.persist.rehydrate()];
    void Promise.all(restores).then(() => setIsRestored(true));
  }, [sessionStore, preferencesStore]);

  useEffect(() => {
    if (!isRestored) return;
    return services.links.subscribe((url) => {
      const pendingClaimCode = parseGiftLink(url);
      if (pendingClaimCode) preferencesStore.getState().updatePreferences({ pendingClaimCode });
    });
  }, [isRestored, services, preferencesStore]);

  // If the fonts fail to load, the system's fonts still give a usable app.
  return isRestored && (areFontsLoaded || fontError !== null);
}
