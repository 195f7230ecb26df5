import type { ReactElement } from 'react';
import { View } from 'react-native';
import { paletteStyles } from '../../theme';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = paletteStyles(palette => ({
  line: { height: 1, alignSelf: 'stretch', backgroundColor: palette.divider },
}));
