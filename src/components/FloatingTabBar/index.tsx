import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  paletteStyles,
  radius,
  readableColumn,
  scaled,
  space,
} from '../../theme';
import { FootFade } from '../FootFade';
import { TabButton } from './TabButton';

const fade = <FootFade />;

/** Give it to the navigator as `tabBar={props => <FloatingTabBar {...props} />}`. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.dock,
        { paddingBottom: Math.max(insets.bottom + space.xs, space.md) },
      ]}
    >
      {fade}
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            route={route}
            title={descriptors[route.key]?.options.title}
            drawIcon={descriptors[route.key]?.options.tabBarIcon}
            focused={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  bar: {
    ...readableColumn,
    maxWidth: readableColumn.maxWidth - 2 * space.md,
    minHeight: scaled(70),
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
    boxShadow: palette.floatingShadow,
  },
}));
