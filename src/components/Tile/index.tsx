import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { scaled, space } from '../../theme';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';

const NARROWEST_TILE: number = scaled(90);

interface TileProps extends Action {
  icon: LucideIcon;
  figure?: string | number;
  /** Makes it one of a group of choices, and no longer a shortcut. */
  selected?: boolean;
}

export function Tile({
  icon,
  label,
  figure,
  selected,
  onPress,
}: TileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      selected={selected}
      onPress={onPress}
      style={[styles.tile, { flexBasis: NARROWEST_TILE * fontScale }]}
    >
      {selected === undefined ? (
        <IconDisc icon={icon} />
      ) : (
        <Icon icon={icon} size={24} />
      )}
      <View style={styles.label}>
        <AppText variant="captionStrong" align="center">
          {label}
        </AppText>
      </View>
      {figure !== undefined && (
        <AppText variant="caption" tone="quiet">
          {figure}
        </AppText>
      )}
    </Card>
  );
}

/** Tiles side by side, fewer to a line as the text grows. */
export function TileRow(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: scaled(10) },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: scaled(6),
    paddingHorizontal: space.xs,
    paddingVertical: space.gap,
  },
  label: { flexGrow: 1, justifyContent: 'center', alignSelf: 'stretch' },
});
