import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';
import { OPTION_LETTERS, type Question } from '../../../core/records/content';
import { excerpt, snippetOf } from '../../../core/search/highlight';
import type { Terms } from '../../../core/search/matching';
import { fonts, paletteStyles, readableColumn, space } from '../../theme';
import { AppText } from '../AppText';
import { TermsContext } from './TermsContext';

/** Three lines hold fewer characters than this for each point of the page's width. */
const CHARACTERS_PER_POINT = 0.5;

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
  const width = Math.min(useWindowDimensions().width, readableColumn.maxWidth);
  const length = Math.ceil(width * CHARACTERS_PER_POINT);
  const lines = (whole: string, marked: Terms): ReactElement => (
    <AppText variant="readingSmall" numberOfLines={3}>
      {excerpt(whole, marked, length).map(({ text, matched }, i) =>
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
      {lines(question.stem, terms)}
      {snippet && (
        <View style={styles.snippet}>
          <AppText variant="captionStrong" tone="quiet">
            {snippet.option === null
              ? t('question.commentary')
              : t('question.inOption', {
                  letter: OPTION_LETTERS[snippet.option],
                })}
          </AppText>
          {lines(snippet.text, snippet.terms)}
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
