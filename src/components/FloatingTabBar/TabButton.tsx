import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Platform, View, type Role } from 'react-native';
import { paletteStyles, radius, scaled, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: Route<string>;
  title: string | undefined;
  drawIcon: BottomTabNavigationOptions['tabBarIcon'];
  focused: boolean;
}

export const TabButton = memo(function TabButton({
  route,
  title,
  drawIcon,
  focused,
  navigation,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();

  function open(): void {
    const press = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!focused && !press.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <Tappable
      role={TAB_ROLE}
      aria-label={title}
      aria-selected={focused}
      onPress={open}
      style={styles.tab}
    >
      <View aria-hidden style={focused && styles.disc}>
        {drawIcon?.({
          focused,
          color: focused ? palette.onMain : palette.text,
          size: scaled(24),
        })}
      </View>
      {!focused && (
        <AppText variant="tab" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      )}
    </Tappable>
  );
});

const useStyles = paletteStyles(palette => ({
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
