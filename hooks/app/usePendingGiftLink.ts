import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePreferencesStore } from './usePreferencesStore';

/** Opens the gift whose link was followed, now or before the member signed in. */
export function usePendingGiftLink(): void {
  const navigation = useNavigation();
  const claimCode = usePreferencesStore((state) => state.pendingClaimCode);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);

  useEffect(() => {
    if (!claimCode) return;
    updatePreferences({ pendingClaimCode: null });
    navigation.navigate('GiftClaim', { claimCode });
  }, [claimCode, navigation, updatePreferences]);
}
