import { useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FOCUSED_FIELD_MARGIN } from '@/constants/layout';
import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { useRefreshControlProps } from '@/hooks/shared/useRefreshControlProps';

import ScreenFooter from './ScreenFooter';
import ScreenFrame from './ScreenFrame';

interface ScreenProps {
  header?: ReactNode;
  /** The screen's main button, kept above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh, whose spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  /** Classes of the content column; they replace its default gap. */
  className?: string;
  children: ReactNode;
}

/** A scrolling screen, clear of the status bar, the tab bar and the keyboard. */
export default function Screen({
  header,
  footer,
  onRefresh,
  className = 'gap-3.5',
  children,
}: ScreenProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = useBottomPadding();
  const refreshControlProps = useRefreshControlProps(onRefresh);
  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className={`grow px-5 pt-2 ${className}`}
          style={{ paddingBottom: footer ? 24 : bottomPadding }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}
