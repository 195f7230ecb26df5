import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { OPTION_LETTERS, type Question } from '../../../core/records/content';
import {
  excerpt,
  snippetOf,
  type TextRun,
} from '../../../core/search/highlight';
import { fonts, paletteStyles, space } from '../../theme';
import { AppText } from '../AppText';
import { TermsContext } from './TermsContext';

interface MatchedTextProps {
  question: Question;
  sealed: boolean;
}

/** The stem in a few lines, and the option or commentary where a search matched. */
export function MatchedText({
  question,
  sealed,
}: MatchedTextProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const terms = use(TermsContext);
  const snippet = snippetOf(question, terms, sealed);
  const lines = (runs: TextRun[]): ReactElement => (
    <AppText variant="readingSmall" numberOfLines={3}>
      {runs.map(({ text, matched }, i) =>
        matched ? (
          <Text key={i} style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
  return (
    <>
      {lines(excerpt(question.stem, terms))}
      {snippet && (
        <View style={styles.snippet}>
          <AppText variant="captionStrong" tone="quiet">
            {snippet.option === null
              ? t('question.commentary')
              : t('question.inOption', {
                  letter: OPTION_LETTERS[snippet.option],
                })}
          </AppText>
          {lines(snippet.runs)}
        </View>
      )}
    </>
  );
}

const useStyles = paletteStyles(palette => ({
  match: {
    fontFamily: fonts.readingStrong,
    color: palette.onAccent,
    backgroundColor: palette.accent,
  },
  snippet: {
    paddingLeft: space.gap,
    borderLeftWidth: 2,
    borderColor: palette.divider,
  },
}));
