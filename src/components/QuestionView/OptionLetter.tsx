import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { OPTION_LETTERS } from '../../../core/records/content';
import {
  MAX_LARGE_FONT_SCALE,
  paletteStyles,
  radius,
  scaled,
  type Tone,
} from '../../theme';
import { AppText } from '../AppText';

interface OptionLetterProps {
  option: number;
  chosen: boolean;
  tone: Tone;
}

export const OptionLetter = memo(function OptionLetter({
  option,
  chosen,
  tone,
}: OptionLetterProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, chosen && styles.chosen]}>
      <AppText
        variant="captionStrong"
        tone={chosen ? 'onMain' : tone}
        maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
      >
        {OPTION_LETTERS[option]}
      </AppText>
    </View>
  );
});

const useStyles = paletteStyles(palette => ({
  disc: {
    minWidth: scaled(29),
    minHeight: scaled(29),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: palette.edge,
  },
  chosen: { borderColor: palette.main, backgroundColor: palette.main },
}));
