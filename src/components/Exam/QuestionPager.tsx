import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useSitting, type SittingTerms } from '../../hooks/useSitting';
import { space } from '../../theme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { IconButton } from '../IconButton';
import type { TappableProps } from '../Tappable';
import { SubmitButton } from './SubmitButton';

/** From this text size two worded buttons would stack, and crowd out the question. */
const CROWDED_FONT_SCALE = 1.25;

interface QuestionPagerProps {
  attempt: SittingTerms;
  isLast: boolean;
  toSummary: Pick<TappableProps, 'onPressIn' | 'onPress'>;
}

/** Previous and Next. On the last question, Next gives way to the end of the sitting. */
export function QuestionPager({
  attempt,
  isLast,
  toSummary,
}: QuestionPagerProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting' });
  const { sittings, attempts } = useAccount();
  const { fontScale } = useWindowDimensions();
  const { id } = attempt;
  const isFirst = useSitting(id, sitting => sitting.position === 0);
  // Read at the tap, so that turning a page does not redraw these buttons.
  const turn = (step: number): void =>
    sittings.goTo(id, (attempts.find(id)?.position ?? 0) + step);

  const previous = {
    label: t('previous'),
    icon: ChevronLeft,
    disabled: isFirst,
    onPress: (): void => turn(-1),
  };
  const onward = !isLast ? (
    <Button
      label={t('next')}
      trailingIcon={ChevronRight}
      onPress={() => turn(1)}
    />
  ) : attempt.kind === 'simulation' ? (
    <Button
      label={t('summary.title')}
      variant="accent"
      icon={LayoutGrid}
      {...toSummary}
    />
  ) : (
    <SubmitButton attempt={attempt} variant="accent" icon={Check} />
  );

  return fontScale < CROWDED_FONT_SCALE ? (
    <ButtonRow>
      <Button variant="outline" {...previous} />
      {onward}
    </ButtonRow>
  ) : (
    <View style={styles.row}>
      <IconButton disc="neutral" {...previous} />
      <View style={styles.onward}>{onward}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  onward: { flex: 1 },
});
