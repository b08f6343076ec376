import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { PAY_BUTTON_RISE, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useBottomOffset } from '@/hooks/shared/useBottomPadding';
import { useShadowStyle } from '@/hooks/shared/useColorTokens';

import BottomFade from './BottomFade';
import type { IconName } from './Icon';
import TabBarItem from './TabBarItem';
import TabBarPayButton, { type PayAction } from './TabBarPayButton';

interface FloatingTabBarProps extends BottomTabBarProps {
  /** By route name. The labels are the routes' `title` options. */
  icons: Record<string, IconName>;
  /** Adds the raised button in the middle of the bar. */
  payAction?: PayAction;
}

export default function FloatingTabBar({
  state,
  descriptors,
  navigation,
  icons,
  payAction,
}: FloatingTabBarProps) {
  const bottom = useBottomOffset();
  const shadowStyle = useShadowStyle('floating');

  const items = state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const isSelected = index === state.index;

    function selectTab() {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
      <TabBarItem
        key={route.key}
        label={options?.title ?? route.name}
        icon={icons[route.name] ?? 'circle'}
        badgeCount={Number(options?.tabBarBadge ?? 0)}
        isSelected={isSelected}
        onPress={selectTab}
      />
    );
  });
  const middleIndex = Math.ceil(items.length / 2);

  return (
    <>
      <BottomFade height={bottom + TAB_BAR_HEIGHT + PAY_BUTTON_RISE} />
      {/* This includes the raised button: Android ignores touches outside a parent's bounds. */}
      <View style={[styles.container, { bottom }]}>
        <View
          role="tablist"
          className="flex-row rounded-panel bg-surface px-1"
          style={[shadowStyle, { height: TAB_BAR_HEIGHT }]}
        >
          {items.slice(0, middleIndex)}
          {payAction && <View className="flex-1" />}
          {items.slice(middleIndex)}
        </View>
        {payAction && <TabBarPayButton {...payAction} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 16,
    right: 16,
    paddingTop: PAY_BUTTON_RISE,
    pointerEvents: 'box-none',
  },
});
