import { Fragment, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { OverlayScope } from '@/components/shared';
import { useAppLock } from '@/hooks/app/useAppLock';
import { useIsSnapshotCoverNeeded } from '@/hooks/app/useIsSnapshotCoverNeeded';

import LockView from './LockView';
import SnapshotCover from './SnapshotCover';

// iOS presents modals, such as the Pay sheet, above the root view.
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/**
 * At cold start, `children` are not mounted before the unlock. After that they stay mounted but
 * hidden while locked, so that a half-filled form survives a switch to another app.
 */
export default function AppLockGate({ children }: { children: ReactNode }) {
  const { isLocked, wasEverUnlocked, promptToUnlock } = useAppLock();
  const isCoverNeeded = useIsSnapshotCoverNeeded();

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <OverlayScope isSuspended={isLocked}>{wasEverUnlocked && children}</OverlayScope>
      </View>
      {(isLocked || isCoverNeeded) && (
        <TopLayer>{isLocked ? <LockView onUnlock={promptToUnlock} /> : <SnapshotCover />}</TopLayer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
