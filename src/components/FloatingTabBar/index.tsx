import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { Platform, View, type Role } from 'react-native';
import {
  paletteStyles,
  radius,
  readableColumn,
  scaled,
  space,
  usePalette,
} from '../../theme';
import { AppText } from '../AppText';
import { FootFade } from '../FootFade';
import { Tappable } from '../Tappable';

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

/** Give it to the navigator as `tabBar={props => <FloatingTabBar {...props} />}`. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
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
      <FootFade />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = index === state.index;
          const open = (): void => {
            const press = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused && !press.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          };
          return (
            <Tappable
              key={route.key}
              role={TAB_ROLE}
              aria-label={options?.title}
              aria-selected={focused}
              onPress={open}
              style={styles.tab}
            >
              <View aria-hidden style={focused && styles.disc}>
                {options?.tabBarIcon?.({
                  focused,
                  color: focused ? palette.onMain : palette.text,
                  size: scaled(24),
                })}
              </View>
              {!focused && (
                <AppText variant="tab" numberOfLines={1} adjustsFontSizeToFit>
                  {options?.title}
                </AppText>
              )}
            </Tappable>
          );
        })}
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
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  disc: {
    width: scaled(58),
    height: scaled(58),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.main,
  },
}));
